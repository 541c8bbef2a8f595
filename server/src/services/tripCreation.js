import { createTrip } from '#core/route';
import { notAvailable } from '../errors.js';
import { findEdition, toSummaryColumns, toVersionColumns } from './tripColumns.js';
import { preparePages } from './tripStore.js';

async function insertTrip(trx, trip) {
  const columns = { ...toSummaryColumns(trip, await findEdition()), ...toVersionColumns(trip) };
  const row = { id: trip.id, owner_id: trip.ownerId, changes_end: 0, ...columns };
  const inserted = await trx('trips').insert(row).onConflict().ignore().returning('id');
  if (inserted.length === 0) return false;
  await preparePages(trip, row.version).write(trx);
  return true;
}

/**
 * Stores a new trip, and resolves to the status that it got, or to null if it was there before.
 * The database admits one live trip to an owner; a second becomes a draft, and keeps its photos.
 */
export async function createTripOnce(trx, { tripId: id, status: wanted }, ownerId) {
  for (const status of new Set([wanted, 'draft'])) {
    if (!(await insertTrip(trx, createTrip({ id, ownerId, status })))) continue;
    // Asked after the insert, which has waited for any deletion that was under way.
    if (await trx('deleted_trips').where({ id }).first()) throw notAvailable();
    const owner = { user_id: ownerId, role: 'owner', invite_state: 'accepted' };
    await trx('trip_members').insert({ trip_id: id, ...owner });
    return status;
  }
  return null;
}
