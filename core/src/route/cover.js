import { choosePhotos } from './bestPhotos.js';
import { layOutTrip } from './layout.js';
import { rankStacks } from './stacks/ranking.js';
import { isFavorite } from './trip.js';

/**
 * The item that stands for a trip in lists: the user's choice, else the best of the stops' best
 * photos, else the best in the tray. Null if the trip has none.
 * @param {Trip} trip
 */
export function findCoverId(trip) {
  const { coverItemId } = trip.details;
  if (trip.items[coverItemId]) return coverItemId;
  const { moments, stops, stacks } = layOutTrip(trip);
  const stacked = new Set(rankStacks(stacks, trip).flatMap((ids) => ids.slice(1)));
  const findBest = (group) => {
    const photos = group.moments
      .filter(({ item }) => !stacked.has(item.id))
      .map(({ item: { id }, item }) => ({
        id,
        isFavorite: isFavorite(trip, item),
        look: trip.looks[id],
      }));
    return choosePhotos(photos, 1, Boolean(trip.keptStops[group.id]?.photoOrder));
  };
  const [cover] = choosePhotos((stops.length > 0 ? stops : [{ moments }]).flatMap(findBest), 1);
  return cover?.id ?? null;
}
