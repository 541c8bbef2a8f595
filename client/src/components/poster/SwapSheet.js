import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, Text } from 'react-native';
import { swapSheetStyles as styles } from '../../styles/poster';
import { routeShape } from '../../utils/shapes';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

/** The ids with `id` in `slot`. If it had another slot, the two photos change places. */
const swapInto = (ids, slot, id) =>
  ids.map((other, at) => (at === slot ? id : (other === id && ids[slot]) || other));

/** Asks which of a poster's photos is to go, then which of the trip's takes its place. */
export function SwapSheet({ route, poster: { photoIds, photos }, onSwap, onClose }) {
  const [leaving, setLeaving] = useState(photos.length === 1 ? photos[0] : null);
  const all = route.stops.flatMap((stop) => stop.shotIds.map((id) => ({ id, stop })));

  function choose(photo) {
    if (!leaving) return setLeaving(photo);
    onSwap(swapInto(photoIds, leaving.slot, photo.id));
    return onClose();
  }

  return (
    <Sheet
      title={leaving ? 'Choose the new photo' : 'Swap which photo?'}
      isTall
      onClose={onClose}
      testID="swap-sheet"
    >
      <FlatList
        key={leaving?.id}
        numColumns={3}
        windowSize={5}
        data={leaving ? all : photos.filter(({ id }) => route.items[id])}
        renderItem={({ item: photo }) => (
          <Touchable
            aria-label={`Photo, ${photo.stop.name}`}
            style={styles.tile}
            onPress={() => choose(photo)}
            testID="swap-photo"
          >
            <TripPhoto tripId={route.id} item={route.items[photo.id]} style={styles.photo} />
            <Text style={styles.caption} numberOfLines={1}>
              {photo.stop.name}
            </Text>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

SwapSheet.propTypes = {
  route: routeShape.isRequired,
  poster: PropTypes.shape({ photoIds: PropTypes.array, photos: PropTypes.array }).isRequired,
  onSwap: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
