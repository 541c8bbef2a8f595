import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';

export const MAX_REACH_KM = 35;
const AIRPORT_KM = { airport: 3.5, airfield: 1.5 };

// A terminal at the edge of the runways can lie nearer to a village than to the airport's centre.
const AIRPORT_ADVANTAGE = 2;
// Where no name reaches, a town of this size, whose centre is often misplaced, gets this much more.
const OUTSKIRTS = { km: 1.5, population: 20_000 };
// A bay or a tidal river usually parts two cities, so its width counts this many times more.
const WATER_PENALTY = 10;
// A district stands for its city, so it pulls at least as this share of the city's people would.
const DISTRICT_SHARE = 0.03;
// Beyond this a city is known by its districts, and its centre must not outpull the next county.
const MOST_PULL = 2e6;

export const isAirport = ({ kind }) => kind in AIRPORT_KM;

/** How far a place's name reaches, unless that is stated: 3 km for a village, 13 for a million. */
export function reachKm({ kind, population, radiusKm }) {
  return (
    radiusKm ||
    AIRPORT_KM[kind] ||
    Math.min(MAX_REACH_KM, 2.5 + 0.33 * Math.sqrt(population / 1000))
  );
}

/** A larger place spreads wider, so it wins a position against a smaller one that is as close. */
export function remoteness(town, position, waterKm = 0) {
  const people = Math.max(town.population, DISTRICT_SHARE * (town.cityPopulation ?? 0));
  const km = distanceKm(town, position) + WATER_PENALTY * waterKm;
  return (km + 0.1) / (Math.min(people, MOST_PULL) + 500) ** 0.4;
}

/** Sounding the water is slow, so it is done only for towns that could still win. */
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

/** Of the towns whose name reaches a position, the one with the best claim. They come nearest first. */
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
