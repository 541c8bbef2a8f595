import { accessTo } from '#core/sharing';
import { forbidden, notAvailable } from '../errors.js';

const VERSION_COLUMNS = ['version', 'updated_at', 'edition', 'changes_end'];

/** What `toAccess` needs, to be selected by any query that has `trips` among its tables. */
export function accessColumns(db, user) {
  const userId = user?.id ?? '';
  const membership = { trip_id: db.ref('trips.id'), user_id: userId, invite_state: 'accepted' };
  const following = {
    follower_id: userId,
    followee_id: db.ref('trips.owner_id'),
    state: 'following',
  };
  return {
    status: 'trips.status',
    visibility: 'trips.visibility',
    role: db('trip_members').where(membership).select('role'),
    follower_id: db('follows').where(following).select('follower_id'),
  };
}

export const toAccess = (row) =>
  accessTo(row, { isMember: Boolean(row.role), isFollower: Boolean(row.follower_id) });

/**
 * `{ access, role, row }` for a user, or for a visitor where `user` is null, in one query. `role` is
 * null outside the trip. A trip that is hidden is refused just as one that is missing.
 */
export async function requireAccess(db, tripId, user) {
  const row = await db('trips')
    .where({ id: tripId })
    .first('id', 'owner_id', ...VERSION_COLUMNS, accessColumns(db, user));
  const access = row && toAccess(row);
  if (!access) throw notAvailable();
  return { access, role: row.role, row };
}

export async function requireMember(db, tripId, user) {
  const found = await requireAccess(db, tripId, user);
  if (found.access !== 'member') throw notAvailable();
  return found;
}

export async function requireOwner(db, tripId, user) {
  const found = await requireMember(db, tripId, user);
  if (found.role !== 'owner') throw forbidden('Only the owner of the trip can do that.');
  return found;
}
