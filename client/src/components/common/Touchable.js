import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { pressed } from '../../theme';
import { guardPress } from './doubleTap';

/**
 * A button without a look of its own, which dims while it is pressed. A double tap presses it once,
 * unless it is a checkbox or `repeats`, as Next and Zoom in do.
 */
export function Touchable({ style, onPress, role = 'button', repeats, isSelected, ...rest }) {
  return (
    <Pressable
      role={role}
      // A phone calls such a button selected, and a browser pressed.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={(state) => [style, state.pressed && pressed]}
      onPress={guardPress(onPress, repeats || role === 'checkbox')}
      {...rest}
    />
  );
}

Touchable.propTypes = {
  style: PropTypes.any,
  onPress: PropTypes.func,
  role: PropTypes.string,
  repeats: PropTypes.bool,
  isSelected: PropTypes.bool,
};
