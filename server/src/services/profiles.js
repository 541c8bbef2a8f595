import { HttpError, notAvailable } from '../errors.js';
import { toMagnet, visibleMagnets } from './magnets.js';
import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { accessColumns } from './tripAccess.js';

const NEWEST_MAGNETS = 3;
const MOST_FOUND = 20;

export async function personWithHandle(db, handle) {
  const row = await db('users').where({ handle }).first(PERSON_COLUMNS);
  if (!row) throw notAvailable();
  return toPerson(row);
}

/** People whose handle begins with `start`, which may contain only a handle's characters. */
export async function findPeople(db, start) {
  const rows = await db('users')
    .whereRaw('substr(handle, 1, ?) = ?', [start.length, start])
    .where('handle', '>=', start)
    .orderBy('handle')
    .limit(MOST_FOUND)
    .select(PERSON_COLUMNS);
  return rows.map(toPerson);
}

async function visibleTrips(db, userId, viewer) {
  const rows = await db({ theirs: 'trip_members' })
    .join('trips', 'trips.id', 'theirs.trip_id')
    .where({ 'theirs.user_id': userId, 'theirs.invite_state': 'accepted' })
    .orderByRaw('start_date desc nulls first, trips.id')
    .select(...SUMMARY_COLUMNS, accessColumns(db, viewer));
  return rows.map(readSummary).filter(Boolean);
}

async function readFollows(db, userId, viewer) {
  const count = (where) => db('follows').where(where).count('*');
  const row = await db.first({
    followerCount: count({ followee_id: userId }),
    followingCount: count({ follower_id: userId }),
    isFollowed: count({ followee_id: userId, follower_id: viewer?.id ?? '' }),
  });
  return { ...row, isFollowed: row.isFollowed > 0 };
}

export async function readProfile(db, person, viewer) {
  const magnets = await visibleMagnets(db, person.id, viewer);
  return {
    person,
    ...(await readFollows(db, person.id, viewer)),
    trips: await visibleTrips(db, person.id, viewer),
    magnetCount: magnets.length,
    newestMagnets: magnets.slice(0, NEWEST_MAGNETS).map(toMagnet),
  };
}

export async function readFridge(db, person, viewer) {
  const rows = await visibleMagnets(db, person.id, viewer);
  return rows.map((row) => ({ ...toMagnet(row), trip: row.trip }));
}

export async function follow(db, followerId, followeeId) {
  if (followerId === followeeId)
    throw new HttpError(409, 'own_profile', 'You cannot follow yourself.');
  const row = { follower_id: followerId, followee_id: followeeId, created_at: Date.now() };
  await db('follows').insert(row).onConflict().ignore();
}

export const unfollow = (db, followerId, followeeId) =>
  db('follows').where({ follower_id: followerId, followee_id: followeeId }).delete();
