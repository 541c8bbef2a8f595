// Splitting and joining. Items keep their ids and take their pictures along, in one transaction.
import xorBy from 'lodash/xorBy.js';
import { joinTrips, splitTrip } from '#core/reshaping';
import { Refusal } from '#core/route';
import { HttpError } from '../errors.js';
import { whileMovingMedia } from './mediaMoves.js';
import { loadGazetteer } from './places.js';
import { requireOwner } from './tripAccess.js';
import { draftChange, lockTrip } from './tripChanges.js';
import { createTripOnce } from './tripCreation.js';
import { deleteTripIn } from './tripRemoval.js';
import { loadTrip } from './tripStore.js';
import { countItems, inTripThread } from './tripThreads.js';

async function lockOwnTrip(trx, tripId, user) {
  await requireOwner(trx, tripId, user);
  await lockTrip(trx, tripId);
}

function requireAnother(tripId, otherTripId) {
  if (tripId === otherTripId) throw new HttpError(409, 'same_trip', 'Choose another trip.');
}

/** Runs `work(trx, move)` on trips that the user owns, while they are locked. */
async function reshape(context, tripIds, user, work) {
  await loadGazetteer();
  async function run(move) {
    await context.db.transaction(async (trx) => {
      // Always in the same order, so that two joins cannot wait for each other.
      for (const tripId of [...tripIds].sort()) await lockOwnTrip(trx, tripId, user);
      await work(trx, move);
    });
  }
  await whileMovingMedia(context, run).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    throw new HttpError(409, error.code.toLowerCase(), error.message);
  });
}

const replaceTrip = async (trx, trip) => (await draftChange(trx, trip.id, () => trip)).write(trx);

const selectBuddies = (trx, tripId) =>
  trx('trip_members')
    .where({ trip_id: tripId, role: 'buddy' })
    .whereNot({ invite_state: 'declined' });

/** After a restore an item can be in both trips, and its picture only in the other. */
async function listMovingIds(trx, trip, other, joined) {
  const listUploaded = async ({ id }) =>
    new Set(await trx('media').where({ trip_id: id, state: 'uploaded' }).pluck('item_id'));
  const [ours, theirs] = [await listUploaded(trip), await listUploaded(other)];
  const fillsGap = (id) =>
    theirs.has(id) && !ours.has(id) && trip.items[id].addedBy === other.items[id]?.addedBy;
  return Object.keys(joined.items).filter((id) => !trip.items[id] || fillsGap(id));
}

const split = (context, tripId, user, { stop, newTripId, part }) =>
  reshape(context, [tripId], user, async (trx, move) => {
    requireAnother(tripId, newTripId);
    const trip = await loadTrip(trx, tripId);
    if (Object.values(trip.movedItems).includes(newTripId)) return;
    const { kept, added } = splitTrip(trip, stop, newTripId, part);

    // After a restore, another of the owner's devices may have brought the new trip back already.
    await createTripOnce(trx, { tripId: newTripId, status: 'draft' }, user.id);
    await lockOwnTrip(trx, newTripId, user);
    const newTrip = await loadTrip(trx, newTripId);
    const filled = joinTrips(newTrip, added);
    for (const row of await selectBuddies(trx, tripId)) {
      await trx('trip_members')
        .insert({ ...row, trip_id: newTripId })
        .onConflict()
        .ignore();
    }

    const movingIds = await listMovingIds(trx, newTrip, { ...added, id: tripId }, filled);
    await move(trx, tripId, newTripId, movingIds);
    await replaceTrip(trx, kept);
    await replaceTrip(trx, filled);
  });

/** Makes a private draft with the same buddies of one part of a trip. A repeat changes nothing. */
export const splitTripAt = inTripThread(import.meta.url, split, (db, _user, { newTripId }) =>
  countItems(db, newTripId),
);

/** Someone who is on only one of the trips would see the other's photos, or lose their own. */
async function requireSameBuddies(trx, tripIds) {
  const list = (tripId) =>
    selectBuddies(trx, tripId)
      .join('users', 'users.id', 'user_id')
      .select('user_id', 'handle', 'invite_state');
  const [ours, theirs] = [await list(tripIds[0]), await list(tripIds[1])];
  const [odd] = xorBy(ours, theirs, (row) => `${row.user_id} ${row.invite_state}`);
  if (!odd) return;
  throw new HttpError(
    409,
    'other_buddies',
    `@${odd.handle} is not on both trips, and would see the other one's photos. Have them join both, or take them off, and try again.`,
  );
}

async function join(context, tripId, user, otherTripId) {
  requireAnother(tripId, otherTripId);
  await requireOwner(context.db, tripId, user);
  if (await context.db('deleted_trips').where({ id: otherTripId, joined_to: tripId }).first())
    return;

  await reshape(context, [tripId, otherTripId], user, async (trx, move) => {
    await requireSameBuddies(trx, [tripId, otherTripId]);
    const [trip, other] = [await loadTrip(trx, tripId), await loadTrip(trx, otherTripId)];
    const joined = joinTrips(trip, other);
    await move(trx, otherTripId, tripId, await listMovingIds(trx, trip, other, joined));

    // A device sends its waiting edits on to the joined trip, which must know those that it has had.
    const ofOther = (table) => trx(table).where({ trip_id: otherTripId });
    const known = trx('applied_edits').where({ trip_id: tripId }).select('edit_id');
    await ofOther('applied_edits').whereNotIn('edit_id', known).update({ trip_id: tripId });
    await ofOther('magnets').update({ trip_id: tripId });

    // The other trip goes first, since only one can be live.
    await deleteTripIn(trx, otherTripId);
    await trx('deleted_trips')
      .where({ id: otherTripId })
      .orWhere({ joined_to: otherTripId })
      .update({ joined_to: tripId });
    await replaceTrip(trx, joined);
  });
}

/** Gives a trip all of another, which is then deleted. A repeat changes nothing. */
export const joinTripWith = inTripThread(import.meta.url, join, (db, _user, otherTripId) =>
  countItems(db, otherTripId),
);
