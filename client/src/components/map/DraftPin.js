import { View } from 'react-native';
import { mapStyleShape } from '../../drawing/map/shapes';
import { pinStyles as styles } from '../../styles/map';
import { TOUCH_SIZE } from '../../theme';
import { Icon } from '../common/Icon';

/** A pin not yet confirmed. Its tip is at the middle of its lower edge. */
export function DraftPin({ mapStyle }) {
  return (
    <View style={styles.frame} testID="draft-pin" accessible role="img" aria-label="Dropped pin">
      <Icon name="location" size={TOUCH_SIZE} color={mapStyle.colors.label} />
    </View>
  );
}

DraftPin.propTypes = { mapStyle: mapStyleShape.isRequired };
