import size from 'lodash/size.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { applyEdit, checkAgainstClock, editSchema, Refusal, undoableItemIds } from '#core/route';
import { retainedItemIds } from '#core/sync';
import { countUploaded } from './mediaRows.js';
import { changesSince } from './recentChanges.js';
import { requireMember } from './tripAccess.js';
import { rewriteTrip } from './tripChanges.js';
import { createTripOnce } from './tripCreation.js';

const KEPT_AS_DRAFT = {
  code: 'ALREADY_LIVE',
  message: 'You already have a live trip, so this one is kept as a draft.',
  wasKept: true,
};

// An edit costs a pass over its trip, and the server does nothing else meanwhile. This is counted in
// items: 50 edits of a trip with 2,000, or 5 of the largest.
const WORK_PER_CALL = 100_000;
const WORK_PER_LISTED_ENTRY = 5;

const estimateWork = (trip, sent) =>
  size(trip.items) + WORK_PER_LISTED_ENTRY * sumBy(Object.values(sent).filter(Array.isArray), size);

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
function tryEdit(stored, trip, sent, userId) {
  try {
    const { data: edit, error } = editSchema.safeParse(sent);
    if (error) refuseInvalid(error);
    if (edit.items) refuseReusedIds(stored, trip, edit.items);
    edit.items &&= edit.items.map((item) => checkAgainstClock(item, Date.now()));
    return { trip: applyEdit(trip, edit, userId) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { trip, refusal: { code: error.code, message: error.message } };
  }
}

/** Applies those of the edits that are new. A repeat gets the answer that it got the first time. */
async function applyOnce(trx, stored, edits, userId, notices) {
  const applied = () => trx('applied_edits').where({ trip_id: stored.id });
  const editIds = edits.map((edit) => edit.id);
  const rows = await applied().whereIn('edit_id', editIds).select('edit_id', 'refusal');
  const repeats = new Set(rows.map((row) => row.edit_id));

  let trip = stored;
  let work = 0;
  const fresh = [];
  const waiting = edits.filter(({ id }) => !repeats.has(id));
  while (waiting.length > 0 && work < WORK_PER_CALL) {
    const edit = waiting.shift();
    work += estimateWork(trip, edit);
    const tried = tryEdit(stored, trip, edit, userId);
    const refusal = tried.refusal ?? notices[edit.id];
    trip = tried.trip;
    fresh.push({ trip_id: trip.id, edit_id: edit.id, refusal: JSON.stringify(refusal) ?? null });
  }
  if (fresh.length > 0) await trx('applied_edits').insert(fresh);

  const refusals = [...rows, ...fresh]
    .filter((row) => row.refusal)
    .map((row) => ({ editId: row.edit_id, ...JSON.parse(row.refusal) }));
  return { trip, outcome: { refusals, postponedIds: waiting.map((edit) => edit.id) } };
}

/**
 * Applies a member's edits in order, each exactly once, all in one transaction. The answer brings a
 * device from the version that is `known` to it up to date.
 */
export async function applyEdits(context, tripId, user, { known, edits }) {
  const notices = {};
  let outcome;

  async function prepare(trx) {
    const { data: first } = edits[0].type === 'createTrip' ? editSchema.safeParse(edits[0]) : {};
    const status = first?.tripId === tripId && (await createTripOnce(trx, first, user.id));
    if (status && status !== first.status) notices[first.id] = KEPT_AS_DRAFT;
  }

  async function change(stored, trx) {
    // Asked while the trip is locked, so that nobody edits it after they have left.
    await requireMember(trx, tripId, user);
    const result = await applyOnce(trx, stored, uniqBy(edits, 'id'), user.id, notices);
    outcome = result.outcome;
    return result.trip;
  }

  const { trip, changes, before, after } = await rewriteTrip(context, tripId, change, { prepare });
  const missed = known && changesSince(known, before);
  return {
    access: 'member',
    version: after.version,
    updatedAt: after.updated_at,
    uploadedCount: await countUploaded(context.db, tripId),
    ...outcome,
    ...(missed ? { changes: changes ? [...missed, changes] : missed } : { trip }),
  };
}
