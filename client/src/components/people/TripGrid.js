import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { FlatList, Text, View } from 'react-native';
import { VISIBILITY_LOOKS } from '../../data/visibilities';
import { tripGridStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { formatDateRange } from '../../utils/format';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

function chooseBadge({ status, visibility }) {
  if (status === 'live') return { label: 'Live', icon: 'radio-outline' };
  if (status === 'draft') return { label: 'Draft', icon: 'create-outline' };
  return visibility === 'public' ? null : VISIBILITY_LOOKS[visibility];
}

function TripTile({ trip }) {
  const navigation = useNavigation();
  const mark = chooseBadge(trip);
  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate('TripPage', { tripId: trip.id })}
      testID="trip-tile"
    >
      <View style={styles.cover}>
        {trip.cover ? (
          <TripPhoto
            tripId={trip.id}
            item={trip.cover}
            isAwaited
            size="thumb"
            style={styles.photo}
          />
        ) : (
          <Icon name="map-outline" size={32} />
        )}
        <View style={styles.mark}>
          {mark ? <Chip label={mark.label} icon={mark.icon} /> : null}
        </View>
      </View>
      <Text style={text.heading}>{trip.title}</Text>
      <Text style={text.secondary} numberOfLines={1}>
        {trip.owner ? `@${trip.owner.handle}` : formatDateRange(trip.startDate, trip.endDate)}
      </Text>
    </Touchable>
  );
}

TripTile.propTypes = { trip: PropTypes.object.isRequired };

/** Trips two abreast. Other props go to the list. */
export function TripGrid({ trips, emptyMessage, ...rest }) {
  return (
    <FlatList
      data={trips}
      numColumns={2}
      initialNumToRender={3}
      windowSize={5}
      columnWrapperStyle={styles.row}
      renderItem={({ item }) => <TripTile trip={item} />}
      ListEmptyComponent={<Text style={[text.secondary, styles.empty]}>{emptyMessage}</Text>}
      {...rest}
    />
  );
}

TripGrid.propTypes = {
  trips: PropTypes.array.isRequired,
  emptyMessage: PropTypes.string.isRequired,
};
