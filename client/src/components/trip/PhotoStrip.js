import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { photoStripStyles as styles } from '../../styles/trip';
import { formatNumber } from '../../utils/format';
import { idList, routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { TripPhoto } from '../photos/TripPhoto';

const SLOTS = 5;

/** The first few of some photos, and how many more there are. */
export function PhotoStrip({ route, itemIds, label, onPhotoPress, onMorePress }) {
  const shown = itemIds.length > SLOTS ? itemIds.slice(0, SLOTS - 1) : itemIds;
  const more = itemIds.length - shown.length;
  const Slot = onPhotoPress ? Touchable : View;
  return (
    <View style={styles.strip}>
      {shown.map((id, at) => (
        <Slot
          key={id}
          style={styles.slot}
          aria-label={`Photo ${at + 1}, ${label}`}
          onPress={onPhotoPress && (() => onPhotoPress(id))}
          testID="strip-photo"
        >
          <TripPhoto tripId={route.id} item={route.items[id]} size="thumb" style={styles.photo} />
        </Slot>
      ))}
      {more > 0 ? (
        <Slot style={styles.slot} aria-label={`${more} more, ${label}`} onPress={onMorePress}>
          <Text style={styles.more}>+{formatNumber(more)}</Text>
        </Slot>
      ) : null}
    </View>
  );
}

PhotoStrip.propTypes = {
  route: routeShape.isRequired,
  itemIds: idList.isRequired,
  label: PropTypes.string.isRequired,
  onPhotoPress: PropTypes.func,
  onMorePress: PropTypes.func,
};
