import { useFocusEffect } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef } from 'react';
import { lastUndoable, Refusal } from '#core/route';
import { dismissNotice, notify, useNotices } from '../../stores/notices';
import { closeUndo, editTrip } from '../../stores/trips';
import { formatCount } from '../../utils/format';

const UNDO = 'Undo';

const NAMES = {
  batch: 'several changes at once',
  declineSuggestion: 'turning down a suggestion',
  mergeRuns: 'merging stops',
  mergeStops: 'merging stops',
  moveItems: 'placing photos',
  orderPhotos: 'reordering photos',
  pinItems: 'placing photos',
  placeFromTray: 'placing photos',
  removeItems: 'removing photos',
  renameStop: 'renaming a stop',
  setCover: 'setting the cover',
  setFavorite: 'changing a favorite',
  setMode: 'changing the transport',
  setModes: 'changing the transport',
  setTitle: 'renaming the trip',
  shiftClock: "shifting a camera's clock",
  splitStop: 'splitting a stop',
  unstackItems: 'separating photos',
};

/** One edit that makes all the `edits`, so that one Undo takes them back. */
export const toBatch = (edits) =>
  edits.length === 1
    ? edits[0]
    : { type: 'batch', edits: edits.map((edit) => ({ ...edit, id: randomUUID() })) };

/** Says what Undo took back, since the change may be off screen. */
const undoneWords = ({ type }) => `Undone: ${NAMES[type]}.`;

/** An offer to undo is about one edit, so it ends with the next one, and with the editor. */
function withdrawOffer() {
  if (useNotices.getState().notice?.action?.label === UNDO) dismissNotice();
}

/** The ways to change a trip and to take a change back. `undo` is absent with nothing to undo. */
export function useUndoableEdits(trip, userId) {
  const tripId = trip.id;
  useEffect(() => () => void closeUndo(tripId), [tripId]);
  useFocusEffect(useCallback(() => withdrawOffer, []));

  /** Makes an edit, or says why it no longer fits: another member may have been quicker. */
  function edit(fields, notice, action) {
    withdrawOffer();
    try {
      editTrip(tripId, { ...fields, undoable: true });
      if (notice) notify(notice, action);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      notify(error.message);
    }
  }

  const step = lastUndoable(trip, userId);
  const undo = step && (() => edit({ type: 'undo', editId: step.editId }, undoneWords(step)));
  const latestUndo = useRef();
  useEffect(() => {
    latestUndo.current = undo;
  });

  // A sheet or the viewer covers the editor's own Undo.
  const editWithUndo = (fields, notice) =>
    edit(fields, notice, { label: UNDO, onPress: () => latestUndo.current?.() });
  const remove = (itemIds) =>
    editWithUndo(
      { type: 'removeItems', itemIds },
      `${formatCount(itemIds.length, 'photo')} removed.`,
    );

  return { edit, editWithUndo, undo, remove };
}
