import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { styles } from '../styles/map/Pin.styles';
import { TOUCH_SIZE } from '../theme';
import { mapStyleShape } from './shapes';

/** A pin not yet confirmed. Its tip is at the middle of its lower edge. */
export function DraftPin({ mapStyle }) {
  return (
    <View style={styles.frame} testID="draft-pin" accessible role="img" aria-label="Dropped pin">
      <Icon name="location" size={TOUCH_SIZE} color={mapStyle.colors.label} />
    </View>
  );
}

DraftPin.propTypes = { mapStyle: mapStyleShape.isRequired };
