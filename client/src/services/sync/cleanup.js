// What the device may let go of, and when.
import difference from 'lodash/difference';
import { retainedItemIds } from '#core/sync';
import { keptAssetIds } from '../device/library';
import { createConfirmedPicks } from './confirmedPicks';
import { removeRecords } from './records';
import { removeSummaries } from './tripList';

/** The items that an answer took out of a trip for good, or never let in. */
export function findLostItems(before, after, edits) {
  const sent = edits.flatMap((edit) => edit.items ?? []).map((item) => item.id);
  if (after === before) return sent.filter((id) => !after.items[id]);
  return difference(
    [...(before ? retainedItemIds(before) : []), ...sent],
    [...retainedItemIds(after)],
  );
}

/** Removes all that this device keeps of a closed account's trips. */
export async function eraseWorkspace(userId) {
  const picks = createConfirmedPicks(userId);
  await picks.load();
  for (const tripId of picks.tripIds()) await picks.release(tripId);
  await Promise.all([removeRecords(userId), removeSummaries(userId)]);
  // A build that was cut off leaves copies that no pick names.
  await picks.free(await keptAssetIds());
}
