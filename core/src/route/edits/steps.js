// A step of the undo log lists the rows that an edit changed, as they were before and after, so that
// Undo needs to know nothing about the edit.
//
// An edit first keeps the stops that it involves. That part is listed apart, as `kept`, because
// another member's later edit may rest on it. To tell, each kept stop has the `editId` of the last
// edit that involved it.
import isEqual from 'lodash/isEqual.js';
import { layOutTrip } from '../layout.js';
import { findStop } from '../stopRefs.js';
import { legEnds, TABLES } from '../trip.js';
import { keepAll, label } from './keeping.js';
import { differences } from './tables.js';

const STEPS_KEPT = 30;

/** The stops that lost or gained an item, a mode or a decision. */
function findInvolvedStops(before, after, layout) {
  const changed = (table) => differences(before[table], after[table]);
  return new Set([
    ...changed('keptStops').map(([stopId]) => stopId),
    ...changed('legModes').flatMap(([key]) => legEnds(key)),
    ...changed('holds').flatMap(([id, , hold]) => [findStop(layout, [id])?.id, hold?.stopId]),
  ]);
}

const listChanges = (before, after) =>
  Object.keys(TABLES)
    .map((table) => [
      table,
      differences(before[table], after[table]).filter(([, was, is]) => !isEqual(was, is)),
    ])
    .filter(([, rows]) => rows.length > 0);

/**
 * Readies the record of an edit of `before`. The function that it returns takes the edited trip, and
 * gives it back with its stops marked and, if the edit is `undoable`, a new step in its log.
 */
export function beginStep(before, { id: editId = null, type, undoable }, by) {
  const layout = layOutTrip(before);
  return (edited) => {
    const involved = findInvolvedStops(before, edited, layout);
    const marked = [...involved].filter((stopId) => edited.keptStops[stopId]);
    const after = label(edited, marked, { editId });
    if (!undoable) return after;

    const stops = layout.stops.filter((stop) => involved.has(stop.id));
    const keepings = stops.map((stop) => ({ stop, decisions: { editId } }));
    const ready = keepAll(before, keepings);
    const kept = {
      stops: differences(before.keptStops, ready.keptStops),
      itemIds: differences(before.holds, ready.holds).map(([itemId]) => itemId),
    };
    const step = { editId, type, by, kept, changes: listChanges(ready, after) };
    return { ...after, undoLog: [...after.undoLog, step].slice(-STEPS_KEPT) };
  };
}
