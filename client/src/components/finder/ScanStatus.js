import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { scanStatusStyles as styles } from '../../styles/finder';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { IconBadge } from '../common/IconBadge';

const NOTES = {
  idle: {
    icon: 'lock-closed-outline',
    title: 'Searched on this device',
    message:
      'Give a place, dates, both or neither. Your photos, and where they were taken, stay here until you confirm.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The photos could not all be read',
    message: 'Check that the app may see your photos, then go on.',
  },
  cancelled: {
    icon: 'pause-outline',
    title: 'Search stopped',
    message: 'Go on to find older trips. What has been read is not read again.',
  },
  partlyRead: {
    icon: 'pause-outline',
    title: 'Reading stopped',
    message: 'Trips may lack photos. Choose the same files again to read them all.',
  },
};

function nothingFound({ place, range, hasResults }) {
  const icon = 'search-outline';
  if (range && !hasResults) {
    return {
      icon,
      title: 'No photos from these dates',
      message: 'Try other dates, or clear them.',
    };
  }
  return {
    icon,
    title: place ? `No trips to ${place.name}` : 'No trips found',
    message: range
      ? 'All the photos from these dates are below.'
      : 'A trip is photos with GPS, over 50 km from home. Choose dates to get any photos.',
  };
}

function describeScan(props) {
  const { status, isReading, tripCount, place, range } = props;
  if (isReading) return null;
  if (status !== 'done') return NOTES[status];
  const isAnswered = tripCount > 0 || (range && !place && props.hasResults);
  return isAnswered ? null : nothingFound(props);
}

/** The state of the search, and what the user can do next. */
export function ScanStatus({ status, isReading, kinds, place, range }) {
  const tripCount = kinds.filter((kind) => kind === 'trip').length;
  const hasResults = tripCount > 0 || kinds.includes('dates');
  const note = describeScan({ status, isReading, tripCount, hasResults, place, range });
  const soFar = status !== 'done' || isReading ? ' so far' : '';
  return (
    <View aria-live="polite" style={styles.status} testID="finder-status">
      {note ? (
        <View style={styles.note}>
          <IconBadge icon={note.icon} size={48} />
          <Text style={[text.heading, styles.centred]}>{note.title}</Text>
          <Text style={[text.secondary, styles.centred]}>{note.message}</Text>
        </View>
      ) : null}
      {tripCount > 0 ? (
        <Text style={text.title}>{formatCount(tripCount, 'trip') + soFar}</Text>
      ) : null}
      {kinds.length > 1 ? (
        <Text style={text.secondary}>Open one, or tick several to take them together.</Text>
      ) : null}
      {isReading && status === 'done' && kinds.length === 0 ? (
        <ActivityIndicator aria-label="Finding trips" />
      ) : null}
    </View>
  );
}

ScanStatus.propTypes = {
  status: PropTypes.string.isRequired,
  isReading: PropTypes.bool.isRequired,
  kinds: PropTypes.arrayOf(PropTypes.string).isRequired,
  place: PropTypes.object,
  range: PropTypes.object,
};
