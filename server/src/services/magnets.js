import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { buildRoute } from '#core/route';
import { listMagnets } from '#core/sharing';
import { DAY_MS } from '#core/time';
import { countUploaded } from './mediaRows.js';

const ROWS_AT_ONCE = 500;
const MAGNET_KEY = ['user_id', 'place_key'];
const POSITION = ['lat', 'lon'];

const identifyBy = (columns) => (row) => columns.map((column) => row[column]).join();

/** What bears on a trip's magnets, and can change while the trip does not. */
const readBasis = async (db, tripId) => ({
  uploadedCount: await countUploaded(db, tripId),
  memberIds: await db('trip_members')
    .where({ trip_id: tripId, invite_state: 'accepted' })
    .orderBy('user_id')
    .pluck('user_id'),
});

/** Works out the `rows` of the magnets that a trip earns, whether or not its members have them. */
export async function prepareAward(db, trip) {
  const basis = await readBasis(db, trip.id);
  const { photoCount, places, earnerIds } = listMagnets(buildRoute(trip), {
    uploadedIds: await db('media').where({ trip_id: trip.id, state: 'uploaded' }).pluck('item_id'),
    memberIds: basis.memberIds,
  });
  const earned = { trip_id: trip.id, earned_at: Date.now() };
  const rows = earnerIds.flatMap((userId) =>
    places.map(({ placeKey, countryCode, ...place }) => ({
      ...{ ...place, ...earned },
      ...{ user_id: userId, place_key: placeKey, country_code: countryCode },
    })),
  );
  // Rows are written in a fixed order, so that two awards cannot deadlock.
  return { trip, basis, photoCount, rows: sortBy(rows, MAGNET_KEY) };
}

const bringUpToDate = async (trx, award) =>
  isEqual(await readBasis(trx, award.trip.id), award.basis) ? award : prepareAward(trx, award.trip);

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
export async function awardAtPublish(trx, award) {
  const { trip, photoCount, rows } = await bringUpToDate(trx, award);
  await linkMagnets(trx, trip.id, rows);
  return { photoCount, added: await giveMagnets(trx, rows, 0) };
}

/**
 * A change to a published trip earns once Undo cannot take it back. Nobody is asked first, so a stray
 * photo that is taken out within a day takes its magnets along.
 */
export async function awardAfterChange(trx, award) {
  const { trip, rows } = await bringUpToDate(trx, award);
  await linkMagnets(trx, trip.id, rows);
  if (trip.undoLog.length === 0) await giveMagnets(trx, rows, Date.now() + DAY_MS);
}
