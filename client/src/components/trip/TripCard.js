import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useUploads } from '../../stores/uploads';
import { tripCardStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { formatCount, formatDateRange, formatKm } from '../../utils/format';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

const STATUSES = {
  draft: { label: 'Draft', icon: 'create-outline' },
  live: { label: 'Live', icon: 'radio-outline' },
  published: { label: 'Published', icon: 'checkmark-circle-outline' },
};

function describeUploads({ total, done, failedItemIds: { length: failed } }) {
  if (done + failed < total) return `${formatCount(total - done, 'photo')} left to upload`;
  return failed > 0 ? `${formatCount(failed, 'photo')} could not be uploaded` : null;
}

export function TripCard({ summary, onPress }) {
  const { id, title, status, cover, startDate, endDate, stopCount, distanceKm } = summary;
  const dates = formatDateRange(startDate, endDate);
  const uploads = describeUploads(useUploads(id));
  return (
    <Touchable
      style={styles.card}
      aria-label={[title, dates, STATUSES[status].label, uploads].filter(Boolean).join(', ')}
      onPress={onPress}
      testID="trip-card"
    >
      <View style={styles.cover}>
        {cover ? (
          <TripPhoto tripId={id} item={cover} isAwaited size="full" style={styles.photo} />
        ) : (
          <Icon name="map-outline" size={40} />
        )}
        <View style={styles.status}>
          <Chip {...STATUSES[status]} testID="trip-status" />
        </View>
      </View>
      <View style={styles.words}>
        <Text style={text.title} numberOfLines={2}>
          {title}
        </Text>
        <Text style={text.secondary}>
          {dates} · {formatCount(stopCount, 'stop')} · {formatKm(distanceKm)}
        </Text>
        {uploads ? (
          <View style={styles.uploads} testID="trip-uploads">
            <Icon name="cloud-upload-outline" size={18} />
            <Text style={styles.uploadsText}>{uploads}</Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

TripCard.propTypes = { summary: PropTypes.object.isRequired, onPress: PropTypes.func.isRequired };
