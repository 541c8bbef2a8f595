// A trip's `paths` table. A key names a network and two positions, and its row depends on nothing
// else. So a path that is looked up for the stops that non-members see tells them nothing more.
import { distanceKm } from '../geo/index.js';

const NETWORKS = { car: 'road', bus: 'road', bike: 'road', train: 'rail', boat: 'water' };

// Below this the networks are too coarse to improve on a straight line.
const LEAST_KM = { road: 5, rail: 5, water: 2 };

// About a kilometre: a path outlasts the small moves of a stop that gains photos.
const round = (degrees) => Math.round(degrees * 100) / 100;
const coarsen = ({ lat, lon }) => ({ lat: round(lat), lon: round(lon) });

/**
 * The part of a key that is the same for every mode.
 * @param {{ lat: number, lon: number }} from
 * @param {{ lat: number, lon: number }} to
 */
export const namePathEnds = (from, to) =>
  [from, to]
    .map(coarsen)
    .map(({ lat, lon }) => `${lat},${lon}`)
    .join(' ');

/**
 * The key of the path between two stops, or null if the leg is to be a great circle.
 * @param {string} mode
 * @param {{ lat: number, lon: number, isInFlight?: boolean }} from
 * @param {{ lat: number, lon: number, isInFlight?: boolean }} to
 */
export function pathKey(mode, from, to) {
  const network = NETWORKS[mode];
  if (!network || from.isInFlight || to.isInFlight) return null;
  if (distanceKm(coarsen(from), coarsen(to)) < LEAST_KM[network]) return null;
  return `${network} ${namePathEnds(from, to)}`;
}

/**
 * What a key asks for: `{ network, from, to }`.
 * @param {string} key From `pathKey`.
 */
export function readPathKey(key) {
  const [network, ...ends] = key.split(' ');
  const [from, to] = ends.map((end) => end.split(',').map(Number));
  return { network, from: { lat: from[0], lon: from[1] }, to: { lat: to[0], lon: to[1] } };
}

/**
 * The key of each leg's path, or null.
 * @param {{ stops: Stop[], legs: Leg[] }} route
 */
export const listPathKeys = ({ stops, legs }) =>
  legs.map(({ mode }, order) => pathKey(mode, stops[order], stops[order + 1]));

/**
 * The route with a `path` on each leg: an encoded polyline, or null for the great circle.
 * @param {{ stops: Stop[], legs: Leg[] }} route
 * @param {Object<string, string>} paths The table. An empty row says that there is no path.
 */
export function withLegPaths(route, paths) {
  const keys = listPathKeys(route);
  const legs = route.legs.map((leg, order) => ({ ...leg, path: paths[keys[order]] || null }));
  return { ...route, legs };
}
