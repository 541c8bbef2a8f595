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

/** By audience, the items whose rows have another. */
async function findNewAudiences(db, tripId, itemIds, findAudience) {
  const narrowed = await db('media')
    .where({ trip_id: tripId })
    .whereIn('audience', ['members', 'nobody'])
    .select('item_id', 'audience');
  const current = new Map(narrowed.map((row) => [row.item_id, row.audience]));
  const stale = itemIds.filter((id) => (current.get(id) ?? 'outsiders') !== findAudience(id));
  return groupBy(stale, findAudience);
}

/**
 * `write(trx)` brings the rows in line with a changed trip, which `hasLostItems` if any has gone
 * for good.
 */
export async function prepareMedia(db, before, after) {
  const findAudience = audiencesIn(after);
  const retained = retainedItemIds(after);
  const added = Object.values(after.items)
    .filter((item) => !before.items[item.id])
    .map((item) => ({
      ...{ trip_id: after.id, item_id: item.id, added_by: item.addedBy, kind: item.kind },
      ...{ state: 'local', audience: findAudience(item.id) },
    }));
  const audiences = await findNewAudiences(db, after.id, [...retained], findAudience);
  const lost = [...retainedItemIds(before)].filter((id) => !retained.has(id));

  async function write(trx) {
    const select = (ids) => trx('media').where({ trip_id: after.id }).whereIn('item_id', ids);
    // An item that Undo brings back has its row still.
    for (const some of chunk(added, ROWS_AT_ONCE)) {
      await trx('media').insert(some).onConflict().ignore();
    }
    for (const [audience, ids] of Object.entries(audiences)) await select(ids).update({ audience });
    for (const ids of chunk(lost, ROWS_AT_ONCE)) {
      await select(ids).delete();
      await discardFolders(
        trx,
        ids.map((id) => mediaFolder(after.id, id)),
      );
    }
  }
  return { write, hasLostItems: lost.length > 0 };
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
