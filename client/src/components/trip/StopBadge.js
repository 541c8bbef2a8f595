import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { stopBadgeStyles as styles } from '../../styles/trip';

/** A stop's number, as its pin on the map shows it. */
export function StopBadge({ order, isSelected }) {
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      <Text allowFontScaling={false} style={[styles.number, isSelected && styles.selectedNumber]}>
        {order + 1}
      </Text>
    </View>
  );
}

StopBadge.propTypes = { order: PropTypes.number.isRequired, isSelected: PropTypes.bool };
