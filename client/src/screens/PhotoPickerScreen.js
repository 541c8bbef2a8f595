import PropTypes from 'prop-types';
import { Page } from '../components/common/Page';
import { LibraryGate } from '../components/picker/LibraryGate';
import { LibraryPicker } from '../components/picker/LibraryPicker';

export function PhotoPickerScreen({ route }) {
  const tripId = route.params?.tripId;
  if (route.params?.samples) {
    return (
      <Page title="Sample photos" testID="photo-picker">
        <LibraryPicker isSamples />
      </Page>
    );
  }
  return (
    <Page title={tripId ? 'Add photos' : 'Pick photos'} testID="photo-picker">
      <LibraryGate>
        <LibraryPicker tripId={tripId} />
      </LibraryGate>
    </Page>
  );
}

PhotoPickerScreen.propTypes = { route: PropTypes.object.isRequired };
