// A trip is stored as a snapshot and the changes since, so that a small edit is a small write. The
// changes also bring devices up to date. A change's `position` is the length of all those before it.
import { LRUCache } from 'lru-cache';
import { NewerFormat, upgradeTrip } from '#core/route';
import { withAllChanges } from '#core/sync';
import { MINUTE_MS } from '#core/time';
import { serverOutdated } from '../errors.js';

/** A device that is further behind than this is sent the whole trip. */
const RECENT_LENGTH = 64_000;

// An open trip takes about 2 kB of memory an item, with its route.
const OPEN_TRIPS = {
  maxSize: 100_000,
  sizeCalculation: ({ itemCount }) => itemCount + 50,
  ttl: 10 * MINUTE_MS,
};
const caches = new WeakMap();

/** The trips that this server has lately had open. Each is used only at its own version. */
function findOpenTrips({ client: { config } }) {
  if (!caches.has(config)) caches.set(config, new LRUCache(OPEN_TRIPS));
  return caches.get(config);
}

function keepOpen(db, row, trip) {
  const { itemCount } = JSON.parse(row.summary);
  findOpenTrips(db).set(row.id, { version: row.version, trip, itemCount });
}

/** The changes from version `from` to that of `row`, or null where they are not all kept. */
async function findChanges(db, row, from, maxLength = row.changes_end) {
  if (from === row.version) return [];
  const kept = () =>
    db('trip_changes')
      .where({ trip_id: row.id })
      .whereBetween('position', [row.changes_end - maxLength, row.changes_end - 1]);
  const start = kept().where({ from_version: from }).select('position');
  const texts = await kept().where('position', '>=', start).orderBy('position').pluck('changes');
  return texts.length > 0 ? texts.map((text) => JSON.parse(text)) : null;
}

/** What brings a device from the version `known` to that of `row`, or null if it is too far behind. */
export const findRecentChanges = async (db, row, known) =>
  known ? findChanges(db, row, known, RECENT_LENGTH) : null;

function upgrade(trip) {
  try {
    return upgradeTrip(trip);
  } catch (error) {
    throw error instanceof NewerFormat ? serverOutdated() : error;
  }
}

/** The lock keeps another server from taking a new snapshot between the queries. */
async function readSnapshot(trx, tripId) {
  const row = await trx('trips').where({ id: tripId }).forShare().first();
  if (!row) return null;
  const { version, document } = await trx('trip_snapshots').where({ trip_id: tripId }).first();
  const changes = await findChanges(trx, row, version);
  return { row, trip: withAllChanges(JSON.parse(document), changes) };
}

async function catchUp(db, row, open) {
  const changes = await findChanges(db, row, open.version);
  return changes && { row, trip: withAllChanges(open.trip, changes) };
}

/** `{ row, trip }` as they stand, or null if there is no such trip. Neither must be altered. */
export async function openTrip(db, tripId) {
  const row = await db('trips').where({ id: tripId }).first();
  if (!row) return null;
  const open = findOpenTrips(db).get(tripId);
  if (open?.version === row.version) return { row, trip: open.trip };

  const found =
    (open && (await catchUp(db, row, open))) ??
    (await db.transaction((trx) => readSnapshot(trx, tripId)));
  if (!found) return null;
  const trip = upgrade(found.trip);
  keepOpen(db, found.row, trip);
  return { row: found.row, trip };
}

/** A trip as it stands, in today's format, or null if there is none. It must not be altered. */
export const loadTrip = async (db, tripId) => (await openTrip(db, tripId))?.trip ?? null;

/** Writes the whole trip and drops its changes. Resolves to the position at which to do so again. */
export async function storeSnapshot(trx, row, trip) {
  const snapshot = { trip_id: row.id, version: row.version, document: JSON.stringify(trip) };
  await trx('trip_snapshots').insert(snapshot).onConflict('trip_id').merge();
  await trx('trip_changes').where({ trip_id: row.id }).delete();
  return row.changes_end + Math.max(RECENT_LENGTH, Math.round(snapshot.document.length / 2));
}

/**
 * Stores a locked trip's next version with its new `columns`, and resolves to the row. With
 * `isFresh`, nothing of earlier versions is kept. Without `changes`, devices fetch the whole trip.
 */
export async function storeVersion(trx, before, { trip, columns, changes, isFresh }) {
  const text = changes ? JSON.stringify(changes) : '';
  const position = before.changes_end;
  const updates = { ...columns, changes_end: position + text.length };
  const isSnapshot = isFresh || !changes || updates.changes_end > before.snapshot_due;
  if (isSnapshot) updates.snapshot_due = await storeSnapshot(trx, { ...before, ...updates }, trip);
  if (changes && (!isSnapshot || text.length <= RECENT_LENGTH)) {
    const change = { trip_id: before.id, position, from_version: before.version, changes: text };
    await trx('trip_changes').insert(change);
  }
  await trx('trips').where({ id: before.id }).update(updates);
  const after = { ...before, ...updates };
  keepOpen(trx, after, trip);
  return after;
}
