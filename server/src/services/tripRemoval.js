import omitBy from 'lodash/omitBy.js';
import union from 'lodash/union.js';
import { applyEdit } from '#core/route';
import { ifNotAvailable } from '../errors.js';
import { discardFolders, mediaFolder, removeDiscardedFolders } from './mediaFiles.js';
import { changeTrip } from './tripChanges.js';
import { hashOwnership } from './tripStanding.js';
import { inTripThread } from './tripThreads.js';

/** Deletes a trip. Its id is remembered, so that no late edit creates it again. */
export async function deleteTripIn(trx, tripId) {
  const row = await trx('trips').where({ id: tripId }).first('owner_id');
  await trx('trips').where({ id: tripId }).delete();
  const deleted = { id: tripId, owner_digest: hashOwnership(tripId, row?.owner_id) };
  await trx('deleted_trips').insert(deleted).onConflict().ignore();
  await discardFolders(trx, [mediaFolder(tripId)]);
}

/** Deletes a trip with its files. */
export async function deleteTrip(context, tripId) {
  await context.db.transaction((trx) => deleteTripIn(trx, tripId));
  await removeDiscardedFolders(context);
}

/** The trip without a traveller's photos, and without a way to bring them back. */
function withoutTraveller(trip, userId) {
  const itemIds = Object.keys(trip.items).filter((id) => trip.items[id].addedBy === userId);
  return {
    ...applyEdit(trip, { type: 'removeItems', itemIds }, trip.ownerId),
    clockShifts: omitBy(trip.clockShifts, (_, camera) => camera.startsWith(userId)),
    // Other members keep their Undo, unless it could restore the deleted user's data.
    undoLog:
      itemIds.length > 0 || JSON.stringify(trip.undoLog).includes(userId) ? [] : trip.undoLog,
  };
}

async function erase(context, tripId, userId) {
  await changeTrip(context, tripId, (trip) => withoutTraveller(trip, userId), {
    isErasure: true,
    // From here on, another of the user's devices can add nothing.
    whileLocked: (trx) =>
      trx('trip_members')
        .where({ trip_id: tripId, user_id: userId, invite_state: 'accepted' })
        .delete(),
  });
}

/** Takes a traveller and their photos out of a trip for good. */
export const eraseTraveller = inTripThread(import.meta.url, erase);

/** Before an account goes: deletes its trips, and takes all of its own out of everyone else's. */
export async function removeTravellerFromTrips(context, userId) {
  const { db } = context;
  for (const tripId of await db('trips').where({ owner_id: userId }).pluck('id')) {
    await deleteTrip(context, tripId);
  }
  const joined = await db('trip_members')
    .where({ user_id: userId, invite_state: 'accepted' })
    .pluck('trip_id');
  const pictured = await db('media').where({ added_by: userId }).distinct().pluck('trip_id');
  for (const tripId of union(joined, pictured)) {
    await eraseTraveller(context, tripId, userId).catch(ifNotAvailable());
  }
}
