import { releaseGuesses } from './edits/keeping.js';
import { put } from './edits/tables.js';
import { layOutTrip } from './layout.js';
import { LANDMARK_CONFIDENCE } from './rules.js';
import { placeKey } from './trip.js';

/**
 * The trip with a place looked up for every stop. Places that no stop uses any more are dropped.
 * @param {Trip} trip
 * @param {Function} describe Gives the place at `{ lat, lon }`. Called only for stops without one.
 */
export function withPlaces(trip, describe) {
  const places = {};
  for (const stop of layOutTrip(trip).stops) {
    const key = placeKey(stop);
    if (!stop.isInFlight) places[key] ??= trip.places[key] ?? describe(stop);
  }
  return { ...trip, places };
}

/**
 * The trip with a landmark recognized in an item. The trip is unchanged if the item has no time or
 * the confidence is too low.
 * @param {Trip} trip
 * @param {string} itemId
 * @param {{ name, lat, lon, timeZone, confidence }} landmark
 */
export function withLandmark(trip, itemId, landmark) {
  const item = trip.items[itemId];
  const hasTime = item && (item.wallClock !== null || item.utc !== null);
  if (!hasTime || landmark.confidence < LANDMARK_CONFIDENCE) return trip;
  return put(releaseGuesses(trip, [itemId]), 'landmarks', itemId, landmark);
}
