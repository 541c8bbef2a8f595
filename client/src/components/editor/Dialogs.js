import { useEffect } from 'react';
import { editorShape } from '../../utils/shapes';
import { SuggestionsSheet } from '../suggestions/SuggestionsSheet';
import { ChooseStopSheet } from './ChooseStopSheet';
import { ClockSheet } from './ClockSheet';
import { MergeSheet } from './MergeSheet';
import { ModeSheet } from './ModeSheet';
import { RenameSheet, TitleSheet } from './NameSheets';
import { PhotosSheet } from './PhotosSheet';
import { PhotoViewer } from './PhotoViewer';
import { PinOrderSheet } from './PinOrderSheet';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import { RangeSheet } from './RangeSheet';
import { JoinTripsSheet, SplitTripSheet } from './ReshapingSheets';
import { SplitSheet } from './SplitSheet';
import { StackSheet } from './StackSheet';
import { KnownPhotoSheet, TakenAtSheet } from './TakenAtSheets';
import { TraySheet } from './TraySheet';
import { DeleteTripSheet, ShareSheet, TripMenuSheet } from './TripSheets';
import { WhichVisitSheet } from './WhichVisitSheet';

const DIALOGS = {
  chooseStop: ChooseStopSheet,
  clock: ClockSheet,
  deleteTrip: DeleteTripSheet,
  joinTrips: JoinTripsSheet,
  knownPhoto: KnownPhotoSheet,
  menu: TripMenuSheet,
  merge: MergeSheet,
  mode: ModeSheet,
  photo: PhotoViewer,
  photos: PhotosSheet,
  pinOrder: PinOrderSheet,
  range: RangeSheet,
  rename: RenameSheet,
  search: PlaceSearchSheet,
  share: ShareSheet,
  split: SplitSheet,
  splitTrip: SplitTripSheet,
  stack: StackSheet,
  suggestions: SuggestionsSheet,
  takenAt: TakenAtSheet,
  title: TitleSheet,
  tray: TraySheet,
  whichVisit: WhichVisitSheet,
};

/** Whether what a dialog is about still exists. Another member or device can remove it. */
function isCurrent({ type, stopId, legId, itemIds }, { route, stopById, suggestions }) {
  if (type === 'suggestions') return suggestions?.length > 0;
  if (type === 'tray') return route.trayItemIds.length > 0;
  if (stopId) return Boolean(stopById(stopId));
  if (legId) return route.legs.some((leg) => leg.id === legId);
  return !itemIds || itemIds.some((id) => route.items[id]);
}

/** The open dialogs, one over the other, so that closing one returns to where the user was. */
export function Dialogs({ editor }) {
  const { dialogs, close } = editor;
  const top = dialogs[dialogs.length - 1];
  const isTopStale = top && !isCurrent(top, editor);
  useEffect(() => {
    if (isTopStale) close();
  });

  return dialogs.map((dialog, depth) => {
    const { type, ...props } = dialog;
    const Dialog = DIALOGS[type];
    const isShown = Dialog && isCurrent(dialog, editor);
    return isShown ? <Dialog key={`${depth}/${type}`} editor={editor} {...props} /> : null;
  });
}

Dialogs.propTypes = { editor: editorShape.isRequired };
