import range from 'lodash/range.js';
import { distanceKm } from '../geo/index.js';
import { OPEN_SEA } from '../route/rules.js';
import { textReader } from './columns.js';
import { openOutlines } from './outlines.js';

// A pier, a boat in the bay or a beach that the coastline cuts off still belongs to the land.
export const SNAP_KM = 3;

// The coastline's map ends here, and the land goes on to the pole.
export const SOUTHERN_EDGE = -85;
// Water is checked for at steps this long, less than the width of a river between two cities.
const SOUNDING_KM = 0.25;

/** Looks up land and water. Lands that are joined by a bridge or a tunnel are one landmass. */
export function openLandmasses(columns) {
  const { regionAt, regionNear } = openOutlines(columns);
  const nameOf = textReader(columns.names, columns.nameStarts);

  function landmassAt(position) {
    const charted = { lat: Math.max(position.lat, SOUTHERN_EDGE), lon: position.lon };
    const landmass = regionAt(charted) ?? regionNear(position, SNAP_KM);
    return landmass === null ? OPEN_SEA : nameOf(landmass);
  }

  /** How much of the straight way between two nearby positions is sea or tidal river. */
  function waterKmBetween(from, to) {
    const km = distanceKm(from, to);
    if (Math.abs(to.lon - from.lon) > 180) return 0;
    const isWater = (along) =>
      regionAt({
        lat: from.lat + ((to.lat - from.lat) * along) / km,
        lon: from.lon + ((to.lon - from.lon) * along) / km,
      }) === null;
    return SOUNDING_KM * range(SOUNDING_KM / 2, km, SOUNDING_KM).filter(isWater).length;
  }

  return { landmassAt, waterKmBetween };
}
