import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { photoSheetStyles as styles } from '../../styles/tripPage';
import { text } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TripPhoto } from '../photos/TripPhoto';

/** One photo, large. `onShow` takes the next to show, or null to close. */
export function PhotoSheet({ route, itemId, onShow }) {
  const ids = route.stops.flatMap((stop) => stop.shotIds);
  const at = ids.indexOf(itemId);
  if (at < 0) return null;
  const item = route.items[itemId];
  const step = (icon, label, id) => (
    <IconButton {...{ icon, label }} disabled={!id} onPress={() => onShow(id)} />
  );
  return (
    <Sheet
      isTall
      title={route.stops.find(({ id }) => id === item.stopId).name}
      onClose={() => onShow(null)}
    >
      <TripPhoto
        tripId={route.id}
        item={item}
        size="full"
        contentFit="contain"
        style={styles.photo}
      />
      <View style={styles.steps}>
        {step('chevron-back', 'Previous photo', ids[at - 1])}
        <Text style={text.secondary}>{`${at + 1} of ${ids.length}`}</Text>
        {step('chevron-forward', 'Next photo', ids[at + 1])}
      </View>
    </Sheet>
  );
}

PhotoSheet.propTypes = {
  route: PropTypes.object.isRequired,
  itemId: PropTypes.string.isRequired,
  onShow: PropTypes.func.isRequired,
};
