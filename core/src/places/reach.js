import minBy from 'lodash/minBy.js';
import { distanceKm } from '../geo/index.js';

export const MAX_REACH_KM = 35;
const AIRPORT_KM = 3;

/** How far from its centre people still use a place's name: 3 km for a village, 11 for a million. */
export function reachKm({ kind, population }) {
  if (kind === 'airport') return AIRPORT_KM;
  return Math.min(MAX_REACH_KM, 3 + 0.25 * Math.sqrt(population / 1000));
}

/** A larger place spreads wider, so it wins a position against a smaller one that is as close. */
export const remoteness = (town, km) => (km + 0.2) / (town.population + 500) ** 0.4;

/** Of the towns whose name reaches a position, the one with the best claim. */
export function claimant(towns, position) {
  const claims = towns
    .map((town) => ({ town, km: distanceKm(town, position) }))
    .filter(({ town, km }) => km <= reachKm(town));
  const airport = claims.find(({ town }) => town.kind === 'airport');
  return (airport ?? minBy(claims, ({ town, km }) => remoteness(town, km)))?.town;
}
