import { releaseGuesses } from './edits/keeping.js';
import { put } from './edits/tables.js';
import { layOutTrip } from './layout.js';
import { LANDMARK_CONFIDENCE } from './rules.js';
import { placeKey } from './trip.js';

const FEW_PHOTOS = 0.1;

/** A stop is named from where its photos lie, so over a tenth more or fewer call for a new answer. */
function findPlace(stop, known, describe) {
  if (!known) return describe(stop);
  const change = Math.abs(stop.positions.length - known.positionCount);
  if (!known.positionCount || change <= FEW_PHOTOS * known.positionCount) return known;
  // The device knows no landmasses, and the stop has not moved.
  return { ...known, ...describe(stop), landmass: known.landmass };
}

/**
 * The trip with a place looked up for every stop. Places that no stop uses any more are dropped.
 * @param {Trip} trip
 * @param {Function} describe Gives a stop's `Place`. Called only for stops without one.
 */
export function withPlaces(trip, describe) {
  const places = {};
  for (const stop of layOutTrip(trip).stops) {
    const key = placeKey(stop);
    if (!stop.isInFlight) places[key] ??= findPlace(stop, trip.places[key], describe);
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
