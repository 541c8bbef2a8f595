// Each item has a row, so that a picture is uploaded and served without opening its trip.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { routeOf } from '#core/route';
import { heldItemIds } from '#core/sync';
import { discardFolders, folderOf } from './mediaFiles.js';

// SQLite's limit on the rows of one insert.
const ROWS_AT_ONCE = 500;

function audienceOf(itemId, route) {
  if (!route.items[itemId]) return 'nobody';
  return route.items[itemId].stopId === null ? 'members' : 'outsiders';
}

async function addRows(trx, route, items) {
  const rows = items.map((item) => ({
    trip_id: route.id,
    item_id: item.id,
    added_by: item.addedBy,
    kind: item.kind,
    state: 'local',
    audience: audienceOf(item.id, route),
  }));
  // An item that Undo brings back has its row still.
  for (const some of chunk(rows, ROWS_AT_ONCE))
    await trx('media').insert(some).onConflict().ignore();
}

async function updateAudiences(rows, route, itemIds) {
  const narrowed = await rows().whereNot({ audience: 'outsiders' }).select('item_id', 'audience');
  const current = new Map(narrowed.map((row) => [row.item_id, row.audience]));
  const stale = itemIds.filter((id) => (current.get(id) ?? 'outsiders') !== audienceOf(id, route));
  for (const [audience, ids] of Object.entries(groupBy(stale, (id) => audienceOf(id, route)))) {
    await rows().whereIn('item_id', ids).update({ audience });
  }
}

/** Brings the rows in line with a changed trip. Resolves to whether any item has gone for good. */
export async function alignMedia(trx, before, after) {
  const rows = () => trx('media').where({ trip_id: after.id });
  const route = routeOf(after);
  const held = heldItemIds(after);
  const added = Object.values(after.items).filter((item) => !before.items[item.id]);
  await addRows(trx, route, added);
  await updateAudiences(rows, route, [...held]);

  const lost = [...heldItemIds(before)].filter((id) => !held.has(id));
  for (const ids of chunk(lost, ROWS_AT_ONCE)) {
    await rows().whereIn('item_id', ids).delete();
    await discardFolders(
      trx,
      ids.map((id) => folderOf(after.id, id)),
    );
  }
  return lost.length > 0;
}

export async function countUploaded(db, tripId) {
  const [{ count }] = await db('media')
    .where({ trip_id: tripId, state: 'uploaded' })
    .whereNot({ audience: 'nobody' })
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
