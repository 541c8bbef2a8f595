import PropTypes from 'prop-types';
import { FlatList } from 'react-native';
import { photoWallStyles as styles } from '../../styles/tripPage';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

const COLUMNS = 2;
const KINDS = { photo: 'Photo', video: 'Video' };

/** Every photo on the route, in travel order. A stack shows as its best file. */
export function PhotoWall({ route, header, onPhotoPress }) {
  const photos = route.stops.flatMap((stop) =>
    stop.shotIds.map((id, at) => ({
      id,
      label: `${KINDS[route.items[id].kind]} ${at + 1}, ${stop.name}`,
    })),
  );
  return (
    <FlatList
      data={photos}
      numColumns={COLUMNS}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={header}
      columnWrapperStyle={styles.row}
      renderItem={({ item: { id, label } }) => (
        <Touchable
          aria-label={label}
          style={styles.cell}
          onPress={() => onPhotoPress(id)}
          testID="page-photo"
        >
          <TripPhoto tripId={route.id} item={route.items[id]} size="thumb" style={styles.photo} />
        </Touchable>
      )}
    />
  );
}

PhotoWall.propTypes = {
  route: PropTypes.object.isRequired,
  header: PropTypes.element,
  onPhotoPress: PropTypes.func.isRequired,
};
