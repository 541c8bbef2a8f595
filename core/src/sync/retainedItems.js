import { undoableItemIds } from '../route/index.js';

/**
 * The items whose pictures must be kept: those in the trip, and those that Undo can bring back.
 * @param {Trip} trip
 */
export const retainedItemIds = (trip) =>
  new Set([...Object.keys(trip.items), ...undoableItemIds(trip)]);
