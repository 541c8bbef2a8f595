import groupBy from 'lodash/groupBy.js';
import { SNAP_KM } from '../../../core/src/places/landmasses.js';
import { ownTable } from './tables.js';

// Nearly every channel this narrow has a bridge where people go. The exceptions are listed.
const BRIDGED_KM = 0.3;

// The barrier islands and keys from New York to Texas have causeways over much wider water.
const CAUSEWAY_COAST = { south: 24.5, north: 40.9, west: -98, east: -73, bridgedKm: 1.5 };
const BAHAMAS = { south: 20, north: 27.5, west: -79.6, east: -72 };

const isIn = ({ south, north, west, east }, { lat, lon }) =>
  lat > south && lat < north && lon > west && lon < east;

const bridgedKmAt = (position) =>
  isIn(CAUSEWAY_COAST, position) && !isIn(BAHAMAS, position)
    ? CAUSEWAY_COAST.bridgedKm
    : BRIDGED_KM;

/**
 * A larger shore just across a channel. An island takes one at most, so that an islet in a strait
 * never joins the two sides.
 */
function largerNeighbour(shore, [ring], { regionNear }) {
  for (const [lon, lat] of ring) {
    const neighbour = regionNear({ lat, lon }, bridgedKmAt({ lat, lon }), (other) => other < shore);
    if (neighbour !== null) return neighbour;
  }
  return null;
}

/** For each shore, the first of all those that can be reached from it without a boat. */
export function joinShores(shores, outlines) {
  const leaders = [...shores.keys()];
  const leaderOf = (shore) => (leaders[shore] === shore ? shore : leaderOf(leaders[shore]));
  function join(...some) {
    const theirLeaders = some.map(leaderOf);
    for (const leader of theirLeaders) leaders[leader] = Math.min(...theirLeaders);
  }

  function findShore(row) {
    const shore = outlines.regionAt(row) ?? outlines.regionNear(row, SNAP_KM);
    if (shore === null) throw new Error(`There is no land at ${JSON.stringify(row)}.`);
    return shore;
  }

  const unbridged = new Set(ownTable('unbridged').map(findShore));
  shores.forEach((rings, shore) => {
    const neighbour = unbridged.has(shore) ? null : largerNeighbour(shore, rings, outlines);
    if (neighbour !== null) join(shore, neighbour);
  });
  for (const lands of Object.values(groupBy(ownTable('fixedLinks'), 'network'))) {
    join(...lands.map(findShore));
  }
  return leaders.map((_, shore) => leaderOf(shore));
}
