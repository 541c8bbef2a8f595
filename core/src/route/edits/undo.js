// The undo log is part of the trip, so that the server undoes an edit just as the device does.
import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import partition from 'lodash/partition.js';
import { layOutTrip } from '../layout.js';
import { admit } from './admission.js';
import * as field from './fields.js';
import { Refusal } from './refusal.js';
import { always } from './rights.js';
import { differences, erase, write } from './tables.js';

/** A value as it was before a change, unless it has been changed again since. */
const revert = (value, [, before, after]) => (isEqual(value ?? null, after) ? before : value);

/** A kept stop holds several decisions, and each goes back by itself. */
function revertStop(stop, change) {
  const [, before, after] = change;
  if (!stop || !before || !after) return revert(stop, change);
  const fields = differences(before, after).map((each) => [each[0], revert(stop[each[0]], each)]);
  return omitBy({ ...stop, ...Object.fromEntries(fields) }, isNil);
}

function revertTable(trip, [table, changes]) {
  const revertRow = table === 'keptStops' ? revertStop : revert;
  const rows = changes.map((each) => [each[0], revertRow(trip[table][each[0]], each) ?? undefined]);
  if (table !== 'items') return write(trip, table, rows);
  const [returning, others] = partition(rows, ([id, item]) => item && !trip.items[id]);
  const items = returning.map(([, item]) => item);
  return admit(write(trip, table, others), items);
}

/** Lets go of the stops that a step kept, unless a later edit rests on one of them. */
function release(trip, { stops, itemIds }) {
  if (!stops.every(([id, , after]) => isEqual(trip.keptStops[id], after))) return trip;
  const rows = stops.map(([id, before]) => [id, before ?? undefined]);
  return write(erase(trip, 'holds', itemIds), 'keptStops', rows);
}

/**
 * A row that a `later` step changed again stays, and it is that step's Undo that will go back to the
 * older value. Gives those steps, and the `changes` that are left to be reverted now.
 */
function handOn(step, later) {
  const left = new Map(
    step.changes.map(([table, rows]) => [table, new Map(rows.map((row) => [row[0], row]))]),
  );
  function inherit(table, row) {
    const [key, before, after] = row;
    const earlier = table !== 'keptStops' && left.get(table)?.get(key);
    if (!earlier) return row;
    left.get(table).delete(key);
    return [key, revert(before, earlier), after];
  }
  const steps = later.map((each) => {
    const changes = each.changes.map(([table, rows]) => [
      table,
      rows.map((row) => inherit(table, row)),
    ]);
    return isEqual(changes, each.changes) ? each : { ...each, changes };
  });
  return { steps, changes: Array.from(left, ([table, rows]) => [table, [...rows.values()]]) };
}

const listItemsByStop = (trip) =>
  layOutTrip(trip).stops.map(({ moments }) => moments.map(({ item }) => item.id));

/** Takes back one of the sender's edits. What another member has changed since stays. */
function undo(trip, { editId }, by) {
  const at = trip.undoLog.findIndex((each) => each.editId === editId && each.by === by);
  if (at < 0) throw new Refusal('UNDO_GONE', 'That change can no longer be undone.');
  const step = trip.undoLog[at];
  const { steps, changes } = handOn(step, trip.undoLog.slice(at + 1));
  const undoLog = [...trip.undoLog.slice(0, at), ...steps];
  const reverted = changes.reduce(revertTable, { ...trip, undoLog });
  const released = release(reverted, step.kept);
  // After later edits elsewhere, stops that are let go may cluster anew. Then they stay kept.
  const isStirred =
    steps.length > 0 && !isEqual(listItemsByStop(reverted), listItemsByStop(released));
  return isStirred ? reverted : released;
}

/** Makes the sender's edits final, after which the files of removed photos can go. */
export const closeUndo = (trip, _edit, by) => ({
  ...trip,
  undoLog: trip.undoLog.filter((step) => step.by !== by),
});

/**
 * The `{ editId, type }` that Undo would take back for a user, if any.
 * @param {Trip} trip
 * @param {string} userId
 */
export const lastUndoable = (trip, userId) =>
  trip.undoLog.filter((step) => step.by === userId).pop();

/**
 * The removed items that an Undo can still bring back.
 * @param {Trip} trip
 */
export const undoableItemIds = (trip) =>
  trip.undoLog
    .flatMap((step) => step.changes.filter(([table]) => table === 'items'))
    .flatMap(([, entries]) => entries.map(([itemId]) => itemId));

export const UNDO_EDITS = {
  undo: { fields: { editId: field.id }, buddyMay: always, apply: undo, isFinal: true },
  closeUndo: { fields: {}, buddyMay: always, apply: closeUndo, isFinal: true },
};
