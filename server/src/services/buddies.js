import { applyEdit, findTitle, lastUndoable } from '#core/route';
import { HttpError, notAvailable } from '../errors.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { awardAgain } from './publishing.js';
import { changeTrip } from './tripChanges.js';
import { inTripThread } from './tripThreads.js';

const MAX_BUDDIES = 50;

const refusal = (code, message) => new HttpError(409, code, message);

/** A trip's owner and buddies. Only members learn who was invited and has not joined. */
export async function peopleOfTrip(db, tripId, access) {
  const rows = await db('trip_members')
    .join('users', 'users.id', 'trip_members.user_id')
    .where({ trip_id: tripId, ...(access !== 'member' && { invite_state: 'accepted' }) })
    .orderBy([{ column: 'role', order: 'desc' }, 'invited_at'])
    .select(...PERSON_COLUMNS, 'role', 'invite_state');
  return rows.map((row) => ({ ...toPerson(row), role: row.role, inviteState: row.invite_state }));
}

export async function invite(db, tripId, handle) {
  const user = await db('users').where({ handle }).first('id');
  if (!user) throw refusal('unknown_handle', `Nobody has the handle @${handle}.`);
  const members = await db('trip_members').where({ trip_id: tripId });
  const known = members.find((member) => member.user_id === user.id);
  if (known?.invite_state === 'accepted') {
    throw refusal('already_member', `@${handle} is already on this trip.`);
  }
  if (!known && members.length > MAX_BUDDIES) {
    throw refusal('too_many_buddies', `A trip can have up to ${MAX_BUDDIES} buddies.`);
  }
  const pending = { invite_state: 'pending', invited_at: Date.now() };
  await db('trip_members')
    .insert({ trip_id: tripId, user_id: user.id, role: 'buddy', ...pending })
    .onConflict(['trip_id', 'user_id'])
    .merge(pending)
    .where('trip_members.invite_state', 'declined');
}

/** Of a trip, an invitee sees only the title and who is asking. */
export async function listInvites(db, userId) {
  const rows = await db('trip_members')
    .join('trips', 'trips.id', 'trip_members.trip_id')
    .join('users', 'users.id', 'trips.owner_id')
    .where({ user_id: userId, invite_state: 'pending' })
    .orderBy('invited_at', 'desc')
    .limit(20)
    .select(...PERSON_COLUMNS, 'trip_id', 'outsider_summary');
  return rows.map((row) => ({
    tripId: row.trip_id,
    title: JSON.parse(row.outsider_summary).title,
    from: toPerson(row),
  }));
}

/** The same answer may be given twice, since the reply to the first can get lost. */
export async function answerInvite(context, tripId, userId, answer) {
  const changed = await context
    .db('trip_members')
    .where({ trip_id: tripId, user_id: userId, role: 'buddy' })
    .whereIn('invite_state', ['pending', answer])
    .update({ invite_state: answer });
  if (changed === 0) throw notAvailable();
  // A buddy who comes back may have photos in the trip still.
  if (answer === 'accepted') await awardAgain(context, tripId);
}

async function takeOff(context, tripId, userId) {
  const member = { trip_id: tripId, user_id: userId };
  let note;
  function leave(trip) {
    if (trip.ownerId === userId) {
      throw refusal('owner_stays', 'The owner cannot leave a trip, only delete it.');
    }
    note = { ...member, title: findTitle(trip) };
    return lastUndoable(trip, userId) ? applyEdit(trip, { type: 'closeUndo' }, userId) : trip;
  }
  async function whileLocked(trx) {
    // The note lets their devices tell this from a server that has lost the trip.
    if (await trx('trip_members').where(member).delete()) {
      await trx('former_members').insert(note).onConflict(['trip_id', 'user_id']).merge();
    }
  }
  await changeTrip(context, tripId, leave, { isQuiet: true, whileLocked });
}

/**
 * Takes the trip's lock, so that no edit of the buddy's lands after they have gone. What they
 * removed goes for good, since nobody is left to undo it.
 */
export const removeBuddy = inTripThread(import.meta.url, takeOff);
