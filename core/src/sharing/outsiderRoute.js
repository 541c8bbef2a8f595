// An allow-list: only members see a new field of a route until it is named here.
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { distanceKm } from '../geo/index.js';
import { hideHomes } from '../route/homes.js';
import { SAME_PLACE_KM } from '../route/rules.js';
import { findTitle, titleStops } from '../route/title.js';
import { legKey } from '../route/trip.js';

const POSITION_DECIMALS = 2;

const TRIP_FIELDS = ['id', 'ownerId', 'status', 'visibility', 'startDate', 'endDate'];
const FIGURES = ['stopCount', 'countryCount', 'dayCount'];
const DAY_FIELDS = ['date', 'dayIndex', 'lastDayIndex'];
const PHOTO_FIELDS = ['itemIds', 'shotIds', 'bestIds', 'videoCount'];
const PLACE_FIELDS = ['city', 'cityId', 'country', 'countryCode', 'isInFlight'];

// A stop's real id is an item's id, and could reveal an item that has since been removed.
const stopIdAt = (order) => `stop-${order}`;

const outsiderStop = (stop) => ({
  ...pick(stop, 'order', 'name', DAY_FIELDS, PHOTO_FIELDS, PLACE_FIELDS),
  id: stopIdAt(stop.order),
  lat: round(stop.lat, POSITION_DECIMALS),
  lon: round(stop.lon, POSITION_DECIMALS),
  isDated: false,
  arriveAt: null,
  departAt: null,
});

const outsiderLeg = ({ mode, isOvernight }, order, km) => ({
  id: legKey(stopIdAt(order), stopIdAt(order + 1)),
  fromStopId: stopIdAt(order),
  toStopId: stopIdAt(order + 1),
  mode,
  distanceKm: Math.round(km),
  isOvernight: isOvernight && km <= SAME_PLACE_KM,
});

/**
 * The title of the route that non-members get, without the work of building it.
 * @param {Trip} trip
 */
export const findOutsiderTitle = (trip) => findTitle(trip, hideHomes);

/**
 * The route that non-members get: stops to about a kilometre and a home as its town, dates without
 * times, and for each item only its kind and its stop. The map and the itinerary show it like any
 * other route.
 * @param {Route} route
 */
export function buildOutsiderRoute(route) {
  // Distances and a title that came from the real stops would lead back to the home.
  const shown = hideHomes(route.stops);
  const legsKm = route.legs.map((_, order) => distanceKm(shown[order], shown[order + 1]));
  const visits = shown.map((stop) => ({ ...stop, photoCount: stop.itemIds.length }));

  const stops = shown.map(outsiderStop);
  const placed = stops.flatMap((stop) =>
    stop.itemIds.map((id) => ({ id, kind: route.items[id].kind, stopId: stop.id })),
  );
  const cover = placed.find((item) => item.id === route.coverItemId) ?? placed[0];
  return {
    ...pick(route, TRIP_FIELDS, FIGURES),
    title: route.hasOwnTitle ? route.title : titleStops(visits),
    coverItemId: cover?.id ?? null,
    distanceKm: Math.round(sumBy(legsKm)),
    stops,
    legs: route.legs.map((leg, order) => outsiderLeg(leg, order, legsKm[order])),
    items: Object.fromEntries(placed.map((item) => [item.id, item])),
    trayItemIds: [],
  };
}
