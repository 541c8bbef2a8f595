// A buddy's photos stay in a trip when they go, and remain theirs to take out.
import { notAvailable } from '../errors.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { eraseTraveller } from './tripRemoval.js';

function selectLeftBehind(db, userId) {
  const joined = db('trip_members').where({ user_id: userId, invite_state: 'accepted' });
  return db('media').where({ added_by: userId }).whereNotIn('trip_id', joined.select('trip_id'));
}

/**
 * The trips that a user is no longer on, and that have photos of theirs. They may not see the trip,
 * so its `title` is the one that it had when they went, or null if that was not noted.
 */
export async function listLeftTrips(db, userId) {
  const counts = selectLeftBehind(db, userId).groupBy('trip_id').select('trip_id');
  const title = db('former_members').where({ trip_id: db.ref('trips.id'), user_id: userId });
  const rows = await db
    .from(counts.count({ item_count: '*' }).as('counts'))
    .join('trips', 'trips.id', 'counts.trip_id')
    .join('users', 'users.id', 'trips.owner_id')
    .orderBy(['handle', 'trips.id'])
    .select(...PERSON_COLUMNS, 'counts.trip_id', 'item_count', { title: title.select('title') });
  return rows.map((row) => ({
    tripId: row.trip_id,
    title: row.title,
    owner: toPerson(row),
    itemCount: row.item_count,
  }));
}

/** Takes a former buddy's photos out of a trip for good, with their files. */
export async function takeOutPhotos(context, tripId, userId) {
  const some = selectLeftBehind(context.db, userId).where({ trip_id: tripId });
  if (!(await some.first('item_id'))) throw notAvailable();
  await eraseTraveller(context, tripId, userId);
}
