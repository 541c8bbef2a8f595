import { createTrip } from '../trip.js';
import { addItems, removeItems, setCover, setFavorite, shiftClock } from './itemEdits.js';
import { assignNewcomers } from './keeping.js';
import { moveItems, pinItems } from './placingEdits.js';
import { Refusal } from './refusal.js';
import { mergeStops, orderPhotos, renameStop, setMode, splitStop } from './stopEdits.js';
import { put } from './tables.js';
import { closeUndo, logForUndo, undo } from './undo.js';

const setTitle = (trip, { title }) => put(trip, 'details', 'title', title);

// What a buddy may do. The owner may do everything.
const always = () => true;
const never = () => false;
const toOwnCamera = (_trip, edit, by) => edit.addedBy === by;
const toOwnItems = (trip, edit, by) =>
  (edit.itemIds ?? [edit.itemId]).every((id) => (trip.items[id]?.addedBy ?? by) === by);

const EDITS = {
  addItems: { apply: addItems, buddyMay: always, isFinal: true },
  removeItems: { apply: removeItems, buddyMay: toOwnItems },
  moveItems: { apply: moveItems, buddyMay: toOwnItems },
  pinItems: { apply: pinItems, buddyMay: toOwnItems },
  setFavorite: { apply: setFavorite, buddyMay: toOwnItems },
  shiftClock: { apply: shiftClock, buddyMay: toOwnCamera },
  setMode: { apply: setMode, buddyMay: always },
  setTitle: { apply: setTitle, buddyMay: never },
  setCover: { apply: setCover, buddyMay: never },
  renameStop: { apply: renameStop, buddyMay: never },
  orderPhotos: { apply: orderPhotos, buddyMay: never },
  mergeStops: { apply: mergeStops, buddyMay: never },
  splitStop: { apply: splitStop, buddyMay: never },
  undo: { apply: undo, buddyMay: always, isFinal: true },
  closeUndo: { apply: closeUndo, buddyMay: always, isFinal: true },
};

/**
 * The trip after one edit by the member `by`; `trip` is null before `createTrip`. The device and
 * the server both call this, so it reads no clock, gazetteer or random source, and changes nothing
 * that it is given. Throws a `Refusal` if the edit is not allowed or no longer fits.
 */
export function applyEdit(trip, edit, by) {
  if (edit.type === 'createTrip') {
    return trip ?? createTrip({ id: edit.tripId, ownerId: by, status: edit.status });
  }
  const { apply, buddyMay, isFinal } = EDITS[edit.type];
  if (by !== trip.ownerId && !buddyMay(trip, edit, by)) {
    throw new Refusal('OWNER_ONLY', 'Only the owner of the trip can make that change.');
  }
  if (isFinal) return apply(trip, edit, by);
  const edited = apply(assignNewcomers(trip), edit, by);
  return edit.undoable ? logForUndo(trip, edited, edit, by) : edited;
}
