import omitBy from 'lodash/omitBy.js';
import { applyEdit } from '#core/route';
import { discardFolders, folderOf, removeDiscardedFolders } from './mediaFiles.js';
import { changeTrip } from './tripChanges.js';

/** Deletes a trip with its files. Its id is remembered, so that no late edit creates it again. */
export async function deleteTrip(context, tripId) {
  await context.db.transaction(async (trx) => {
    await trx('trips').where({ id: tripId }).delete();
    await trx('deleted_trips').insert({ id: tripId }).onConflict().ignore();
    await discardFolders(trx, [folderOf(tripId)]);
  });
  await removeDiscardedFolders(context);
}

function withoutTraveller(trip, userId) {
  const itemIds = Object.keys(trip.items).filter((id) => trip.items[id].addedBy === userId);
  return {
    ...applyEdit(trip, { type: 'removeItems', itemIds }, trip.ownerId),
    clockShifts: omitBy(trip.clockShifts, (_, camera) => camera.startsWith(userId)),
    undoLog: [],
  };
}

/** Before an account goes: deletes its trips, and takes its photos out of everyone else's. */
export async function removeTravellerFromTrips(context, userId) {
  const { db } = context;
  for (const tripId of await db('trips').where({ owner_id: userId }).pluck('id')) {
    await deleteTrip(context, tripId);
  }
  // From here on, another of the user's devices can add nothing.
  await db('trip_members').where({ user_id: userId }).delete();
  for (const tripId of await db('media').where({ added_by: userId }).distinct().pluck('trip_id')) {
    await changeTrip(context, tripId, (trip) => withoutTraveller(trip, userId));
  }
}
