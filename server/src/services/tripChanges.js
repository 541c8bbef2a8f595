// The one way in which a stored trip changes.
import { randomUUID } from 'node:crypto';
import { buildRoute, withPlaces } from '#core/route';
import { summarize } from '#core/sharing';
import { changesBetween } from '#core/sync';
import { notAvailable } from '../errors.js';
import { awardMagnets } from './magnets.js';
import { removeDiscardedFolders } from './mediaFiles.js';
import { alignMedia } from './mediaRows.js';
import { viewFromOutside } from './outsiders.js';
import { loadGazetteer } from './places.js';
import { NO_CHANGES, withRecentChange } from './recentChanges.js';
import { loadTrip } from './tripStore.js';

/**
 * A trip as its row. A version is a random name and no count, so that a database restored from a
 * backup never takes a device's newer version for one of its own.
 */
export function toColumns(trip) {
  const route = buildRoute(trip);
  const now = Date.now();
  return {
    status: trip.status,
    visibility: trip.visibility,
    start_date: route.startDate,
    updated_at: now,
    undoable_since: trip.undoLog.length > 0 ? now : null,
    version: randomUUID(),
    summary: JSON.stringify(summarize(route)),
    outsider_summary: JSON.stringify(viewFromOutside(trip).summary),
    recent_changes: NO_CHANGES,
    document: JSON.stringify(trip),
  };
}

/** Holds the trip's row until the transaction ends, so that servers change it one at a time. */
async function lockTrip(trx, tripId) {
  const row = await trx('trips').where({ id: tripId }).forUpdate().first();
  if (!row) throw notAvailable();
  return row;
}

async function rewrite(trx, tripId, change, { describe }, { isQuiet, isErasure }) {
  const before = await lockTrip(trx, tripId);
  const stored = await loadTrip(trx, tripId);
  const trip = withPlaces(await change(stored, trx), describe);
  const changes = changesBetween(stored, trip);
  if (!changes && !isErasure) return { trip, changes, before, after: before };

  const hasLostItems = await alignMedia(trx, stored, trip);
  // Magnets are permanent, so a photo placed later earns one only when Undo cannot move it.
  if (stored.status === 'published' && trip.undoLog.length === 0) await awardMagnets(trx, trip);
  // Earlier changes are dropped too, since they still contain what was permanently removed.
  const earlier = hasLostItems ? NO_CHANGES : before.recent_changes;
  const after = {
    ...toColumns(trip),
    ...(isQuiet && { updated_at: before.updated_at }),
    ...(!isErasure && { recent_changes: withRecentChange(earlier, before.version, changes) }),
  };
  await trx('trips').where({ id: tripId }).update(after);
  return { trip, changes, before, after, hasLostItems };
}

/**
 * As `changeTrip`, but resolves to `{ trip, changes }` and the row `before` and `after`.
 * `prepare(trx)` runs first, `isQuiet` leaves the trip's place in lists alone, and `isErasure` keeps
 * no record of this change or earlier ones.
 */
export async function rewriteTrip(context, tripId, change, { prepare, ...options } = {}) {
  const gazetteer = await loadGazetteer();
  const result = await context.db.transaction(async (trx) => {
    await prepare?.(trx);
    return rewrite(trx, tripId, change, gazetteer, options);
  });
  if (result.hasLostItems) await removeDiscardedFolders(context);
  return result;
}

/**
 * Stores what `change(trip, trx)` makes of a trip, in one transaction, and resolves to it. Its stops
 * are named, and its summaries and media follow. `change` must not alter the trip that it is given.
 */
export const changeTrip = async (...args) => (await rewriteTrip(...args)).trip;
