import minBy from 'lodash/minBy.js';
import { distanceKm } from '../geo/index.js';

export const MAX_REACH_KM = 35;
const AIRPORT_KM = { airport: 3.5, airfield: 1.5 };

// A terminal at the edge of the runways can lie nearer to a village than to the airport's centre.
const AIRPORT_ADVANTAGE = 2;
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
export function remoteness(town, position) {
  const people = Math.max(town.population, DISTRICT_SHARE * (town.cityPopulation ?? 0));
  return (distanceKm(town, position) + 0.1) / (Math.min(people, MOST_PULL) + 500) ** 0.4;
}

/** Of the towns whose name reaches a position, the one with the best claim. They come nearest first. */
export function claimant(towns, position) {
  const kmTo = (town) => distanceKm(town, position);
  const inReach = towns.filter((town) => kmTo(town) <= reachKm(town));
  const airport = inReach.find(isAirport);
  if (airport && kmTo(airport) <= AIRPORT_ADVANTAGE * kmTo(inReach[0])) return airport;
  const settlements = inReach.filter((town) => !isAirport(town));
  return minBy(settlements, (town) => remoteness(town, position));
}
