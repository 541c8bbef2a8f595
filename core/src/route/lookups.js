import { releaseGuesses } from './edits/keeping.js';
import { put } from './edits/tables.js';
import { layOutTrip } from './layout.js';
import { LANDMARK_CONFIDENCE } from './rules.js';
import { placeKey } from './trip.js';

/**
 * The trip with a place for every stop: `describe({ lat, lon })` answers for those that have none,
 * and answers for positions where no stop lies any more are dropped.
 */
export function withPlaces(trip, describe) {
  const places = {};
  for (const stop of layOutTrip(trip).stops) {
    const key = placeKey(stop);
    if (!stop.isInFlight) places[key] ??= trip.places[key] ?? describe(stop);
  }
  return { ...trip, places };
}

/** The trip with a recognized `{ name, lat, lon, timeZone, confidence }`, if it can be used. */
export function withLandmark(trip, itemId, landmark) {
  const item = trip.items[itemId];
  const hasTime = item && (item.wallClock !== null || item.utc !== null);
  if (!hasTime || landmark.confidence < LANDMARK_CONFIDENCE) return trip;
  return put(releaseGuesses(trip, [itemId]), 'landmarks', itemId, landmark);
}
