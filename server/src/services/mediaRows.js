// Each item has a row, so that a picture is uploaded and served without opening its trip.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { retainedItemIds } from '#core/sync';
import { discardFolders, mediaFolder } from './mediaFiles.js';
import { viewFromOutside } from './outsiders.js';

// SQLite's limit on the rows of one insert.
const ROWS_AT_ONCE = 500;

/** Who may see each item's picture. */
function audiencesIn(trip) {
  const { showsItem } = viewFromOutside(trip);
  return (itemId) => {
    if (!trip.items[itemId]) return 'nobody';
    return showsItem(itemId) ? 'outsiders' : 'members';
  };
}

async function addRows(trx, tripId, items, findAudience) {
  const rows = items.map((item) => ({
    trip_id: tripId,
    item_id: item.id,
    added_by: item.addedBy,
    kind: item.kind,
    state: 'local',
    audience: findAudience(item.id),
  }));
  // An item that Undo brings back has its row still.
  for (const some of chunk(rows, ROWS_AT_ONCE))
    await trx('media').insert(some).onConflict().ignore();
}

async function updateAudiences(rows, itemIds, findAudience) {
  const narrowed = await rows().whereNot({ audience: 'outsiders' }).select('item_id', 'audience');
  const current = new Map(narrowed.map((row) => [row.item_id, row.audience]));
  const stale = itemIds.filter((id) => (current.get(id) ?? 'outsiders') !== findAudience(id));
  for (const [audience, ids] of Object.entries(groupBy(stale, findAudience))) {
    await rows().whereIn('item_id', ids).update({ audience });
  }
}

/** Brings the rows in line with a changed trip. Resolves to whether any item has gone for good. */
export async function alignMedia(trx, before, after) {
  const rows = () => trx('media').where({ trip_id: after.id });
  const findAudience = audiencesIn(after);
  const retained = retainedItemIds(after);
  const added = Object.values(after.items).filter((item) => !before.items[item.id]);
  await addRows(trx, after.id, added, findAudience);
  await updateAudiences(rows, [...retained], findAudience);

  const lost = [...retainedItemIds(before)].filter((id) => !retained.has(id));
  for (const ids of chunk(lost, ROWS_AT_ONCE)) {
    await rows().whereIn('item_id', ids).delete();
    await discardFolders(
      trx,
      ids.map((id) => mediaFolder(after.id, id)),
    );
  }
  return lost.length > 0;
}

/** The audiences whose pictures each kind of viewer gets. */
export const AUDIENCES = { member: ['members', 'outsiders'], outsider: ['outsiders'] };

export async function countUploaded(db, tripId, access = 'member') {
  const [{ count }] = await db('media')
    .where({ trip_id: tripId, state: 'uploaded' })
    .whereIn('audience', AUDIENCES[access])
    .count({ count: '*' });
  return count;
}

/** How many of a member's pictures on the route have yet to arrive. */
export async function countAwaited(db, tripId, userId) {
  const [{ count }] = await db('media')
    .where({ trip_id: tripId, added_by: userId, audience: 'outsiders' })
    .whereNot({ state: 'uploaded' })
    .count({ count: '*' });
  return count;
}
