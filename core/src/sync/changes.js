// An edit reuses every object that it does not change, so `===` is enough to find what changed.
import isPlainObject from 'lodash/isPlainObject.js';
import { differences, write } from '../route/edits/tables.js';

/**
 * The differences between two versions of a trip, or null if there are none. `fields` has the new
 * plain values, and `rows` has each table's changed rows as `[key, value or null]`. `undoLog` is
 * the new log, with each step that `before` already had shortened to its edit's id.
 * @param {Trip} before
 * @param {Trip} after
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

/**
 * The trip after several changes in turn. Each table is copied once, however many there are.
 * @param {Trip} trip The version that the first of them starts from.
 * @param {object[]} list What `changesBetween` returned for each.
 */
export function withAllChanges(trip, list) {
  const next = { ...trip };
  const tables = {};
  for (const { fields, rows = {}, undoLog } of list) {
    const findStep = (step) => next.undoLog.find((each) => each.editId === step) ?? step;
    Object.assign(next, fields, undoLog && { undoLog: undoLog.map(findStep) });
    for (const [table, entries] of Object.entries(rows)) (tables[table] ??= []).push(entries);
  }
  const toRows = (lists) => lists.flat().map(([key, row]) => [key, row ?? undefined]);
  return Object.entries(tables).reduce(
    (each, [table, lists]) => write(each, table, toRows(lists)),
    next,
  );
}

/**
 * The trip after one change.
 * @param {Trip} trip The version that `changesBetween` was given as `before`.
 * @param {object} changes What it returned.
 */
export const withChanges = (trip, changes) => withAllChanges(trip, [changes]);
