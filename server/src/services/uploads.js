// An item's picture is 'local', then 'uploading' with a slot, 'stored' once sent, and 'uploaded'.
// 'stored' is read from the disk and not written down, which spares a commit for each picture.
// One whose files have gone from the disk is 'missing', until it is sent again or they are back.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { MAX_SLOTS_PER_CALL } from '#core/sync';
import { forbidden, notAvailable } from '../errors.js';
import { requireDiskRoom } from './disk.js';
import {
  discardFolders,
  hasPictures,
  mediaFolder,
  removeDiscardedFolders,
  removePictures,
  writePictures,
} from './mediaFiles.js';
import { encodeUpload } from './pictures.js';
import { claimQuota, requireQuotaForPicture } from './quota.js';
import { requireMember } from './tripAccess.js';

const UNDER_WAY = ['uploading', 'stored'];

const selectRows = (db, tripId, itemIds) =>
  db('media').where({ trip_id: tripId }).whereIn('item_id', itemIds);

const pluckIds = (rows) => rows.map((row) => row.item_id);

/** Resolves to the ids of the items that were in one of the states `from`. */
async function advance(db, tripId, itemIds, from, to) {
  if (itemIds.length === 0) return [];
  const rows = selectRows(db, tripId, itemIds).whereIn('state', from);
  return pluckIds(await rows.update({ state: to, bytes: null }, ['item_id']));
}

/** Brings the states of `rows` in line with the disk, and resolves to the rows as they then are. */
export async function checkFiles(context, tripId, rows) {
  async function check(row) {
    if (row.state === 'local') return row;
    const isThere = await hasPictures(context, tripId, row.item_id);
    if (UNDER_WAY.includes(row.state)) return { ...row, state: isThere ? 'stored' : 'uploading' };
    const state = isThere ? 'uploaded' : 'missing';
    if (state !== row.state) await advance(context.db, tripId, [row.item_id], [row.state], state);
    return { ...row, state };
  }
  const checked = [];
  for (const some of chunk(rows, MAX_SLOTS_PER_CALL)) {
    checked.push(...(await Promise.all(some.map(check))));
  }
  return checked;
}

/** The rows of those items that are in the trip. Only who added an item may send its picture. */
export async function requireOwnRows(context, tripId, itemIds, user) {
  await requireMember(context.db, tripId, user);
  const rows = await selectRows(context.db, tripId, itemIds).whereNot({ audience: 'nobody' });
  if (rows.some((row) => row.added_by !== user.id)) {
    throw forbidden('Only who added a photo can upload it.');
  }
  return checkFiles(context, tripId, rows);
}

export const hasArrived = (row) => ['stored', 'uploaded'].includes(row.state);

/** Resolves to the ids of the items whose pictures are to be sent, or refuses if none could be stored. */
export async function openSlots(context, tripId, rows) {
  const wantedIds = pluckIds(rows.filter((row) => !hasArrived(row)));
  if (wantedIds.length === 0) return wantedIds;
  await requireDiskRoom(context.config);
  await requireQuotaForPicture(context, rows[0].added_by);
  // Files of an item without a slot were left by a restore, and may be somebody else's.
  const unopened = pluckIds(rows.filter((row) => row.state === 'local'));
  await Promise.all(unopened.map((itemId) => removePictures(context, tripId, itemId)));
  await advance(context.db, tripId, wantedIds, ['local', 'missing'], 'uploading');
  return wantedIds;
}

export async function storePicture(context, { tripId, itemId }, bytes, userId) {
  const { db } = context;
  const jpegs = await encodeUpload(bytes);
  await requireDiskRoom(context.config);
  await claimQuota(context, userId, jpegs.full.length + jpegs.thumb.length);
  await writePictures(context, tripId, itemId, jpegs);
  if (await selectRows(db, tripId, [itemId]).first('state')) return;

  // The item or its whole trip was deleted while the picture was on its way.
  const hasTrip = await db('trips').where({ id: tripId }).first('id');
  await discardFolders(db, [hasTrip ? mediaFolder(tripId, itemId) : mediaFolder(tripId)]);
  await removeDiscardedFolders(context);
  throw notAvailable();
}

/** Resolves to the items that are now uploaded, and to those of them that were not before. */
export async function markUploaded(db, tripId, rows) {
  const uploadedIds = pluckIds(rows.filter(hasArrived));
  return { uploadedIds, newIds: await advance(db, tripId, uploadedIds, UNDER_WAY, 'uploaded') };
}

/**
 * By trip, the user's items that lack a picture. The disk is looked at for `checkedTripId` alone,
 * since that takes a call for each picture.
 */
export async function listWanted(context, user, checkedTripId) {
  const own = () =>
    context
      .db('media')
      .join('trip_members', 'trip_members.trip_id', 'media.trip_id')
      .where({ added_by: user.id, user_id: user.id, invite_state: 'accepted' })
      .whereNot({ audience: 'nobody' })
      .select('media.trip_id', 'item_id', 'state');
  if (checkedTripId) {
    await checkFiles(context, checkedTripId, await own().where('media.trip_id', checkedTripId));
  }
  return mapValues(groupBy(await own().whereNot({ state: 'uploaded' }), 'trip_id'), pluckIds);
}
