import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { MessageCard } from '../components/common/MessageCard';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { Touchable } from '../components/common/Touchable';
import { Magnet } from '../components/fridge/Magnet';
import { MagnetSheet } from '../components/fridge/MagnetSheet';
import { useRemote } from '../stores/remote';
import { styles } from '../styles/FridgeScreen.styles';

const COLUMNS = 3;
const LARGEST = 180;

export function FridgeScreen({ route: { params }, navigation }) {
  const query = useRemote(`/people/${encodeURIComponent(params.handle)}/magnets`);
  const [shown, setShown] = useState(null);
  const size = Math.min(LARGEST, useWindowDimensions().width / COLUMNS - 16);

  function openTrip(tripId) {
    setShown(null);
    navigation.navigate('TripPage', { tripId });
  }

  const renderMagnet = ({ item }) => (
    <Touchable
      aria-label={`${item.name} magnet`}
      style={styles.spot}
      onPress={() => setShown(item)}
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
        <MagnetSheet magnet={shown} onOpenTrip={openTrip} onClose={() => setShown(null)} />
      ) : null}
    </Page>
  );
}

FridgeScreen.propTypes = {
  route: PropTypes.object.isRequired,
  navigation: PropTypes.object.isRequired,
};
