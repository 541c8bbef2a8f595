// An item's picture is 'local', then 'uploading' with a slot, 'stored' once sent, and 'uploaded'.
import { forbidden, HttpError, notAvailable } from '../errors.js';
import {
  discardFolders,
  mediaFolder,
  readPicture,
  removeDiscardedFolders,
  writePictures,
} from './mediaFiles.js';
import { picturesFrom } from './pictures.js';
import { requireAccess, requireMember } from './tripAccess.js';

const AUDIENCES = { member: ['members', 'outsiders'], outsider: ['outsiders'] };

const rowOf = (db, { tripId, itemId }) => db('media').where({ trip_id: tripId, item_id: itemId });

const advance = (db, item, from, to) =>
  rowOf(db, item).where({ state: from }).update({ state: to });

/** The state of an item's picture, which only the member who added the item may send. */
export async function requireOwnItem(db, item, user) {
  await requireMember(db, item.tripId, user);
  const row = await rowOf(db, item).whereIn('audience', AUDIENCES.member).first();
  if (!row) throw notAvailable();
  if (row.added_by !== user.id) throw forbidden('Only who added a photo can upload it.');
  return row.state;
}

export const openSlot = (db, item) => advance(db, item, 'local', 'uploading');

function refuseOnFullDisk(error) {
  if (!['ENOSPC', 'EDQUOT'].includes(error.code)) throw error;
  throw new HttpError(507, 'storage_full', 'The server has no storage left. Try again later.');
}

export async function storePicture(context, item, bytes) {
  const { db } = context;
  const { tripId, itemId } = item;
  await writePictures(context, tripId, itemId, await picturesFrom(bytes)).catch(refuseOnFullDisk);
  await advance(db, item, 'uploading', 'stored');
  if (await rowOf(db, item).first('state')) return;

  // The item or its whole trip was deleted while the picture was on its way.
  const hasTrip = await db('trips').where({ id: tripId }).first('id');
  await discardFolders(db, [hasTrip ? mediaFolder(tripId, itemId) : mediaFolder(tripId)]);
  await removeDiscardedFolders(context);
  throw notAvailable();
}

/** Resolves to whether this call was the one that finished the upload. */
export const markUploaded = async (db, item) => (await advance(db, item, 'stored', 'uploaded')) > 0;

export async function pictureFor(context, item, user, size) {
  const { access } = await requireAccess(context.db, item.tripId, user);
  const shown = rowOf(context.db, item).where({ state: 'uploaded' });
  if (!(await shown.whereIn('audience', AUDIENCES[access]).first('state'))) throw notAvailable();
  return readPicture(context, item.tripId, item.itemId, size).catch((error) => {
    throw error.code === 'ENOENT' ? notAvailable() : error;
  });
}
