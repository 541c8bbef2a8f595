// The one way in which a stored trip changes. All is worked out before the transaction, which on
// SQLite holds up every other write.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { dropStalePaths } from '#core/paths';
import { layOutTrip, withPlaces } from '#core/route';
import { changesBetween } from '#core/sync';
import { notAvailable } from '../errors.js';
import { createTurns } from '../turns.js';
import { awardAfterChange, prepareAward } from './magnets.js';
import { removeDiscardedFolders } from './mediaFiles.js';
import { prepareMedia } from './mediaRows.js';
import { loadGazetteer } from './places.js';
import {
  findEdition,
  findPublishedAt,
  patchSummaryColumns,
  toSummaryColumns,
  toVersionColumns,
} from './tripColumns.js';
import { openTrip, prepareVersion } from './tripStore.js';

const inTurn = createTurns(1);

/** The edited trip with its stops named, and its summaries. A change that `isSmall` moved nothing. */
async function derive(before, edited) {
  const edition = await findEdition();
  const isStale = before.row.edition !== edition;
  const patch = !isStale && patchSummaryColumns(before, edited);
  if (patch) return { trip: edited, summaries: patch, isSmall: true };

  await letOthersIn();
  const { describe } = await loadGazetteer();
  const trip = dropStalePaths(withPlaces(isStale ? { ...edited, places: {} } : edited, describe));
  await letOthersIn();
  return { trip, summaries: toSummaryColumns(trip, edition), isStale };
}

function toColumns(row, trip, summaries, isQuiet) {
  const columns = { ...summaries, ...toVersionColumns(trip) };
  columns.published_at = findPublishedAt(row, trip);
  // A device takes an earlier time than it has seen for a restored backup, so clocks must not lower it.
  columns.updated_at = isQuiet ? row.updated_at : Math.max(columns.updated_at, row.updated_at + 1);
  return columns;
}

/**
 * Works out all that `change(trip)` leads to. The draft's `write(trx)` stores that, if the trip is
 * locked and still as it was `before`, and resolves to its row. `isQuiet` leaves the trip's place in
 * lists alone, and `isErasure` keeps no record of this change or earlier ones.
 */
export async function draftChange(db, tripId, change, { isQuiet, isErasure } = {}) {
  const open = await openTrip(db, tripId);
  const before = { ...open, layout: layOutTrip(open.trip) };
  const { trip, summaries, isSmall, isStale } = await derive(before, await change(before.trip));
  const changes = changesBetween(before.trip, trip) ?? (isStale ? {} : null);
  const draft = { before, trip, changes, isStale };
  if (!changes && !isErasure) return { ...draft, write: () => before.row };

  const media = isSmall ? null : await prepareMedia(db, before.trip, trip);
  const mayEarn = !isSmall || (trip.undoLog.length === 0 && before.trip.undoLog.length > 0);
  const staysPublished = [before.trip, trip].every(({ status }) => status === 'published');
  const award = mayEarn && staysPublished && (await prepareAward(db, trip));
  const writeVersion = prepareVersion(before, {
    trip,
    columns: toColumns(before.row, trip, summaries, isQuiet),
    changes: isErasure ? null : changes,
    // Earlier changes still contain what was removed for good, or have an older format.
    isFresh: media?.hasLostItems || isStale,
  });

  async function write(trx) {
    await media?.write(trx);
    if (award) await awardAfterChange(trx, award);
    return writeVersion(trx);
  }
  return { ...draft, hasLostItems: media?.hasLostItems, write };
}

/** Holds the trip's row until the transaction ends, so that servers change it one at a time. */
export async function lockTrip(trx, tripId) {
  const row = await trx('trips').where({ id: tripId }).forUpdate().first('version');
  if (!row) throw notAvailable();
  return row.version;
}

/**
 * Stores what `change(trip)` makes of a trip, and resolves to the draft with its `row`. `change` must
 * neither alter the trip nor write anything, since it runs again if another server gets in first.
 * What belongs in the same transaction is done by `whileLocked(trx, draft)`.
 */
export const changeTrip = (context, tripId, change, { whileLocked, ...options } = {}) =>
  inTurn(tripId, async function attempt() {
    const draft = await draftChange(context.db, tripId, change, options);
    const row = await context.db.transaction(async (trx) => {
      if ((await lockTrip(trx, tripId)) !== draft.before.row.version) return null;
      await whileLocked?.(trx, draft);
      return draft.write(trx);
    });
    if (!row) return attempt();
    if (draft.hasLostItems) await removeDiscardedFolders(context);
    return { ...draft, row };
  });
