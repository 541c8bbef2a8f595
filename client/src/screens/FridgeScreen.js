import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { MessageCard } from '../components/common/MessageCard';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { Sheet } from '../components/common/Sheet';
import { Touchable } from '../components/common/Touchable';
import { useWatch } from '../components/common/useWatch';
import { Magnet } from '../components/fridge/Magnet';
import { useMagnets } from '../stores/remote';
import { fridgeScreenStyles as styles } from '../styles/people';

const COLUMNS = 3;
const LARGEST = 180;

/** A magnet's place, and the trip that earned it. */
function MagnetSheet({ magnet, onOpenTrip, onClose }) {
  const { type, name, country, trip, earnedAt } = magnet;
  return (
    <Sheet
      title={type === 'city' ? `${name}, ${country}` : name}
      onClose={onClose}
      testID="magnet-sheet"
    >
      <Magnet magnet={magnet} size={220} />
      <ListRow
        icon="map-outline"
        title={trip?.title ?? 'A trip that is no longer available'}
        detail={`Earned ${format(earnedAt, 'd MMM yyyy')}`}
        trailing={trip ? <Icon name="chevron-forward" /> : null}
        onPress={trip ? () => onOpenTrip(trip.id) : undefined}
      />
    </Sheet>
  );
}

MagnetSheet.propTypes = {
  magnet: PropTypes.object.isRequired,
  onOpenTrip: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export function FridgeScreen({ route: { params }, navigation }) {
  const query = useMagnets(params.handle);
  useWatch(query);
  const [shownId, setShownId] = useState(null);
  const shown = query.data?.magnets.find(({ id }) => id === shownId);
  const size = Math.min(LARGEST, useWindowDimensions().width / COLUMNS - 16);

  function openTrip(tripId) {
    setShownId(null);
    navigation.navigate('TripPage', { tripId });
  }

  const renderMagnet = ({ item }) => (
    <Touchable
      aria-label={`${item.name} magnet`}
      style={styles.cell}
      onPress={() => setShownId(item.id)}
    >
      <Magnet magnet={item} size={size} />
    </Touchable>
  );

  return (
    <Page title="Virtual Fridge" testID="fridge">
      {query.data ? (
        <FlatList
          data={query.data.magnets}
          numColumns={COLUMNS}
          initialNumToRender={6}
          windowSize={5}
          style={styles.door}
          contentContainerStyle={styles.magnets}
          renderItem={renderMagnet}
          ListEmptyComponent={
            <MessageCard
              icon="magnet-outline"
              title="No magnets"
              message="Publishing a trip earns them."
            />
          }
        />
      ) : (
        <RemoteState query={query} />
      )}
      {shown ? (
        <MagnetSheet magnet={shown} onOpenTrip={openTrip} onClose={() => setShownId(null)} />
      ) : null}
    </Page>
  );
}

FridgeScreen.propTypes = {
  route: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
};
