import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '../../stores/session';
import { startUploads } from '../../stores/uploads';
import { useSuggestions } from '../suggestions/useSuggestions';
import { describeOutcome } from './placing';
import { useUndoableEdits } from './useUndoableEdits';

/** What every part of the editor shares: the trip, the way to edit it, and the open dialogs. */
export function useEditor({ trip, route, isOwner }) {
  const navigation = useNavigation();
  const userId = useSession((session) => session.user?.id);
  const [dialogs, setDialogs] = useState([]);
  const [placing, setPlacing] = useState(null);
  const { edit, editWithUndo, undo, remove } = useUndoableEdits(trip, userId);
  const suggestions = useSuggestions(trip, userId);
  const tripId = trip.id;

  useFocusEffect(
    useCallback(() => {
      startUploads(tripId);
      // Dialogs lie over the whole app, so they would cover the next screen too.
      return () => setDialogs([]);
    }, [tripId]),
  );

  const close = () => setDialogs((open) => open.slice(0, -1));
  function editAndClose(fields, notice) {
    edit(fields, notice);
    close();
  }

  return {
    trip,
    route,
    isOwner,
    suggestions,
    navigation,
    isMineToEdit: ({ addedBy }) => isOwner || addedBy === userId,
    stopById: (id) => route.stops.find((stop) => stop.id === id),

    addPhotos: () => navigation.navigate('PhotoPicker', { tripId }),
    edit,
    editAndClose,
    editWithUndo,
    remove,
    undo,
    place(fields, itemIds = fields.itemIds) {
      setPlacing({ itemId: itemIds[0], trayItemIds: route.trayItemIds });
      editAndClose(fields);
    },
    placed: placing && describeOutcome(placing, route),

    dialogs,
    open: (type, props) => setDialogs((open) => [...open, { type, ...props }]),
    replace: (type, props) => setDialogs((open) => [...open.slice(0, -1), { type, ...props }]),
    close,
    // Slow work calls this when it ends, and must not close what the user has opened since.
    closeAll: () => setDialogs((open) => open.filter((dialog) => !dialogs.includes(dialog))),
  };
}
