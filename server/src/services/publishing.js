import { setTimeout } from 'node:timers/promises';
import { buildRoute } from '#core/route';
import { publishObstacle } from '#core/sharing';
import { HttpError, ifNotAvailable } from '../errors.js';
import { toMagnet } from './fridges.js';
import { awardAfterChange, awardAtPublish, prepareAward } from './magnets.js';
import { countAwaited } from './mediaRows.js';
import { changeTrip } from './tripChanges.js';
import { inTripThread } from './tripThreads.js';

const GATHER_MS = 1000;

/** A device knows only its own uploads, so the server checks the owner's. Buddies' can wait. */
async function uploadObstacle(db, { id, ownerId }) {
  const count = await countAwaited(db, id, ownerId);
  if (count === 0) return null;
  return `${count} of your photos ${count === 1 ? 'is' : 'are'} not uploaded yet. Open this trip on the device that added them, pick them again here, or remove them.`;
}

async function publish(context, tripId) {
  const { db } = context;
  let award, answer;
  async function change(trip) {
    const obstacle = publishObstacle(buildRoute(trip)) ?? (await uploadObstacle(db, trip));
    if (obstacle) throw new HttpError(409, 'cannot_publish', obstacle);
    award = await prepareAward(db, { ...trip, status: 'published' });
    return award.trip;
  }
  async function whileLocked(trx) {
    const { photoCount, added } = await awardAtPublish(trx, award);
    answer = { photoCount, added: added.filter((row) => row.user_id === award.trip.ownerId) };
  }
  await changeTrip(context, tripId, change, { whileLocked });
  return { photoCount: answer.photoCount, magnets: answer.added.map(toMagnet) };
}

/** Resolves to the owner's new `magnets`, and `photoCount` to explain why there may be none. */
export const publishTrip = inTripThread(import.meta.url, publish);

async function finish(context, tripId) {
  const end = (trip) => (trip.status === 'live' ? { ...trip, status: 'draft' } : trip);
  await changeTrip(context, tripId, end);
}

/** A Live Trip becomes a draft, which gives it its end date. Any other trip stays as it is. */
export const finishTrip = inTripThread(import.meta.url, finish);

async function storeVisibility(context, tripId, visibility) {
  await changeTrip(context, tripId, (trip) => ({ ...trip, visibility }));
}

export const setVisibility = inTripThread(import.meta.url, storeVisibility);

const isPublished = (db, tripId) =>
  db('trips').where({ id: tripId, status: 'published' }).first('id');

async function awardAsItStands(context, tripId) {
  if (!(await isPublished(context.db, tripId))) return;
  let award;
  async function prepare(trip) {
    award = await prepareAward(context.db, trip);
    return trip;
  }
  await changeTrip(context, tripId, prepare, {
    whileLocked: (trx) => awardAfterChange(trx, award),
  });
}

/** Runs a published trip's award again, after its pictures or its members have changed. */
export const awardAgain = inTripThread(import.meta.url, awardAsItStands);

const gathering = new Set();

/** Uploads close together share one award. */
export async function awardAfterUpload(context, { tripId }) {
  if (!(await isPublished(context.db, tripId)) || gathering.has(tripId)) return;
  gathering.add(tripId);
  await setTimeout(GATHER_MS);
  gathering.delete(tripId);
  await awardAgain(context, tripId).catch(ifNotAvailable());
}
