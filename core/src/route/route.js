import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { withLegPaths } from '../paths/table.js';
import { finish, mapInSlices, SHORT_SLICE } from '../slices/index.js';
import { choosePhotos } from './bestPhotos.js';
import { findCoverId } from './cover.js';
import { buildCalendar } from './days.js';
import { layOutInSlices } from './layout.js';
import { buildLegs } from './legs.js';
import { nameStops } from './names.js';
import { MAX_BEST_PHOTOS } from './rules.js';
import { rankStacks } from './stacks/ranking.js';
import { makeStopRef } from './stopRefs.js';
import { findTitle } from './title.js';
import { isFavorite } from './trip.js';

function placedItem({ item, position, takenAt, placement, stopId }, trip) {
  return {
    id: item.id,
    kind: item.kind,
    addedBy: item.addedBy,
    deviceId: item.deviceId,
    localAssetId: item.localAssetId,
    fileName: item.fileName ?? null,
    namedDay: item.namedDay ?? null,
    camera: item.camera,
    isFavorite: isFavorite(trip, item),
    takenAt,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    placement,
    landmark: placement === 'landmark' ? position.name : null,
    stopId,
    look: trip.looks[item.id] ?? null,
    sameShotAs: null,
    stackIds: null,
  };
}

function listPhotos({ id, moments }, trip, items) {
  const all = moments.map(({ item }) => items[item.id]);
  const shots = all.filter((item) => item.sameShotAs === null);
  const hasOwnOrder = Boolean(trip.keptStops[id]?.photoOrder);
  const best = choosePhotos(shots, MAX_BEST_PHOTOS, hasOwnOrder);
  const [itemIds, shotIds, bestIds] = [all, shots, best].map((list) => list.map((item) => item.id));
  const videoCount = shots.filter((item) => item.kind === 'video').length;
  return { itemIds, hasOwnOrder, shotIds, bestIds, videoCount };
}

function placedStop(stop, order, place, day, photos) {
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
    ...photos,
  };
}

function* deriveRoute(trip) {
  const layout = yield* layOutInSlices(trip);
  yield;
  const places = nameStops(layout.stops, trip);
  const { days, startDate, endDate, dayCount } = buildCalendar(layout.stops);
  const ordered = yield* mapInSlices(layout.moments, (moment) => placedItem(moment, trip));
  const items = keyBy(ordered, 'id');
  for (const stackIds of rankStacks(layout.stacks, trip)) {
    items[stackIds[0]].stackIds = stackIds;
    for (const id of stackIds.slice(1)) items[id].sameShotAs = stackIds[0];
  }
  const toStop = (stop, at) =>
    placedStop(stop, at, places[at], days[at], listPhotos(stop, trip, items));
  const stops = yield* mapInSlices(layout.stops, toStop, SHORT_SLICE);
  const { legs } = withLegPaths({ stops, legs: buildLegs(stops, trip.legModes) }, trip.paths);
  yield;
  return {
    id: trip.id,
    ownerId: trip.ownerId,
    status: trip.status,
    visibility: trip.visibility,
    title: findTitle(trip),
    hasOwnTitle: Boolean(trip.details.title),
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

/** As `buildRoute`, for a screen that must go on drawing. */
export function* buildRouteInSlices(trip) {
  const route = routes.get(trip) ?? (yield* deriveRoute(trip));
  // Another caller may have finished meanwhile.
  if (!routes.has(trip)) routes.set(trip, route);
  return routes.get(trip);
}

/**
 * Works out all that screens show of a trip. The same trip object always gives the same route.
 * @param {Trip} trip
 * @returns {Route}
 */
export const buildRoute = (trip) => finish(buildRouteInSlices(trip));
