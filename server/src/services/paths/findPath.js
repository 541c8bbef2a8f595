// The server runs this in a worker thread, and the route command runs it directly.
import clamp from 'lodash/clamp.js';
import sum from 'lodash/sum.js';
import { distanceKm } from '#core/geo';
import { encodePath } from '../../../../core/src/paths/line.js';
import { readPathKey } from '../../../../core/src/paths/table.js';
import { sailRoundLand } from './afloat.js';
import { loadRailways, loadRoads, loadShores } from './data.js';
import { findMostKm } from './detours.js';
import { followNetwork } from './overland.js';
import { smoothLine } from './smooth.js';

const OVERLAND = {
  find: followNetwork,
  findGrain: (km) => ({ detailKm: clamp(km / 400, 0.4, 4), cornerKm: clamp(km / 100, 2, 12) }),
};
const AFLOAT = {
  find: sailRoundLand,
  findGrain: (km) => ({ detailKm: km / 1000, cornerKm: km / 40 }),
};

/** `reachKm` is how far from the network a stop may lie. */
const NETWORKS = {
  road: { ...OVERLAND, load: loadRoads, reachKm: 60 },
  rail: { ...OVERLAND, load: loadRailways, reachKm: 30 },
  water: { ...AFLOAT, load: loadShores, reachKm: 70 },
};

// At most this share of a leg may lie between either stop and the network.
const OFF_NETWORK_SHARE = 0.35;

const measureKm = (line) => sum(line.slice(1).map((to, at) => distanceKm(line[at], to)));

/** The row for a key of a trip's `paths`: an encoded polyline, or '' if none is believable. */
export default function findPath(key) {
  const { network, from, to } = readPathKey(key);
  const { load, find, findGrain, reachKm } = NETWORKS[network];
  const km = distanceKm(from, to);
  const mostKm = findMostKm(network, from, to);
  const way = find(load(), from, to, {
    reachKm: Math.min(reachKm, OFF_NETWORK_SHARE * km),
    mostKm,
  });
  if (!way) return '';
  const line = smoothLine([from, ...way, to], findGrain(km));
  return measureKm(line) <= mostKm ? encodePath(line) : '';
}
