import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { inShowingOrder } from '#core/route';
import { photoStripStyles as styles } from '../../styles/trip';
import { formatNumber } from '../../utils/format';
import { routeShape } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { StackCount } from '../photos/StackCount';
import { TripPhoto } from '../photos/TripPhoto';

const SLOTS = 5;

/** The best few of a stop's photos, and how many more there are. */
export function PhotoStrip({ route, stop, onPhotoPress, onMorePress }) {
  const { shotIds, bestIds, name } = stop;
  const best = shotIds.length > SLOTS ? bestIds.slice(0, SLOTS - 1) : shotIds;
  const shown = inShowingOrder(best, stop, route.items);
  const more = shotIds.length - shown.length;
  const Slot = onPhotoPress ? Touchable : View;
  return (
    <View style={styles.strip}>
      {shown.map((id, at) => (
        <Slot
          key={id}
          style={styles.slot}
          aria-label={`Photo ${at + 1}, ${name}`}
          onPress={onPhotoPress && (() => onPhotoPress(id))}
          testID="strip-photo"
        >
          <TripPhoto tripId={route.id} item={route.items[id]} size="thumb" style={styles.photo} />
          <StackCount item={route.items[id]} />
        </Slot>
      ))}
      {more > 0 ? (
        <Slot style={styles.slot} aria-label={`${more} more, ${name}`} onPress={onMorePress}>
          <Text style={styles.more}>+{formatNumber(more)}</Text>
        </Slot>
      ) : null}
    </View>
  );
}

PhotoStrip.propTypes = {
  route: routeShape.isRequired,
  stop: PropTypes.object.isRequired,
  onPhotoPress: PropTypes.func,
  onMorePress: PropTypes.func,
};
