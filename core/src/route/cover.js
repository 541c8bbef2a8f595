import { choosePhotos } from './bestPhotos.js';
import { differences } from './edits/tables.js';
import { layOutTrip } from './layout.js';
import { rankStacks } from './stacks/ranking.js';
import { findStop } from './stopRefs.js';
import { isFavorite } from './trip.js';

/** The best photo of each group of moments, as a list of one. */
function findBests(groups, trip) {
  if (groups.length === 0) return [];
  const stacked = new Set(rankStacks(layOutTrip(trip).stacks, trip).flatMap((ids) => ids.slice(1)));
  return groups.map((group) => {
    const photos = group.moments
      .filter(({ item }) => !stacked.has(item.id))
      .map(({ item: { id }, item }) => ({
        id,
        isFavorite: isFavorite(trip, item),
        look: trip.looks[id],
      }));
    return choosePhotos(photos, 1, Boolean(trip.keptStops[group.id]?.photoOrder));
  });
}

const lastBests = new WeakMap();

/** Each stop's best photo. While the layout stays, only stops with new favorites choose again. */
function findBestsOfStops(layout, trip) {
  const { favorites, bests = new Map() } = lastBests.get(layout) ?? {};
  const stops = favorites
    ? differences(favorites, trip.favorites).flatMap(([id]) => findStop(layout, [id]) ?? [])
    : layout.stops;
  findBests(stops, trip).forEach((best, at) => bests.set(stops[at], best));
  lastBests.set(layout, { favorites: trip.favorites, bests });
  return [...bests.values()];
}

/**
 * The item that stands for a trip in lists: the user's choice, else the best of the stops' best
 * photos, else the best in the tray. Null if the trip has none.
 * @param {Trip} trip
 */
export function findCoverId(trip) {
  const { coverItemId } = trip.details;
  if (trip.items[coverItemId]) return coverItemId;
  const layout = layOutTrip(trip);
  const bests =
    layout.stops.length > 0 ? findBestsOfStops(layout, trip) : findBests([layout], trip);
  return choosePhotos(bests.flat(), 1)[0]?.id ?? null;
}
