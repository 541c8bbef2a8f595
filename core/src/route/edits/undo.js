// The undo log is part of the trip, so that the server undoes an edit just as the device does.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import { TABLES } from '../trip.js';
import { admit } from './admission.js';
import * as field from './fields.js';
import { mendKeptStops } from './keeping.js';
import { Refusal } from './refusal.js';
import { always } from './rights.js';
import { write } from './tables.js';

const STEPS_KEPT = 30;

/** `[key, before, after]` for each entry that differs, with null for one that is absent. */
export function differences(before, after) {
  const added = Object.keys(after).filter((key) => !(key in before));
  return [...Object.keys(before), ...added]
    .filter((key) => before[key] !== after[key])
    .map((key) => [key, before[key] ?? null, after[key] ?? null]);
}

/** `after`, with a record of how to get back to `before`. */
export function logForUndo(before, after, edit, by) {
  const changes = Object.keys(TABLES)
    .filter((table) => before[table] !== after[table])
    .map((table) => [table, differences(before[table], after[table])]);
  const step = { editId: edit.id, type: edit.type, by, changes };
  return { ...after, undoLog: [...after.undoLog, step].slice(-STEPS_KEPT) };
}

const isUntouched = (trip, table, [key, , after]) => isEqual(trip[table][key] ?? null, after);

const decisionsIn = (kept) => kept && omit(kept, 'lat', 'lon', 'timeZone', 'orderAt');

/** Keeping a stop again notes where it is now. Undoing that would put it where it once was. */
const isRefresh = (table, [, before, after]) =>
  table === 'keptStops' && isEqual(decisionsIn(before), decisionsIn(after));

/** The stop that an entry did no more than keep, on the way to what its edit was about. */
function stopKeptBy(table, [key, before, after]) {
  if (before !== null) return undefined;
  if (table === 'keptStops') return key;
  return table === 'holds' && after.placement !== 'manual' ? after.stopId : undefined;
}

/** The stops that a step kept and a later edit has built on, by a name or a split, say. */
function stopsBuiltOn(trip, { type, changes }) {
  // In these two, the holds are the very decision that is to be taken back.
  if (type === 'mergeStops' || type === 'splitStop') return new Set();
  const stopIds = changes.flatMap(([table, entries]) =>
    entries
      .filter((entry) => !isUntouched(trip, table, entry))
      .map((entry) => stopKeptBy(table, entry)),
  );
  return new Set(stopIds.filter(Boolean));
}

/** Takes back one of the sender's edits. What another member has changed since stays. */
function undo(trip, { editId }, by) {
  const step = trip.undoLog.find((each) => each.editId === editId && each.by === by);
  if (!step) throw new Refusal('UNDO_GONE', 'That change can no longer be undone.');
  const builtOn = stopsBuiltOn(trip, step);
  const revert = (next, [table, entries]) => {
    const rows = entries
      .filter((entry) => isUntouched(trip, table, entry) && !builtOn.has(stopKeptBy(table, entry)))
      .filter((entry) => !isRefresh(table, entry))
      .map(([key, before]) => [key, before ?? undefined]);
    if (table !== 'items') return write(next, table, rows);
    return admit(
      next,
      rows.map(([, item]) => item),
    );
  };
  const undoLog = trip.undoLog.filter((each) => each !== step);
  // The stops that a mode kept stay so: nothing shows it, and later edits may rest on them.
  const changes = step.changes.filter(([table]) => step.type !== 'setMode' || table === 'legModes');
  return mendKeptStops(changes.reduce(revert, { ...trip, undoLog }));
}

/** Makes the sender's edits final, after which the files of removed photos can go. */
export const closeUndo = (trip, _edit, by) => ({
  ...trip,
  undoLog: trip.undoLog.filter((step) => step.by !== by),
});

/** The `{ editId, type }` that Undo would take back for a user, if any. */
export const lastUndoable = (trip, userId) =>
  trip.undoLog.filter((step) => step.by === userId).pop();

/** The removed items that an Undo can still bring back. */
export const undoableItemIds = (trip) =>
  trip.undoLog
    .flatMap((step) => step.changes.filter(([table]) => table === 'items'))
    .flatMap(([, entries]) => entries.map(([itemId]) => itemId));

export const UNDO_EDITS = {
  undo: { fields: { editId: field.id }, buddyMay: always, apply: undo, isFinal: true },
  closeUndo: { fields: {}, buddyMay: always, apply: closeUndo, isFinal: true },
};
