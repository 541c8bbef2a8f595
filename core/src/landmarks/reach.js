import keyBy from 'lodash/keyBy.js';
import { distanceKm } from '../geo/index.js';
import { ownInstant } from '../route/instants.js';
import { layOutTrip } from '../route/layout.js';
import { STOP_RADIUS_KM } from '../route/rules.js';
import { isLocated } from '../route/moments.js';
import { HOUR_MS } from '../time/index.js';

const TRAIN_KMH = 300;
const PLANE_KMH = 1000;
const AIRPORTS_HOURS = 1.5;

/** The least time in which a traveller gets from one place to another, on the ground or by air. */
const hoursToCover = (km) => Math.min(km / TRAIN_KMH, AIRPORTS_HOURS + km / PLANE_KMH);

const momentsById = new WeakMap();

function findMoment(trip, itemId) {
  const { moments } = layOutTrip(trip);
  if (!momentsById.has(moments)) momentsById.set(moments, keyBy(moments, 'item.id'));
  return momentsById.get(moments)[itemId];
}

/**
 * Whether recognition could place an item: it has a time, but no trusted GPS position.
 * @param {Trip} trip
 * @param {string} itemId
 */
export function needsLandmark(trip, itemId) {
  const moment = findMoment(trip, itemId);
  return Boolean(moment) && moment.takenAt !== null && moment.placement !== 'gps';
}

/**
 * Whether an answer would show at once: the item needs one, and the user has not placed it.
 * @param {Trip} trip
 * @param {string} itemId
 */
export const couldMoveToLandmark = (trip, itemId) =>
  needsLandmark(trip, itemId) && findMoment(trip, itemId).placement !== 'manual';

/**
 * Whether the photographer could have been at a landmark when an item was taken. It goes by their
 * located photos just before and after, or by other members' if they have none. This rules out most
 * replicas and postcards.
 * @param {Trip} trip
 * @param {string} itemId
 * @param {{ lat, lon, timeZone, radiusKm }} landmark
 */
export function isWithinReach(trip, itemId, landmark) {
  const moment = findMoment(trip, itemId);
  const instant = ownInstant({ ...moment, position: landmark });
  const located = layOutTrip(trip).moments.filter((other) => other !== moment && isLocated(other));
  const own = located.filter(({ item }) => item.addedBy === moment.item.addedBy);
  const track = own.length > 0 ? own : located;

  const isReachableFrom = (neighbour) => {
    if (!neighbour) return true;
    const km = distanceKm(neighbour.position, landmark) - landmark.radiusKm - STOP_RADIUS_KM;
    return hoursToCover(km) <= Math.abs(neighbour.takenAt - instant) / HOUR_MS;
  };
  return (
    isReachableFrom(track.findLast(({ takenAt }) => takenAt <= instant)) &&
    isReachableFrom(track.find(({ takenAt }) => takenAt > instant))
  );
}

/**
 * The trip without those recognized landmarks that its other photos now show to be out of reach.
 * @param {Trip} trip
 */
export function withoutUnreachable(trip) {
  const answers = Object.entries(trip.landmarks);
  const kept = answers.filter(
    ([itemId, landmark]) => !trip.items[itemId] || isWithinReach(trip, itemId, landmark),
  );
  return kept.length === answers.length ? trip : { ...trip, landmarks: Object.fromEntries(kept) };
}
