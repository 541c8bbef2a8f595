import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { PERSON_COLUMNS, toPerson } from './people.js';
import { accessColumns } from './tripAccess.js';

const PAGE_SIZE = 24;

/**
 * A page of public, published trips, newest first. `after` is `[publishedAt, id]` of the last trip
 * of the page before, so that a deep page costs the same as the first, and none repeats a trip.
 * A trip that has lost its last stop is passed over.
 */
export async function publicTrips(db, after) {
  const query = db('trips')
    .join('users', 'users.id', 'trips.owner_id')
    .where({ status: 'published', visibility: 'public' })
    .orderByRaw('published_at desc, trips.id desc')
    .limit(PAGE_SIZE + 1)
    .select(...PERSON_COLUMNS, ...SUMMARY_COLUMNS, 'published_at', {
      trip_id: 'trips.id',
      ...accessColumns(db, null),
    });
  const rows = await (after ? query.whereRaw('(published_at, trips.id) < (?, ?)', after) : query);
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    trips: rows
      .slice(0, PAGE_SIZE)
      .map((row) => ({ ...readSummary(row), owner: toPerson(row) }))
      .filter((trip) => trip.stopCount > 0),
    next: last ? `${last.published_at}_${last.trip_id}` : null,
  };
}
