import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { actionBarStyles as styles } from '../../styles/editor';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A row of labelled icon buttons, each `{ icon, label, onPress, disabled }`. */
export function ActionBar({ actions, color = colors.primaryDark, testID }) {
  return (
    <View style={styles.bar} testID={testID}>
      {actions.filter(Boolean).map(({ icon, label, onPress, disabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.action, disabled && styles.disabled]}
        >
          <Icon name={icon} size={22} color={color} />
          <Text style={[styles.label, { color }]} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

ActionBar.propTypes = {
  actions: PropTypes.array.isRequired,
  color: PropTypes.string,
  testID: PropTypes.string,
};
