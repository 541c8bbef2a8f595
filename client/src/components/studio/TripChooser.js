import PropTypes from 'prop-types';
import { FlatList, Text } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useHasListedTrips, useTripSummaries } from '../../stores/trips';
import { tripChooserStyles as styles } from '../../styles/studio';
import { text } from '../../theme';
import { formatCount, formatDateRange } from '../../utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TripPhoto } from '../photos/TripPhoto';

export function TripChooser({ onChoose, onPickPhotos, onClose }) {
  const trips = useTripSummaries();
  const isListed = useHasListedTrips();

  const renderTrip = ({ item: { id, title, cover, startDate, endDate, stopCount } }) => (
    <ListRow
      icon="map-outline"
      leading={
        cover && <TripPhoto tripId={id} item={cover} isAwaited size="thumb" style={styles.cover} />
      }
      title={title}
      detail={`${formatDateRange(startDate, endDate)} · ${formatCount(stopCount, 'stop')}`}
      onPress={() => onChoose(id)}
      testID="trip-choice"
    />
  );

  return (
    <Sheet title="Which trip?" onClose={onClose}>
      {trips.length > 0 ? <FlatList data={trips} renderItem={renderTrip} /> : null}
      {trips.length === 0 && !isListed ? <ActivityIndicator aria-label="Loading" /> : null}
      {trips.length === 0 && isListed ? (
        <>
          <Text style={text.body}>You have no trips yet. Pick some photos to make your first.</Text>
          <Button icon="images-outline" label="Pick photos" onPress={onPickPhotos} />
        </>
      ) : null}
    </Sheet>
  );
}

TripChooser.propTypes = {
  onChoose: PropTypes.func.isRequired,
  onPickPhotos: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
