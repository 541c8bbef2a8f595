import { ITEM_EDITS } from './itemEdits.js';
import { PLACING_EDITS } from './placingEdits.js';
import { STOP_EDITS } from './stopEdits.js';
import { SUGGESTION_EDITS } from './suggestionEdits.js';
import { TRIP_EDITS } from './tripEdits.js';
import { UNDO_EDITS } from './undo.js';

/**
 * Every edit of a trip, by its type. An entry has the `fields` that it takes, whether a `buddyMay`
 * make it, and `apply(trip, edit, by)`. Undo can take back any that is not `isFinal`.
 */
export const EDITS = {
  ...TRIP_EDITS,
  ...ITEM_EDITS,
  ...PLACING_EDITS,
  ...STOP_EDITS,
  ...SUGGESTION_EDITS,
  ...UNDO_EDITS,
};
