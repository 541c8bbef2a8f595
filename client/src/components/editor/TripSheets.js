import { ScrollView } from 'react-native';
import { writeGpx } from '#core/paths';
import { shareText } from '../../services/device/share';
import { notify } from '../../stores/notices';
import { deleteTrip } from '../../stores/trips';
import { goBack } from '../../utils/goBack';
import { editorShape } from '../../utils/shapes';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SharingPanel } from '../sharing/SharingPanel';

export function TripMenuSheet({ editor }) {
  const { route, isOwner, navigation, replace } = editor;
  const leaveFor = (screen) => () => navigation.navigate(screen, { tripId: route.id });
  function exportGpx() {
    editor.close();
    shareText({ text: writeGpx(route), title: route.title, extension: 'gpx' }).catch((error) =>
      notify(`Could not export the route. ${error.message}`),
    );
  }
  const choices = [
    { icon: 'images', title: 'Add photos', onPress: editor.addPhotos },
    isOwner && { icon: 'pencil', title: 'Rename trip', onPress: () => replace('title') },
    { icon: 'time', title: "Shift a camera's clock", onPress: () => replace('clock') },
    route.stops.length > 1 && {
      icon: 'list',
      title: 'Change several stops',
      onPress: () => replace('range'),
    },
    isOwner &&
      route.stops.length > 1 && {
        icon: 'cut',
        title: 'Split into two trips',
        onPress: () => replace('splitTrip'),
      },
    isOwner && {
      icon: 'git-merge',
      title: 'Join with another trip',
      onPress: () => replace('joinTrips'),
    },
    { icon: 'reader', title: 'Trip page', onPress: leaveFor('TripPage') },
    { icon: 'film', title: 'Route video', onPress: leaveFor('VideoMaker') },
    { icon: 'image', title: 'Poster', onPress: leaveFor('PosterMaker') },
    route.stops.length > 0 && { icon: 'map', title: 'Export route (GPX)', onPress: exportGpx },
    isOwner && { icon: 'trash', title: 'Delete trip', onPress: () => replace('deleteTrip') },
  ];
  return (
    <Sheet title={route.title} onClose={editor.close} testID="trip-menu">
      <ScrollView>
        {choices.filter(Boolean).map((choice) => (
          <ListRow key={choice.title} {...choice} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

TripMenuSheet.propTypes = { editor: editorShape.isRequired };

export function DeleteTripSheet({ editor }) {
  return (
    <ConfirmSheet
      title="Delete this trip?"
      message="It goes for you and your buddies, with its uploaded photos. Your photo library stays as it is."
      confirmLabel="Delete trip"
      onConfirm={() => {
        goBack(editor.navigation);
        deleteTrip(editor.route.id);
      }}
      onClose={editor.close}
    />
  );
}

DeleteTripSheet.propTypes = { editor: editorShape.isRequired };

export function ShareSheet({ editor }) {
  return (
    <Sheet title="Share" onClose={editor.close} testID="share-sheet">
      <SharingPanel tripId={editor.route.id} navigation={editor.navigation} />
    </Sheet>
  );
}

ShareSheet.propTypes = { editor: editorShape.isRequired };
