import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useUploadState } from '../../stores/uploads';
import { photoRowStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { placementWords, takenWords } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { StackCount } from '../photos/StackCount';
import { TripPhoto } from '../photos/TripPhoto';

export const PHOTO_ROW_HEIGHT = 68;

/** The props that let a FlatList of these rows skip measuring them. */
export const PHOTO_LIST = {
  keyExtractor: (id) => id,
  getItemLayout: (_, index) => ({
    index,
    length: PHOTO_ROW_HEIGHT,
    offset: index * PHOTO_ROW_HEIGHT,
  }),
  maxToRenderPerBatch: 8,
  windowSize: 9,
};

/** A thumbnail with when it was taken and how it was placed. `isVersion` is for a stack's own list. */
export function PhotoRow({ route, itemId, title, detail, isVersion, ...rest }) {
  const item = route.items[itemId];
  const hasFailed = useUploadState(route.id, itemId) === 'failed';
  return (
    <Touchable style={[styles.row, { height: PHOTO_ROW_HEIGHT }]} testID="photo-row" {...rest}>
      <View>
        <TripPhoto tripId={route.id} item={item} size="thumb" style={styles.photo} />
        {isVersion ? null : <StackCount item={item} />}
      </View>
      <View style={styles.words}>
        <Text style={text.heading} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title ?? takenWords(route, item)}
        </Text>
        <Text style={text.secondary} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {hasFailed ? 'Could not be uploaded' : (detail ?? placementWords(item))}
        </Text>
      </View>
      {item.isFavorite ? <Icon name="heart" /> : null}
    </Touchable>
  );
}

PhotoRow.propTypes = {
  route: routeShape.isRequired,
  itemId: PropTypes.string.isRequired,
  title: PropTypes.string,
  detail: PropTypes.string,
  isVersion: PropTypes.bool,
};
