import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { accessColumns } from './tripAccess.js';
import { refreshTrips } from './tripRefresh.js';

const PAGE_SIZE = 24;

function selectPage(db, after) {
  const query = db('trips')
    .where({ visibility: 'public' })
    .whereNot({ status: 'draft' })
    .whereNotNull('published_at')
    .orderByRaw('published_at desc, trips.id desc')
    .limit(PAGE_SIZE + 1);
  return after ? query.whereRaw('(published_at, trips.id) < (?, ?)', after) : query;
}

/**
 * A page of public trips, published or live, newest first. `after` is `[publishedAt, id]` of the last
 * trip of the page before, so that a deep page costs the same as the first, and none repeats a trip.
 * A trip without a stop is passed over.
 */
export async function publicTrips(context, after) {
  const { db } = context;
  await refreshTrips(context, db('trips').whereIn('id', selectPage(db, after).select('id')));
  const rows = await selectPage(db, after)
    .join('users', 'users.id', 'trips.owner_id')
    .select(...PERSON_COLUMNS, ...SUMMARY_COLUMNS, 'published_at', {
      trip_id: 'trips.id',
      ...accessColumns(db, null),
    });
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    trips: rows
      .slice(0, PAGE_SIZE)
      .map((row) => ({ ...readSummary(row), owner: toPerson(row) }))
      .filter((trip) => trip.stopCount > 0),
    next: last ? `${last.published_at}_${last.trip_id}` : null,
  };
}
