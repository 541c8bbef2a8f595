// The one way in which a stored trip changes.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { dropStalePaths } from '#core/paths';
import { buildRoute, layOutTrip, withPlaces } from '#core/route';
import { changesBetween } from '#core/sync';
import { notAvailable } from '../errors.js';
import { awardAfterChange } from './magnets.js';
import { removeDiscardedFolders } from './mediaFiles.js';
import { alignMedia } from './mediaRows.js';
import { loadGazetteer } from './places.js';
import {
  findEdition,
  findPublishedAt,
  patchSummaryColumns,
  toSummaryColumns,
  toVersionColumns,
} from './tripColumns.js';
import { openTrip, storeVersion } from './tripStore.js';

/** Names the stops and sums the trip up, in stages, since each is a pass over all of its items. */
async function derive(edited, edition) {
  await letOthersIn();
  const named = withPlaces(edited, (await loadGazetteer()).describe);
  await letOthersIn();
  const trip = dropStalePaths(named);
  buildRoute(trip);
  await letOthersIn();
  const columns = toSummaryColumns(trip, edition);
  await letOthersIn();
  return { trip, columns };
}

/**
 * Works out all that `change(trip, db)` leads to, and stores nothing. Outside a transaction it holds
 * up nobody, and `commitDraft` takes the result if the trip is still at that version.
 */
export async function draftChange(db, tripId, change) {
  const edition = await findEdition();
  const open = await openTrip(db, tripId);
  if (!open) throw notAvailable();
  const before = { ...open, layout: layOutTrip(open.trip) };
  const edited = await change(before.trip, db);

  const isStale = before.row.edition !== edition;
  const patch = !isStale && patchSummaryColumns(before, edited);
  const { trip, columns } = patch
    ? { trip: edited, columns: patch }
    : await derive(isStale ? { ...edited, places: {} } : edited, edition);
  const changes = changesBetween(before.trip, trip) ?? (isStale ? {} : null);
  return { before, trip, columns, changes, isStale, isSmall: Boolean(patch) };
}

/** Holds the trip's row until the transaction ends, so that servers change it one at a time. */
export async function lockTrip(trx, tripId) {
  const row = await trx('trips').where({ id: tripId }).forUpdate().first('version');
  if (!row) throw notAvailable();
  return row.version;
}

/**
 * Stores the draft of a locked trip, and resolves to its `row` and whether it `hasLostItems`, whose
 * folders `removeDiscardedFolders` removes after the transaction. `isQuiet` leaves the trip's place
 * in lists alone, and `isErasure` keeps no record of this change or earlier ones.
 */
export async function commitDraft(trx, draft, { isQuiet, isErasure } = {}) {
  const { before, trip, changes, isSmall } = draft;
  if (!changes && !isErasure) return { row: before.row, hasLostItems: false };

  const hasLostItems = !isSmall && (await alignMedia(trx, before.trip, trip));
  const mayEarn = !isSmall || (trip.undoLog.length === 0 && before.trip.undoLog.length > 0);
  const staysPublished = [before.trip, trip].every(({ status }) => status === 'published');
  if (mayEarn && staysPublished) await awardAfterChange(trx, trip);

  const columns = { ...draft.columns, ...toVersionColumns(trip) };
  columns.published_at = findPublishedAt(before.row, trip);
  // A device takes an earlier time than it has seen for a restored backup, so clocks must not lower it.
  const { updated_at: updatedAt } = before.row;
  columns.updated_at = isQuiet ? updatedAt : Math.max(columns.updated_at, updatedAt + 1);
  // Earlier versions still contain what was removed for good, or have an older format.
  const isFresh = hasLostItems || draft.isStale;
  const version = { trip, columns, isFresh, changes: isErasure ? null : changes };
  return { row: await storeVersion(trx, before.row, version), hasLostItems };
}

/**
 * As `changeTrip`, for a `change(trip)` that touches nothing but the trip. The work is done ahead of
 * the transaction, where it holds up nobody, and again inside only if another change came between.
 */
export async function changeTripAhead(context, tripId, change, options) {
  const ahead = await draftChange(context.db, tripId, change);
  const { trip, hasLostItems } = await context.db.transaction(async (trx) => {
    const isCurrent = (await lockTrip(trx, tripId)) === ahead.before.row.version;
    const draft = isCurrent ? ahead : await draftChange(trx, tripId, change);
    return { trip: draft.trip, ...(await commitDraft(trx, draft, options)) };
  });
  if (hasLostItems) await removeDiscardedFolders(context);
  return trip;
}

/** As `changeTrip`, as part of a larger transaction. Resolves to `{ trip, hasLostItems }`. */
export async function changeTripIn(trx, tripId, change, options) {
  await lockTrip(trx, tripId);
  const draft = await draftChange(trx, tripId, change);
  return { trip: draft.trip, ...(await commitDraft(trx, draft, options)) };
}

/**
 * Stores what `change(trip, trx)` makes of a trip, in one transaction, and resolves to it. Its stops
 * are named, and its summaries and media follow. `change` must not alter the trip that it is given.
 */
export async function changeTrip(context, tripId, change, options) {
  // Read before the transaction, which on SQLite holds up everyone.
  await loadGazetteer();
  const { trip, hasLostItems } = await context.db.transaction((trx) =>
    changeTripIn(trx, tripId, change, options),
  );
  if (hasLostItems) await removeDiscardedFolders(context);
  return trip;
}
