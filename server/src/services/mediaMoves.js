// A picture that moves to another trip is in both folders until the database says which one counts.
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { discardFolders, linkPictures, mediaFolder, removeDiscardedFolders } from './mediaFiles.js';

const ROWS_AT_ONCE = 500;

/** For a move that failed. Another may have succeeded since, and its pictures must stay. */
async function discardLinks(db, tripId, itemIds) {
  const rows = db('media').where({ trip_id: tripId }).whereIn('item_id', itemIds);
  const unused = difference(itemIds, await rows.pluck('item_id'));
  if (unused.length > 0)
    await discardFolders(
      db,
      unused.map((id) => mediaFolder(tripId, id)),
    );
}

/**
 * Runs `work(move)`, where `move(trx, fromTripId, toTripId, itemIds)` gives another trip the items'
 * pictures and how far their uploads are. If the work fails, all stay where they were.
 */
export async function whileMovingMedia(context, work) {
  const linked = [];

  async function move(trx, fromTripId, toTripId, itemIds) {
    for (const ids of chunk(itemIds, ROWS_AT_ONCE)) {
      linked.push([toTripId, ids]);
      const selectRows = (tripId) =>
        trx('media').where({ trip_id: tripId }).whereIn('item_id', ids);
      // The same item may have been removed from that trip, and wait there for Undo.
      await selectRows(toTripId).delete();
      await selectRows(fromTripId).update({ trip_id: toTripId });
      const folders = ids.map((id) => mediaFolder(toTripId, id));
      await trx('discarded_folders').whereIn('folder', folders).delete();
      await Promise.all(ids.map((id) => linkPictures(context, id, fromTripId, toTripId)));
    }
  }

  try {
    await work(move);
  } catch (error) {
    for (const [tripId, ids] of linked) await discardLinks(context.db, tripId, ids);
    throw error;
  } finally {
    await removeDiscardedFolders(context);
  }
}
