// After a backup is restored, devices know more than the server. They learn here what it lacks, and
// send that again as ordinary edits, which are checked like any others.
import difference from 'lodash/difference.js';
import { HttpError } from '../errors.js';
import { hashText } from './digest.js';

/** Kept with a deleted trip's id. It tells whose trip it was only to those who know already. */
export const hashOwnership = (tripId, ownerId) => hashText(`${tripId} ${ownerId}`);

const findJoinedTrip = (db, tripId, user) =>
  db('trips')
    .join('trip_members', 'trip_members.trip_id', 'trips.id')
    .where({ id: tripId, user_id: user.id, invite_state: 'accepted' });

/**
 * Refuses a member who has seen more of the trip than is stored: `lastEditId` is their last edit
 * that was answered, and `updatedAt` came with their copy.
 */
export async function refuseIfBehind(db, tripId, user, { lastEditId, updatedAt }) {
  if (!user || !updatedAt) return;
  const applied = db('applied_edits').where({ trip_id: tripId, edit_id: lastEditId ?? '' });
  const row = await findJoinedTrip(db, tripId, user).first('updated_at', {
    edit_id: applied.select('edit_id'),
  });
  if (row && (row.updated_at < updatedAt || (lastEditId && !row.edit_id))) {
    throw new HttpError(409, 'server_behind', 'The server has an older copy of this trip.');
  }
}

async function isGone(db, tripId, user, ownerId) {
  const deleted = await db('deleted_trips').where({ id: tripId }).first('owner_digest');
  // Release 0.1.0 noted no owner.
  if (deleted) return [null, hashOwnership(tripId, ownerId)].includes(deleted.owner_digest);
  const left = await db('former_members')
    .join('trips', 'trips.id', 'former_members.trip_id')
    .where({ trip_id: tripId, user_id: user.id, owner_id: ownerId })
    .first('trip_id');
  return Boolean(left);
}

/**
 * Where a user stands with the trip of which they hold a copy: 'member', 'gone' if it was deleted or
 * they were taken off it, and else 'unknown'. A trip of that id with another owner than the copy's
 * is another trip. A member also learns which of `editIds` the server lacks. A trip that
 * is gone into another of the user's names that one as `joinedTo`.
 */
export async function findStanding(db, tripId, user, { ownerId, editIds }) {
  if (await findJoinedTrip(db, tripId, user).where({ owner_id: ownerId }).first('id')) {
    const applied = await db('applied_edits').where({ trip_id: tripId }).pluck('edit_id');
    return { standing: 'member', missingEditIds: difference(editIds, applied) };
  }
  const [joinedTo] = await db('deleted_trips').where({ id: tripId }).pluck('joined_to');
  if (joinedTo && (await findJoinedTrip(db, joinedTo, user).first('id'))) {
    return { standing: 'gone', joinedTo };
  }
  return { standing: (await isGone(db, tripId, user, ownerId)) ? 'gone' : 'unknown' };
}
