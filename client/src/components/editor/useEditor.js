import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { lastUndoable, Refusal } from '#core/route';
import { notify } from '../../stores/notices';
import { useSession } from '../../stores/session';
import { closeUndo, editTrip } from '../../stores/trips';
import { startUploads } from '../../stores/uploads';
import { countOf } from '../../utils/format';

/** What every part of the editor shares: the trip, the way to edit it, and the open dialogs. */
export function useEditor({ trip, route, isOwner }) {
  const navigation = useNavigation();
  const userId = useSession((session) => session.user?.id);
  const [dialogs, setDialogs] = useState([]);
  const tripId = trip.id;

  useFocusEffect(
    useCallback(() => {
      startUploads(tripId);
      // Dialogs lie over the whole app, so they would cover the next screen too.
      return () => setDialogs([]);
    }, [tripId]),
  );
  useEffect(() => () => void closeUndo(tripId), [tripId]);

  /** Makes an edit, or says why it no longer fits: another member may have been quicker. */
  function edit(fields) {
    try {
      editTrip(tripId, { ...fields, undoable: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      notify(error.message);
    }
  }

  const undoable = lastUndoable(trip, userId);
  const close = () => setDialogs((open) => open.slice(0, -1));
  return {
    trip,
    route,
    isOwner,
    navigation,
    isMineToEdit: ({ addedBy }) => isOwner || addedBy === userId,
    stopById: (id) => route.stops.find((stop) => stop.id === id),

    edit,
    editAndClose(fields) {
      edit(fields);
      close();
    },
    remove(itemIds) {
      edit({ type: 'removeItems', itemIds });
      notify(`${countOf(itemIds.length, 'photo')} removed from the trip.`);
    },
    undo: undoable && (() => edit({ type: 'undo', editId: undoable.editId })),

    dialogs,
    open: (type, props) => setDialogs((open) => [...open, { type, ...props }]),
    replace: (type, props) => setDialogs((open) => [...open.slice(0, -1), { type, ...props }]),
    close,
  };
}
