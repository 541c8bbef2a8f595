import { setImmediate as letOthersIn } from 'node:timers/promises';
import size from 'lodash/size.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { applyInParts, checkAgainstClock, editSchema, Refusal, undoableItemIds } from '#core/route';
import { retainedItemIds } from '#core/sync';
import { loadGazetteer } from './places.js';
import { requireMember } from './tripAccess.js';
import { changeTrip } from './tripChanges.js';
import { createTripOnce } from './tripCreation.js';
import { describeVersion, encodeJson } from './tripReads.js';
import { findRecentChanges } from './tripStore.js';
import { inTripThread } from './tripThreads.js';

const KEPT_AS_DRAFT = {
  code: 'ALREADY_LIVE',
  message: 'You already have a live trip, so this one is kept as a draft.',
  wasKept: true,
};

// An edit can cost a pass over its trip, and a call must be answered before the device gives up. This
// is counted in items: 50 edits of a trip with 2,000, or 5 of the largest.
const WORK_PER_CALL = 100_000;
const WORK_PER_LISTED_ENTRY = 5;

const estimateWork = (itemCount, sent) =>
  itemCount * Math.max(1, size(sent.edits)) +
  WORK_PER_LISTED_ENTRY * sumBy(Object.values(sent).filter(Array.isArray), size);

function refuseInvalid({ issues: [{ path, message }] }) {
  throw new Refusal('INVALID_EDIT', `${path.join('.')}: ${message}`);
}

/** A new item under the id of a removed one would take over its picture, or its stop. */
function refuseReusedIds(stored, trip, items) {
  const pictured = new Set([...retainedItemIds(stored), ...undoableItemIds(trip)]);
  if (items.some(({ id }) => !trip.items[id] && (pictured.has(id) || trip.keptStops[id]))) {
    throw new Refusal('INVALID_EDIT', 'A new photo needs an id of its own.');
  }
}

/** `{ trip }` after one edit as it was sent, with the `refusal` if it changed nothing. */
async function tryEdit(stored, trip, sent, userId) {
  try {
    const { data: edit, error } = editSchema.safeParse(sent);
    if (error) refuseInvalid(error);
    if (edit.items) refuseReusedIds(stored, trip, edit.items);
    edit.items &&= edit.items.map((item) => checkAgainstClock(item, Date.now()));
    let edited;
    for (edited of applyInParts(trip, edit, userId)) await letOthersIn();
    return { trip: edited };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { trip, refusal: { code: error.code, message: error.message } };
  }
}

/** Applies those of the edits that are new. A repeat gets the answer that it got the first time. */
async function applyOnce(db, stored, edits, userId) {
  const editIds = edits.map((edit) => edit.id);
  const applied = db('applied_edits').where({ trip_id: stored.id }).whereIn('edit_id', editIds);
  const rows = await applied.select('edit_id', 'refusal');
  const repeats = new Set(rows.map((row) => row.edit_id));

  let trip = stored;
  let work = 0;
  const fresh = [];
  const waiting = edits.filter(({ id }) => !repeats.has(id));
  while (waiting.length > 0 && work < WORK_PER_CALL) {
    const edit = waiting.shift();
    if (waiting.length > 0) work += estimateWork(size(trip.items), edit);
    const tried = await tryEdit(stored, trip, edit, userId);
    const refusal = JSON.stringify(tried.refusal) ?? null;
    trip = tried.trip;
    fresh.push({ trip_id: trip.id, edit_id: edit.id, refusal });
  }

  const refusals = [...rows, ...fresh]
    .filter((row) => row.refusal)
    .map((row) => ({ editId: row.edit_id, ...JSON.parse(row.refusal) }));
  return { trip, fresh, outcome: { refusals, postponedIds: waiting.map((edit) => edit.id) } };
}

/** Makes the trip if that is the edit. What its sender must be told is stored as that edit's answer. */
async function createIfAsked(db, tripId, user, sent) {
  const { data: edit } = sent.type === 'createTrip' ? editSchema.safeParse(sent) : {};
  if (edit?.tripId !== tripId) return;
  await loadGazetteer();
  await db.transaction(async (trx) => {
    const status = await createTripOnce(trx, edit, user.id);
    if (!status || status === edit.status) return;
    const refusal = JSON.stringify(KEPT_AS_DRAFT);
    await trx('applied_edits').insert({ trip_id: tripId, edit_id: edit.id, refusal });
  });
}

async function applyAll(context, tripId, user, { known, edits }) {
  const { db } = context;
  await createIfAsked(db, tripId, user, edits[0]);
  await requireMember(db, tripId, user);

  let applied, missed;
  async function change(stored) {
    applied = await applyOnce(db, stored, uniqBy(edits, 'id'), user.id);
    return applied.trip;
  }
  async function whileLocked(trx, draft) {
    // Asked again, so that nobody edits the trip after they have left.
    await requireMember(trx, tripId, user);
    // An edit that changed nothing leaves the version as it is, so its repeat can have got in first.
    if (applied.fresh.length > 0) {
      await trx('applied_edits').insert(applied.fresh).onConflict().ignore();
    }
    missed = !draft.isStale && (await findRecentChanges(trx, draft.before.row, known));
  }
  const { row, trip, changes } = await changeTrip(context, tripId, change, { whileLocked });

  const update = missed ? { changes: changes ? [...missed, changes] : missed } : { trip };
  return encodeJson({ ...(await describeVersion(db, row)), ...applied.outcome, ...update });
}

/**
 * Applies a member's edits in order, each exactly once, all in one transaction. The answer, as the
 * bytes of its JSON, brings a device from the version that is `known` to it up to date.
 */
export const applyEdits = inTripThread(import.meta.url, applyAll, (_db, _user, { edits }) =>
  sumBy(edits, (edit) => size(edit.items)),
);
