import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';
import { timeFromStop } from './joining.js';
import { RESET_CLOCK_MS, SAME_VISIT_MS, STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { cameraKey } from './trip.js';

const timeFrom = (instant) => (stop) => (stop.isDated ? timeFromStop(stop, instant) : Infinity);

/**
 * The stops, nearest to an instant first.
 * @param {Stop[]} stops
 * @param {?number} instant In ms. With null, the stops keep their order.
 */
export function stopsByTime(stops, instant) {
  if (instant === null) return stops;
  return sortBy(stops, timeFrom(instant));
}

/**
 * The stop whose stay is nearest to an instant.
 * @param {Stop[]} stops
 * @param {number} instant In ms.
 */
export const nearestStopInTime = (stops, instant) => minBy(stops, timeFrom(instant));

/**
 * The stops that a pin could join, best first. A photo from days before or after a stay joins none,
 * since it shows another visit, unless its camera's clock was reset.
 * @param {Stop[]} stops
 * @param {{ lat: number, lon: number }} pin
 * @param {?number} instant When the pinned item was taken, if known.
 */
export function stopsNear(stops, pin, instant) {
  const near = stops.filter((stop) => distanceKm(stop, pin) <= STOP_RADIUS_KM + TOLERANCE_KM);
  const byDistance = sortBy(near, (stop) => distanceKm(stop, pin));
  const isTimeKnown =
    instant !== null && stops.some((stop) => timeFrom(instant)(stop) <= RESET_CLOCK_MS);
  const isSameVisit = (stop) => !stop.isDated || timeFromStop(stop, instant) <= SAME_VISIT_MS;
  return stopsByTime(isTimeKnown ? byDistance.filter(isSameVisit) : byDistance, instant);
}

/**
 * Each camera that took dated items, as `{ key, addedBy, camera, itemIds, shiftMinutes }`.
 * @param {Trip} trip
 */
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
