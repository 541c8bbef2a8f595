// An account is charged for the pictures that it added, in whichever trip they are now. Its use is
// summed from their rows, so it follows splits, joins and deletions by itself.
import chunk from 'lodash/chunk.js';
import sum from 'lodash/sum.js';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '#core/time';
import { HttpError } from '../errors.js';
import { weighPictures } from './mediaFiles.js';

// About what each takes in the database.
export const ITEM_BYTES = 1000;
export const TRIP_BYTES = 10_000;
// More than the two copies of any picture take.
const PICTURE_BYTES = 8_000_000;
const ROWS_AT_ONCE = 200;

// Summing for every picture would be quadratic. What other servers store is seen within the minute.
const TALLIES = { max: 10_000, ttl: MINUTE_MS, noUpdateTTL: true };
const caches = new WeakMap();

function findTallies(context) {
  if (!caches.has(context)) caches.set(context, new LRUCache(TALLIES));
  return caches.get(context);
}

/** Weighs rows on the disk. The weight is noted for those that can no longer be sent again. */
async function weighRows(context, rows) {
  const weigh = (row) => weighPictures(context, row.trip_id, row.item_id);
  const weights = await Promise.all(rows.map(weigh));
  await context.db.transaction(async (trx) => {
    for (const [at, row] of rows.entries()) {
      if (row.state === 'uploaded') await trx('media').where(row).update({ bytes: weights[at] });
    }
  });
  return sum(weights);
}

/** The bytes that an account's pictures and trips take. */
export async function measureUse(context, userId) {
  const { db } = context;
  const own = () => db('media').where({ added_by: userId });
  const [{ itemCount, bytes }] = await own().count({ itemCount: '*' }).sum({ bytes: 'bytes' });
  const [{ tripCount }] = await db('trips').where({ owner_id: userId }).count({ tripCount: '*' });
  const unweighed = await own()
    .whereNull('bytes')
    .whereNot({ state: 'local' })
    .select('trip_id', 'item_id', 'state');

  let used = Number(bytes) + itemCount * ITEM_BYTES + tripCount * TRIP_BYTES;
  for (const rows of chunk(unweighed, ROWS_AT_ONCE)) used += await weighRows(context, rows);
  return used;
}

/** Resolves to the account's use, or refuses if `bytes` more would pass that `share` of the quota. */
async function requireQuota(context, userId, bytes, share = 1) {
  const fits = (used) => used + bytes <= context.config.quotaBytes * share;
  const tally = findTallies(context).get(userId);
  const used = tally !== undefined && fits(tally) ? tally : await measureUse(context, userId);
  if (!fits(used)) {
    const message =
      'Your storage is full. Delete a trip or some photos, and the rest will be sent.';
    throw new HttpError(507, 'quota_full', message);
  }
  return used;
}

/** Refuses unless a picture of unknown size would fit. A tiny quota keeps a quarter free for it. */
export const requireQuotaForPicture = (context, userId) =>
  requireQuota(context, userId, Math.min(PICTURE_BYTES, context.config.quotaBytes / 4));

/** Counts `bytes` that are about to be stored, or refuses them past that `share` of the quota. */
export async function claimQuota(context, userId, bytes, share) {
  const used = await requireQuota(context, userId, bytes, share);
  findTallies(context).set(userId, used + bytes);
}
