import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';
import { timeFromStop } from './joining.js';
import { STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { cameraKey } from './trip.js';

const timeFrom = (instant) => (stop) => (stop.isDated ? timeFromStop(stop, instant) : Infinity);

/** The stops, nearest to an instant first. Without an instant they keep their order. */
export function stopsByTime(stops, instant) {
  if (instant === null) return stops;
  return sortBy(stops, timeFrom(instant));
}

export const nearestStopInTime = (stops, instant) => minBy(stops, timeFrom(instant));

/** The stops that a pin would join, best first: a place can be visited on several days. */
export function stopsNear(stops, pin, instant) {
  const near = stops.filter((stop) => distanceKm(stop, pin) <= STOP_RADIUS_KM + TOLERANCE_KM);
  const byDistance = sortBy(near, (stop) => distanceKm(stop, pin));
  return stopsByTime(byDistance, instant);
}

/** Each camera that took dated items, as `{ key, addedBy, camera, itemIds, shiftMinutes }`. */
export function listCameras(trip) {
  const dated = Object.values(trip.items).filter((item) => (item.wallClock ?? item.utc) !== null);
  return Object.entries(groupBy(dated, cameraKey)).map(([key, items]) => ({
    key,
    addedBy: items[0].addedBy,
    camera: items[0].camera,
    itemIds: items.map((item) => item.id),
    shiftMinutes: trip.clockShifts[key] ?? 0,
  }));
}
