// An allow-list: only members see a new field of a route until it is named here.
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import { distanceKm } from '../geo/index.js';
import { STOP_RADIUS_KM } from '../route/rules.js';
import { legKey } from '../route/trip.js';

export const POSITION_DECIMALS = 2;

const TRIP_FIELDS = ['id', 'ownerId', 'status', 'visibility', 'title', 'startDate', 'endDate'];
const FIGURES = ['stopCount', 'countryCount', 'dayCount'];
const PLACE_FIELDS = ['city', 'cityId', 'country', 'countryCode', 'isInFlight'];

// A stop's real id is an item's id, and could reveal an item that has since been removed.
const stopIdAt = (order) => `stop-${order}`;

/**
 * A trip's first and last place may be a home, and the name of a small sight next door would say
 * where that is more exactly than its position does. There the town stands in.
 */
function chooseShownName(stop, ends) {
  const mayBeHome = !stop.isPublic && ends.some((end) => distanceKm(end, stop) <= STOP_RADIUS_KM);
  return mayBeHome && !stop.hasOwnName ? (stop.city ?? stop.name) : stop.name;
}

const outsiderStop = (stop, _order, stops) => ({
  ...pick(
    stop,
    'order',
    'date',
    'dayIndex',
    'lastDayIndex',
    'itemIds',
    'shotIds',
    'bestIds',
    PLACE_FIELDS,
  ),
  id: stopIdAt(stop.order),
  name: chooseShownName(stop, [stops[0], stops.at(-1)]),
  lat: round(stop.lat, POSITION_DECIMALS),
  lon: round(stop.lon, POSITION_DECIMALS),
  isDated: false,
  arriveAt: null,
  departAt: null,
});

const outsiderLeg = (leg, order) => ({
  ...pick(leg, 'mode', 'crossesSea', 'isOvernight'),
  id: legKey(stopIdAt(order), stopIdAt(order + 1)),
  fromStopId: stopIdAt(order),
  toStopId: stopIdAt(order + 1),
  distanceKm: Math.round(leg.distanceKm),
});

/**
 * The route that non-members get: stops to about a kilometre, dates without times, and for each
 * item only its kind and its stop. The map and the itinerary show it like any other route.
 * @param {Route} route
 */
export function buildOutsiderRoute(route) {
  const stops = route.stops.map(outsiderStop);
  const placed = stops.flatMap((stop) =>
    stop.itemIds.map((id) => ({ id, kind: route.items[id].kind, stopId: stop.id })),
  );
  const cover = placed.find((item) => item.id === route.coverItemId) ?? placed[0];
  return {
    ...pick(route, TRIP_FIELDS, FIGURES),
    coverItemId: cover?.id ?? null,
    distanceKm: Math.round(route.distanceKm),
    stops,
    legs: route.legs.map(outsiderLeg),
    items: Object.fromEntries(placed.map((item) => [item.id, item])),
    trayItemIds: [],
  };
}
