// A trip's pages, and its recent changes, which bring devices up to date. A change's `position` is
// the length of all those before it.
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import { LRUCache } from 'lru-cache';
import { NewerFormat, upgradeTrip } from '#core/route';
import { MINUTE_MS } from '#core/time';
import { notAvailable, serverOutdated } from '../errors.js';
import { cutIntoPages, joinPages } from './tripPages.js';

/** A device that is further behind than this is sent the whole trip. */
const RECENT_LENGTH = 64_000;
const PAGES_AT_ONCE = 100;

// An open trip takes about 2 kB of memory an item, with its route.
const OPEN_TRIPS = {
  maxSize: 100_000,
  sizeCalculation: ({ row }) => JSON.parse(row.summary).itemCount + 50,
  ttl: 10 * MINUTE_MS,
  // Otherwise a trip that is never asked for again keeps its memory.
  ttlAutopurge: true,
};
const caches = new WeakMap();

/** The trips that this thread has lately had open. */
function findOpenTrips({ client: { config } }) {
  if (!caches.has(config)) caches.set(config, new LRUCache(OPEN_TRIPS));
  return caches.get(config);
}

/** What brings a device from the version `known` to that of `row`, or null if it is too far behind. */
export async function findRecentChanges(db, row, known) {
  if (!known) return null;
  if (known === row.version) return [];
  const kept = () =>
    db('trip_changes').where({ trip_id: row.id }).where('position', '<', row.changes_end);
  const start = kept().where({ from_version: known }).select('position');
  const texts = await kept().where('position', '>=', start).orderBy('position').pluck('changes');
  return texts.length > 0 ? texts.map((text) => JSON.parse(text)) : null;
}

function upgrade(trip) {
  try {
    return upgradeTrip(trip);
  } catch (error) {
    throw error instanceof NewerFormat ? serverOutdated() : error;
  }
}

/** A trip's pages, each with the `version` that wrote it. Those that are `known` are not read again. */
async function readPages(db, tripId, known) {
  const select = (...columns) => db('trip_pages').where({ trip_id: tripId }).select(columns);
  const listed = await select('position', 'version').orderBy('position');
  const pages = keyBy(known, 'position');
  const unknown = listed.filter(({ position, version }) => pages[position]?.version !== version);
  const query = select('position', 'version', 'document');
  for (const { document, ...page } of await query.whereIn('position', map(unknown, 'position'))) {
    pages[page.position] = { ...page, ...JSON.parse(document) };
  }
  return listed.map(({ position }) => pages[position]);
}

/** `{ row, trip, stored }` as they stand, with the trip in today's format. None must be altered. */
export async function openTrip(db, tripId) {
  const readRow = () => db('trips').where({ id: tripId }).first();
  const row = await readRow();
  if (!row) throw notAvailable();
  const earlier = findOpenTrips(db).get(tripId);
  if (earlier?.row.version === row.version) return { ...earlier, row };

  const pages = await readPages(db, tripId, earlier?.stored.pages);
  if ((await readRow())?.version !== row.version) return openTrip(db, tripId);
  const stored = { pages, trip: joinPages(pages, earlier?.stored) };
  const open = { row, stored, trip: upgrade(stored.trip) };
  findOpenTrips(db).set(tripId, open);
  return open;
}

export const loadTrip = async (db, tripId) => (await openTrip(db, tripId)).trip;

/** The `pages` of a trip's `version`, and `write(trx)` for those that differ from the `stored` ones. */
export function preparePages(trip, version, stored) {
  const pages = cutIntoPages(trip, stored);
  const written = difference(pages, stored?.pages);
  const rows = written.map(({ position, ...page }) => ({
    ...{ trip_id: trip.id, position, version },
    document: JSON.stringify(page),
  }));
  for (const page of written) page.version = version;
  const replaced = map(difference(stored?.pages, pages), 'position');
  async function write(trx) {
    await trx('trip_pages').where({ trip_id: trip.id }).whereIn('position', replaced).delete();
    for (const some of chunk(rows, PAGES_AT_ONCE)) await trx('trip_pages').insert(some);
  }
  return { pages, write };
}

/**
 * Returns `write(trx)`, which stores the version after the open trip `before` and resolves to its
 * row. Without `changes` devices fetch the whole trip, and with `isFresh` no earlier change is kept.
 */
export function prepareVersion(before, { trip, columns, changes, isFresh }) {
  const { id, version: fromVersion, changes_end: position } = before.row;
  const text = changes ? JSON.stringify(changes) : '';
  const updates = { ...columns, changes_end: position + text.length };
  const keptFrom = Math.max(
    isFresh || !changes ? position : 0,
    updates.changes_end - RECENT_LENGTH,
  );
  const { pages, write: writePages } = preparePages(trip, columns.version, before.stored);

  return async (trx) => {
    await writePages(trx);
    await trx('trip_changes').where({ trip_id: id }).where('position', '<', keptFrom).delete();
    if (changes && position >= keptFrom) {
      const change = { trip_id: id, position, from_version: fromVersion, changes: text };
      await trx('trip_changes').insert(change);
    }
    await trx('trips').where({ id }).update(updates);
    const row = { ...before.row, ...updates };
    findOpenTrips(trx).set(id, { row, trip, stored: { trip, pages } });
    return row;
  };
}
