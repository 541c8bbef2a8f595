import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { buildRoute } from '#core/route';
import { listMagnets } from '#core/sharing';
import { drawMagnetArt } from './landShapes.js';
import { readSummary, SUMMARY_COLUMNS } from './outsiders.js';
import { accessColumns } from './tripAccess.js';
import { loadTrip } from './tripStore.js';

const ROWS_AT_ONCE = 500;
const GATHER_MS = 1000;

export const toMagnet = (row) => ({
  id: row.id,
  type: row.type,
  placeKey: row.place_key,
  name: row.name,
  country: row.country,
  earnedAt: row.earned_at,
  ...drawMagnetArt({ type: row.type, countryCode: row.country_code, lat: row.lat, lon: row.lon }),
});

/**
 * Gives a trip's members the magnets that they lack, and resolves to `{ photoCount, added }` with
 * the new rows. The table's unique key is what keeps a place to one magnet when requests race.
 */
export async function awardMagnets(db, trip) {
  const ofTrip = (table, where) => db(table).where({ trip_id: trip.id, ...where });
  const { photoCount, places, earnerIds } = listMagnets(buildRoute(trip), {
    uploadedIds: await ofTrip('media', { state: 'uploaded' }).pluck('item_id'),
    memberIds: await ofTrip('trip_members', { invite_state: 'accepted' }).pluck('user_id'),
  });
  const earned = { trip_id: trip.id, earned_at: Date.now() };
  const rows = earnerIds.flatMap((userId) =>
    places.map(({ placeKey, countryCode, ...place }) => ({
      ...{ ...place, ...earned, id: randomUUID() },
      ...{ user_id: userId, place_key: placeKey, country_code: countryCode },
    })),
  );

  const added = [];
  // Rows are inserted in a fixed order, so that two awards cannot deadlock.
  for (const some of chunk(sortBy(rows, 'user_id', 'place_key'), ROWS_AT_ONCE)) {
    added.push(...(await db('magnets').insert(some).onConflict().ignore().returning('*')));
  }
  return { photoCount, added };
}

const gathering = new Set();

/** New photos in a published trip may earn magnets. Uploads close together share one check. */
export async function awardAfterUpload({ db }, { tripId }) {
  const published = (from) => from('trips').where({ id: tripId, status: 'published' });
  if (!(await published(db).first('id')) || gathering.has(tripId)) return;
  gathering.add(tripId);
  await setTimeout(GATHER_MS);
  gathering.delete(tripId);
  await db.transaction(async (trx) => {
    const row = await published(trx).forUpdate().first('id');
    if (row) await awardMagnets(trx, await loadTrip(trx, tripId));
  });
}

/**
 * The rows of a user's magnets that a viewer may see, newest first, each with its `trip` where the
 * viewer may see that. One whose trip is hidden or gone shows to its owner alone.
 */
export async function visibleMagnets(db, userId, viewer) {
  const rows = await db('magnets')
    .leftJoin('trips', 'trips.id', 'magnets.trip_id')
    .where('magnets.user_id', userId)
    .orderBy([{ column: 'earned_at', order: 'desc' }, 'type', 'name'])
    .select('magnets.*', ...SUMMARY_COLUMNS, accessColumns(db, viewer));
  const toLink = (summary) => summary && { id: summary.id, title: summary.title };
  return rows
    .map((row) => ({ ...row, trip: toLink(readSummary(row)) }))
    .filter((row) => row.trip || userId === viewer?.id);
}
