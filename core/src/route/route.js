import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { findCoverId } from './cover.js';
import { buildCalendar } from './days.js';
import { layOutTrip } from './layout.js';
import { buildLegs } from './legs.js';
import { defaultTitle, nameStops } from './names.js';
import { makeStopRef } from './stopRefs.js';

function placedItem({ item, position, takenAt, placement, stopId }, trip) {
  return {
    id: item.id,
    kind: item.kind,
    addedBy: item.addedBy,
    deviceId: item.deviceId,
    localAssetId: item.localAssetId,
    camera: item.camera,
    isFavorite: trip.favorites[item.id] ?? item.isFavorite,
    takenAt,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    placement,
    landmark: placement === 'landmark' ? position.name : null,
    stopId,
  };
}

function placedStop(stop, order, place, day) {
  const { id, lat, lon, timeZone, arriveAt, departAt, isDated, isInFlight } = stop;
  return {
    id,
    order,
    lat,
    lon,
    timeZone,
    arriveAt,
    departAt,
    isDated,
    isInFlight,
    ...place,
    ...day,
    ref: makeStopRef(stop),
    itemIds: stop.moments.map((moment) => moment.item.id),
  };
}

function deriveRoute(trip) {
  const layout = layOutTrip(trip);
  const places = nameStops(layout.stops, trip);
  const { days, startDate, endDate, dayCount } = buildCalendar(layout.stops);
  const stops = layout.stops.map((stop, at) => placedStop(stop, at, places[at], days[at]));
  const legs = buildLegs(stops, trip.legModes);
  const ordered = layout.moments.map((moment) => placedItem(moment, trip));
  const items = keyBy(ordered, 'id');
  return {
    id: trip.id,
    ownerId: trip.ownerId,
    status: trip.status,
    visibility: trip.visibility,
    title: trip.details.title ?? defaultTitle(stops),
    coverItemId: findCoverId(trip),
    startDate,
    endDate: trip.status === 'live' ? null : endDate,
    distanceKm: sumBy(legs, 'distanceKm'),
    stopCount: stops.length,
    countryCount: new Set(stops.map((stop) => stop.countryCode).filter(Boolean)).size,
    dayCount,
    stops,
    legs,
    items,
    trayItemIds: ordered.filter((item) => item.stopId === null).map((item) => item.id),
  };
}

const routes = new WeakMap();

/**
 * Works out all that screens show of a trip. The same trip object always gives the same route.
 * @param {Trip} trip
 * @returns {Route}
 */
export function buildRoute(trip) {
  if (!routes.has(trip)) routes.set(trip, deriveRoute(trip));
  return routes.get(trip);
}
