import { cleanHandle } from '#core/accounts';
import { foldName } from '#core/sharing';
import { notAvailable } from '../errors.js';
import { describeFollows } from './follows.js';
import { toMagnet, visibleMagnets } from './fridges.js';
import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { accessColumns } from './tripAccess.js';
import { refreshTrips } from './tripRefresh.js';

const NEWEST_MAGNETS = 3;
const MOST_FOUND = 20;

export async function personWithHandle(db, handle) {
  const row = await db('users').where({ handle }).first(PERSON_COLUMNS);
  if (!row) throw notAvailable();
  return toPerson(row);
}

const escapeLike = (text) => text.replace(/[!%_]/g, '!$&');

/** People whose handle begins with what was typed, and then those with a name that does. */
export async function findPeople(db, typed) {
  const start = escapeLike(foldName(cleanHandle(typed)));
  if (!start) return [];
  const byHandle = db.raw(`handle like ? escape '!'`, [`${start}%`]);
  const byName = db.raw(`' ' || folded_name like ? escape '!'`, [`% ${start}%`]);
  const rows = await db('users')
    .where(byHandle)
    .orWhere(byName)
    .orderByRaw('? desc, handle', [byHandle])
    .limit(MOST_FOUND)
    .select(PERSON_COLUMNS);
  return rows.map(toPerson);
}

const selectJoined = (db, userId) =>
  db({ theirs: 'trip_members' })
    .join('trips', 'trips.id', 'theirs.trip_id')
    .where({ 'theirs.user_id': userId, 'theirs.invite_state': 'accepted' });

/** A published trip that has lost its last stop is left out. */
async function visibleTrips(db, userId, viewer) {
  const rows = await selectJoined(db, userId)
    .orderByRaw('start_date desc nulls first, trips.id')
    .select(...SUMMARY_COLUMNS, accessColumns(db, viewer));
  return rows
    .map(readSummary)
    .filter((trip) => trip && (trip.stopCount > 0 || trip.status !== 'published'));
}

/** What an earlier release worked out for others may tell more than today's rules allow. */
const refreshJoined = (context, person) =>
  refreshTrips(context, selectJoined(context.db, person.id));

export async function readProfile(context, person, viewer) {
  const { db } = context;
  await refreshJoined(context, person);
  const magnets = await visibleMagnets(db, person.id, viewer);
  return {
    person,
    ...(await describeFollows(db, person.id, viewer)),
    trips: await visibleTrips(db, person.id, viewer),
    magnetCount: magnets.length,
    newestMagnets: magnets.slice(0, NEWEST_MAGNETS).map(toMagnet),
  };
}

export async function readFridge(context, person, viewer) {
  await refreshJoined(context, person);
  const rows = await visibleMagnets(context.db, person.id, viewer);
  return rows.map((row) => ({ ...toMagnet(row), trip: row.trip }));
}
