import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { routeListStyles as styles } from '../../styles/editor';
import { sameVisit } from '../../utils/itineraryRows';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { FinishTrip } from '../sharing/FinishTrip';
import { NextStep } from '../suggestions/NextStep';
import { Figures } from '../trip/Figures';
import { Itinerary } from '../trip/Itinerary';
import { UploadStatus } from '../uploads/UploadStatus';
import { ActionBar } from './ActionBar';
import { mergeEdit } from './MergeSheet';
import { RecognitionStatus } from './RecognitionStatus';
import { TrayBanner } from './TrayBanner';

function stopActions({ route, isOwner, open, remove }, stop) {
  const action = (icon, label, dialog, disabled) => ({
    icon,
    label,
    disabled,
    onPress: () => open(dialog, { stopId: stop.id }),
  });
  return [
    isOwner && action('pencil', 'Rename', 'rename'),
    action('images-outline', 'Photos', 'photos'),
    isOwner && action('git-merge-outline', 'Merge', 'merge', route.stops.length < 2),
    isOwner && action('cut-outline', 'Split', 'split', stop.itemIds.length < 2),
    isOwner && { icon: 'trash-outline', label: 'Remove', onPress: () => remove(stop.itemIds) },
  ];
}

const noStopsYet = ({ trayItemIds }) =>
  trayItemIds.length
    ? 'These photos do not say where they were taken. Place one, and those taken near that time follow.'
    : 'No photos yet. Add some, and their route appears here.';

/** The drawer's content: figures, tray and itinerary, and what can be done to the selected stop. */
export function RouteList({ editor, itineraryRef, selectedStop, onSelect }) {
  const { route, open } = editor;
  const insets = useSafeAreaInsets();
  const mergeCity = (stop) => editor.edit(mergeEdit(sameVisit(route, stop)));
  const header = (
    <View style={styles.header}>
      <Figures route={route} />
      <UploadStatus route={route} />
      <NextStep editor={editor} />
      <TrayBanner editor={editor} />
      <RecognitionStatus route={route} />
      {route.stops.length === 0 ? <Text style={styles.empty}>{noStopsYet(route)}</Text> : null}
      {route.stops.length + route.trayItemIds.length === 0 ? (
        <Button icon="images" label="Add your first photos" onPress={editor.addPhotos} />
      ) : null}
      {editor.isOwner ? <FinishTrip route={route} /> : null}
    </View>
  );
  return (
    <View style={[styles.list, { marginBottom: insets.bottom }]}>
      <Itinerary
        ref={itineraryRef}
        route={route}
        header={header}
        selectedStopId={selectedStop?.id}
        onStopPress={(stop) => onSelect(stop.id === selectedStop?.id ? null : stop.id)}
        onLegPress={(leg) => open('mode', { legId: leg.id })}
        onPhotoPress={(itemId) => open('photo', { itemId })}
        onPhotosPress={(stop) => open('photos', { stopId: stop.id })}
        onMergeCity={editor.isOwner ? mergeCity : undefined}
      />
      {selectedStop ? (
        <View style={styles.actions}>
          <ActionBar actions={stopActions(editor, selectedStop)} testID="stop-actions" />
        </View>
      ) : null}
    </View>
  );
}

RouteList.propTypes = {
  editor: editorShape.isRequired,
  itineraryRef: PropTypes.object.isRequired,
  selectedStop: PropTypes.object,
  onSelect: PropTypes.func.isRequired,
};
