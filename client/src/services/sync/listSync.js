// Catching up with the server's list of trips.
import filter from 'lodash/filter';
import partition from 'lodash/partition';
import { fetchTrips } from '../api/trips';
import { listDeletions } from './deletions';

/**
 * Brings `list` up to date. It calls `remove` for each deleted trip that a backup has brought back,
 * and `sync` for each that must be asked about singly. `listFollowed` resolves to the ids of the
 * trips whose cards are made from this device's own copy.
 */
export async function syncList(list, { userId, signal, listFollowed, remove, sync }) {
  const answer = await fetchTrips({ signal });
  const deleted = await listDeletions(userId);
  const [revived, listed] = partition(answer.trips, ({ id }) => deleted.includes(id));
  await Promise.all(filter(revived, { ownerId: userId }).map(({ id }) => remove(id)));
  const followed = new Set(await listFollowed());
  const stale = list.takeListed(listed, (id) => followed.has(id));
  await Promise.all(stale.map((tripId) => sync(tripId)));
}
