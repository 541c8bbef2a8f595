import { layOutTrip } from './layout.js';

/**
 * The item that stands for a trip in lists: the user's choice, else a favorite, else the first
 * photo on the route. Null if the trip has none.
 * @param {Trip} trip
 */
export function findCoverId(trip) {
  const { coverItemId } = trip.details;
  if (trip.items[coverItemId]) return coverItemId;
  const { moments } = layOutTrip(trip);
  const cover =
    moments.find(({ item, stopId }) => stopId && (trip.favorites[item.id] ?? item.isFavorite)) ??
    moments.find(({ stopId }) => stopId) ??
    moments[0];
  return cover?.item.id ?? null;
}
