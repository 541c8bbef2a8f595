import { OPEN_SEA } from '../route/rules.js';
import { textReader } from './columns.js';
import { openOutlines } from './outlines.js';

// A pier, a boat in the bay or a beach that the coastline cuts off still belongs to the land.
export const SNAP_KM = 3;

/** Finds a position's landmass: all the land that bridges and tunnels join goes by one name. */
export function openLandmasses(columns) {
  const { regionAt, regionNear } = openOutlines(columns);
  const nameOf = textReader(columns.names, columns.nameStarts);
  return function landmassAt(position) {
    const landmass = regionAt(position) ?? regionNear(position, SNAP_KM);
    return landmass === null ? OPEN_SEA : nameOf(landmass);
  };
}
