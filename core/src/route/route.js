import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { calendarOf } from './days.js';
import { layoutOf } from './layout.js';
import { legsOf } from './legs.js';
import { defaultTitle, placesOf } from './names.js';
import { refOf } from './stopRefs.js';

function placedItem({ item, spot, takenAt, placement, stopId }, trip) {
  return {
    id: item.id,
    kind: item.kind,
    addedBy: item.addedBy,
    deviceId: item.deviceId,
    localAssetId: item.localAssetId,
    camera: item.camera,
    isFavorite: trip.favorites[item.id] ?? item.isFavorite,
    takenAt,
    lat: spot?.lat ?? null,
    lon: spot?.lon ?? null,
    placement,
    landmark: placement === 'landmark' ? spot.name : null,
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
    ref: refOf(stop),
    itemIds: stop.shots.map((shot) => shot.item.id),
  };
}

/** The user's choice, else a favorite, else the first photo on the route. */
function coverOf(trip, items, ordered) {
  const cover =
    items[trip.details.coverItemId] ??
    ordered.find((item) => item.stopId && item.isFavorite) ??
    ordered.find((item) => item.stopId) ??
    ordered[0];
  return cover?.id ?? null;
}

function deriveRoute(trip) {
  const layout = layoutOf(trip);
  const places = placesOf(layout.stops, trip);
  const { days, startDate, endDate, dayCount } = calendarOf(layout.stops);
  const stops = layout.stops.map((stop, at) => placedStop(stop, at, places[at], days[at]));
  const legs = legsOf(stops, trip.legModes);
  const ordered = layout.shots.map((shot) => placedItem(shot, trip));
  const items = keyBy(ordered, 'id');
  return {
    id: trip.id,
    ownerId: trip.ownerId,
    status: trip.status,
    visibility: trip.visibility,
    title: trip.details.title ?? defaultTitle(stops),
    coverItemId: coverOf(trip, items, ordered),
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

/** All that screens show of a trip: stops, legs, placed items and figures. Instants are in ms. */
export function routeOf(trip) {
  if (!routes.has(trip)) routes.set(trip, deriveRoute(trip));
  return routes.get(trip);
}
