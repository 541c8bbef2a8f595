import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';

export const MAX_REACH_KM = 35;
const AIRPORT_KM = { airport: 3.5, airfield: 1.5 };

// A terminal at the edge of the runways can lie nearer to a village than to the airport's centre.
const AIRPORT_ADVANTAGE = 2;
// If no town reaches a position, large ones reach this much further: their centres are often off.
const OUTSKIRTS = { km: 1.5, population: 20_000 };
// A bay or a tidal river usually separates two cities, so its width is added this many times.
const WATER_PENALTY = 10;
// A district counts as having at least this share of its city's population.
const DISTRICT_SHARE = 0.03;
// Population counts only up to this, or a huge city would claim the towns around it.
const MOST_PULL = 2e6;

export const isAirport = ({ kind }) => kind in AIRPORT_KM;

/**
 * How far a place's name applies. By default, 3 km for a village and 13 km for a million people.
 */
export function reachKm({ kind, population, radiusKm }) {
  return (
    radiusKm ||
    AIRPORT_KM[kind] ||
    Math.min(MAX_REACH_KM, 2.5 + 0.33 * Math.sqrt(population / 1000))
  );
}

/** How far a town's own streets reach: 1.3 km for a village, 7.5 for a million. */
export const builtUpKm = ({ population }) => 1.2 + 0.2 * Math.sqrt(population / 1000);

/** A town's distance, scaled down by its size, since larger towns spread wider. The lowest wins. */
export function remoteness(town, position, waterKm = 0) {
  const people = Math.max(town.population, DISTRICT_SHARE * (town.cityPopulation ?? 0));
  const km = distanceKm(town, position) + WATER_PENALTY * waterKm;
  return (km + 0.1) / (Math.min(people, MOST_PULL) + 500) ** 0.4;
}

/** Measuring the water in between is slow, so it is done only for towns that could still win. */
function leastRemote(towns, position, waterKmBetween) {
  const ranked = sortBy(towns, (town) => remoteness(town, position));
  if (ranked.every((town) => town.cityRow === ranked[0].cityRow)) return ranked[0];
  let [best, least] = [undefined, Infinity];
  for (const town of ranked) {
    if (remoteness(town, position) >= least) break;
    const overWater = remoteness(town, position, waterKmBetween(position, town));
    if (overWater < least) [best, least] = [town, overWater];
  }
  return best;
}

/** The town that a position belongs to, if any reaches it. `towns` must be nearest first. */
export function claimant(towns, position, waterKmBetween = () => 0) {
  const kmTo = (town) => distanceKm(town, position);
  const inReach = towns.filter((town) => kmTo(town) <= reachKm(town));
  const airport = inReach.find(isAirport);
  if (airport && kmTo(airport) <= AIRPORT_ADVANTAGE * kmTo(inReach[0])) return airport;
  const settlements = inReach.filter((town) => !isAirport(town));
  const isOutskirts = (town) =>
    town.population >= OUTSKIRTS.population && kmTo(town) <= reachKm(town) + OUTSKIRTS.km;
  const rivals = settlements.length > 0 ? settlements : towns.filter(isOutskirts);
  return leastRemote(rivals, position, waterKmBetween);
}
