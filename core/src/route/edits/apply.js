import { createTrip } from '../trip.js';
import { EDITS } from './catalog.js';
import { assignNewcomers } from './keeping.js';
import { Refusal } from './refusal.js';
import { logForUndo } from './undo.js';

function applyOne(trip, edit, by) {
  const { apply, buddyMay, isFinal } = EDITS[edit.type];
  if (by !== trip.ownerId && !buddyMay(trip, edit, by)) {
    throw new Refusal('OWNER_ONLY', 'Only the owner of the trip can make that change.');
  }
  return apply(isFinal ? trip : assignNewcomers(trip), edit, by);
}

/**
 * The trip after one edit. The device and the server both call this, so it reads no clock, gazetteer
 * or random source, and changes nothing that it is given. Throws a `Refusal` if the edit is not
 * allowed or no longer fits.
 * @param {object | null} trip Null before `createTrip`.
 * @param {object} edit The `edits` of a `batch` apply in order, all or none, as one step of Undo.
 * @param {string} by The id of the member who makes it.
 */
export function applyEdit(trip, edit, by) {
  if (edit.type === 'createTrip') {
    return trip ?? createTrip({ id: edit.tripId, ownerId: by, status: edit.status });
  }
  const parts = edit.type === 'batch' ? edit.edits : [edit];
  const edited = parts.reduce((next, part) => applyOne(next, part, by), trip);
  const isLogged = edit.undoable && !EDITS[edit.type]?.isFinal;
  return isLogged ? logForUndo(trip, edited, edit, by) : edited;
}
