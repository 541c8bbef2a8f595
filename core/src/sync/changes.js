// Edits share whatever they leave alone, so comparing by identity finds what they changed.
import isPlainObject from 'lodash/isPlainObject.js';
import { write } from '../route/edits/tables.js';
import { differences } from '../route/edits/undo.js';

/**
 * What turns one version of a trip into the next, or null if they are the same: `fields` that have
 * a new value, `rows` of tables as `[key, value or null]`, and the `undoLog` with only the edit's
 * id for each step that it had before.
 */
export function changesBetween(before, after) {
  const changes = {};
  for (const [name, value] of Object.entries(after)) {
    if (value === before[name]) continue;
    if (name === 'undoLog') {
      const steps = value.map((step) => (before.undoLog.includes(step) ? step.editId : step));
      if (steps.length > 0 || before.undoLog.length > 0) changes.undoLog = steps;
    } else if (isPlainObject(value)) {
      const rows = differences(before[name], value).map(([key, , row]) => [key, row]);
      if (rows.length > 0) changes.rows = { ...changes.rows, [name]: rows };
    } else {
      changes.fields = { ...changes.fields, [name]: value };
    }
  }
  return Object.keys(changes).length > 0 ? changes : null;
}

/** The trip after the `changes` that were found from that very version of it. */
export function withChanges(trip, { fields, rows = {}, undoLog }) {
  const stepOf = (step) => trip.undoLog.find((each) => each.editId === step) ?? step;
  const writeRows = (next, [table, entries]) =>
    write(
      next,
      table,
      entries.map(([key, row]) => [key, row ?? undefined]),
    );
  return Object.entries(rows).reduce(writeRows, {
    ...trip,
    ...fields,
    undoLog: undoLog?.map(stepOf) ?? trip.undoLog,
  });
}
