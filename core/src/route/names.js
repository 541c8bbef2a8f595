import mapValues from 'lodash/mapValues.js';
import { distanceKm } from '../geo/index.js';
import { STOP_RADIUS_KM } from './rules.js';
import { placeKey } from './trip.js';

/** A `Place` of which nothing is known. It lacks only a name. */
export const NOWHERE = {
  sight: null,
  sights: [],
  isAirport: false,
  isPublic: false,
  standIn: null,
  area: null,
  isAreaKnown: false,
  regions: [],
  state: null,
  city: null,
  cityId: null,
  country: null,
  countryCode: null,
  landmass: null,
};

// A map that is wider than this shows cities, and a closer one their sights.
const CLOSE_VIEW_KM = 60;

/** The city or the wide sight that a stop may share with others. */
const wholeKey = (place) => place.sight ?? place.cityId;

/** The cities and sights that the trip visits in more than one part. */
function findExplored(stops, places) {
  const firstVisits = new Map();
  const explored = new Set();
  stops.forEach((stop, order) => {
    for (const key of [places[order].sight, places[order].cityId]) {
      if (!firstVisits.has(key)) firstVisits.set(key, stop);
      if (distanceKm(firstVisits.get(key), stop) > STOP_RADIUS_KM / 2) explored.add(key);
    }
  });
  return explored;
}

/** A stop goes by its sight or its city, and by a finer name only to tell it from others there. */
const chooseName = (place, isExplored) =>
  isExplored || place.isAirport ? place.name : (place.sight ?? place.city ?? place.name);

/** Each stop's `Place`. The user's name wins over a looked-up one. */
export function nameStops(stops, trip) {
  const places = stops.map((stop, order) => ({
    ...NOWHERE,
    name: stop.isInFlight ? 'In flight' : `Stop ${order + 1}`,
    ...(!stop.isInFlight && trip.places[placeKey(stop)]),
  }));
  const explored = findExplored(stops, places);
  return places.map((place, order) => {
    const ownName = trip.keptStops[stops[order].id]?.name;
    const name = ownName ?? chooseName(place, explored.has(wholeKey(place)));
    return {
      ...mapValues(NOWHERE, (_, field) => place[field]),
      name,
      hasOwnName: Boolean(ownName),
      sights: place.sights.filter((sight) => sight !== name),
    };
  });
}

/**
 * The name that a new stop will get.
 * @param {Place} place What the gazetteer says of its position.
 * @param {Stop[]} stops The route's stops, none of which it joins.
 */
export function nameNewStop(place, stops) {
  const key = wholeKey(place);
  return chooseName(
    place,
    stops.some((stop) => [stop.sight, stop.cityId].includes(key)),
  );
}

/**
 * What a map calls a stop: its city or park from afar, and its sight from close by. A name that the
 * user gave it always shows.
 * @param {Stop} stop
 * @param {number} viewKm How wide the map's view is.
 */
export function labelStop(stop, viewKm) {
  return viewKm <= CLOSE_VIEW_KM || stop.hasOwnName
    ? stop.name
    : (stop.area ?? stop.city ?? stop.name);
}

/**
 * The route with its stops named as a picture of all of it shows them.
 * @param {Route} route
 */
export function labelRoute(route) {
  const spanKm = Math.max(0, ...route.stops.map((stop) => distanceKm(stop, route.stops[0])));
  return {
    ...route,
    stops: route.stops.map((stop) => ({ ...stop, name: labelStop(stop, spanKm) })),
  };
}
