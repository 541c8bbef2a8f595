import { accessTo } from '#core/sharing';
import { forbidden, notAvailable } from '../errors.js';

/**
 * `{ access, role, row }` for a user, or for a visitor where `user` is null, in one query. `role` is
 * null outside the trip. A trip that is hidden is refused just as one that is missing.
 */
export async function requireAccess(db, tripId, user) {
  const userId = user?.id ?? '';
  const membership = { trip_id: tripId, user_id: userId, invite_state: 'accepted' };
  const following = { follower_id: userId, followee_id: db.ref('trips.owner_id') };
  const row = await db('trips')
    .where({ id: tripId })
    .first('id', 'owner_id', 'status', 'visibility', 'version', {
      role: db('trip_members').where(membership).select('role'),
      follower_id: db('follows').where(following).select('follower_id'),
    });
  const relation = { isMember: Boolean(row?.role), isFollower: Boolean(row?.follower_id) };
  const access = row && accessTo(row, relation);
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
