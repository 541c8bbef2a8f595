import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import differenceBy from 'lodash/differenceBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { buildRoute } from '#core/route';
import { listMagnets } from '#core/sharing';
import { DAY_MS } from '#core/time';
import { loadTrip } from './tripStore.js';

const ROWS_AT_ONCE = 500;
const GATHER_MS = 1000;
const MAGNET_KEY = ['user_id', 'place_key'];
const POSITION = ['lat', 'lon'];

const identifyBy = (columns) => (row) => columns.map((column) => row[column]).join();

/** The rows of the magnets that a trip earns as it stands, whether or not its members have them. */
async function listEarned(trx, trip) {
  const ofTrip = (table, where) => trx(table).where({ trip_id: trip.id, ...where });
  const { photoCount, places, earnerIds } = listMagnets(buildRoute(trip), {
    uploadedIds: await ofTrip('media', { state: 'uploaded' }).pluck('item_id'),
    memberIds: await ofTrip('trip_members', { invite_state: 'accepted' }).pluck('user_id'),
  });
  const earned = { trip_id: trip.id, earned_at: Date.now() };
  const rows = earnerIds.flatMap((userId) =>
    places.map(({ placeKey, countryCode, ...place }) => ({
      ...{ ...place, ...earned },
      ...{ user_id: userId, place_key: placeKey, country_code: countryCode },
    })),
  );
  // Rows are written in a fixed order, so that two awards cannot deadlock.
  return { photoCount, rows: sortBy(rows, MAGNET_KEY) };
}

/**
 * Notes which magnets the trip stands behind, since that is what shows them to others. One that is
 * not kept yet goes with the last trip that earns it.
 */
async function linkMagnets(trx, tripId, rows) {
  const links = (where) => trx('magnet_trips').where(where);
  const known = await links({ trip_id: tripId }).orderBy(MAGNET_KEY);
  for (const link of differenceBy(known, rows, identifyBy(MAGNET_KEY))) {
    const magnet = pick(link, MAGNET_KEY);
    await links({ ...magnet, trip_id: tripId }).delete();
    const unkept = trx('magnets').where(magnet).where('kept_from', '>', Date.now());
    await unkept.whereNotExists(links(magnet)).delete();
  }
  const changed = differenceBy(rows, known, identifyBy([...MAGNET_KEY, ...POSITION]));
  for (const some of chunk(changed, ROWS_AT_ONCE)) {
    await trx('magnet_trips')
      .insert(some.map((row) => pick(row, MAGNET_KEY, POSITION, 'trip_id', 'earned_at')))
      .onConflict([...MAGNET_KEY, 'trip_id'])
      .merge(POSITION);
  }
}

/** Resolves to the rows that are new. The table's unique key keeps a place to one magnet in a race. */
async function giveMagnets(trx, rows, keptFrom) {
  const added = [];
  for (const some of chunk(rows, ROWS_AT_ONCE)) {
    const magnets = some.map((row) => ({ ...row, id: randomUUID(), kept_from: keptFrom }));
    added.push(...(await trx('magnets').insert(magnets).onConflict().ignore().returning('*')));
  }
  return added;
}

/** Gives a trip's members the magnets that they lack, for good. Resolves to `{ photoCount, added }`. */
export async function awardAtPublish(trx, trip) {
  const { photoCount, rows } = await listEarned(trx, trip);
  await linkMagnets(trx, trip.id, rows);
  return { photoCount, added: await giveMagnets(trx, rows, 0) };
}

/**
 * A change to a published trip earns once Undo cannot take it back. Nobody is asked first, so a stray
 * photo that is taken out within a day takes its magnets along.
 */
export async function awardAfterChange(trx, trip) {
  const { rows } = await listEarned(trx, trip);
  await linkMagnets(trx, trip.id, rows);
  if (trip.undoLog.length === 0) await giveMagnets(trx, rows, Date.now() + DAY_MS);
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
    if (row) await awardAfterChange(trx, await loadTrip(trx, tripId));
  });
}
