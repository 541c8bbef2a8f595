import { createTrip } from '../trip.js';
import { EDITS } from './catalog.js';
import { assignNewcomers } from './keeping.js';
import { Refusal } from './refusal.js';
import { beginStep } from './steps.js';
import { tidy } from './tidying.js';

function applyPart(trip, edit, by) {
  const { apply, buddyMay, isFinal } = EDITS[edit.type];
  if (by !== trip.ownerId && !buddyMay(trip, edit, by)) {
    throw new Refusal('OWNER_ONLY', 'Only the owner of the trip can make that change.');
  }
  return tidy(trip, apply(isFinal ? trip : assignNewcomers(trip), edit, by));
}

/**
 * As `applyEdit`, but yields after each part of a batch, so that a server can answer others
 * meanwhile. The last trip that it yields is the result.
 * @param {?Trip} trip
 * @param {Edit} edit
 * @param {string} by
 */
export function* applyInParts(trip, edit, by) {
  if (edit.type === 'createTrip') {
    yield trip ?? createTrip({ id: edit.tripId, ownerId: by, status: edit.status });
  } else if (EDITS[edit.type]?.isFinal) {
    yield applyPart(trip, edit, by);
  } else {
    const endStep = beginStep(trip, edit, by);
    let edited = trip;
    for (const part of edit.type === 'batch' ? edit.edits : [edit]) {
      yield (edited = applyPart(edited, part, by));
    }
    yield endStep(edited);
  }
}

/**
 * The trip after one edit. The device and the server both call this, so it reads no clock, gazetteer
 * or random source, and changes nothing that it is given. Throws a `Refusal` if the edit is not
 * allowed or no longer fits.
 * @param {?Trip} trip Null before `createTrip`.
 * @param {Edit} edit The `edits` of a `batch` apply in order, all or none, as one step of Undo.
 * @param {string} by The id of the member who makes it.
 */
export function applyEdit(trip, edit, by) {
  let edited;
  for (edited of applyInParts(trip, edit, by));
  return edited;
}
