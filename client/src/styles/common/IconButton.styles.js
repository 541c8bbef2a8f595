import { StyleSheet } from 'react-native';
import { colors, shadow, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: TOUCH_SIZE / 2,
    height: TOUCH_SIZE,
    justifyContent: 'center',
    width: TOUCH_SIZE,
  },
  floating: { backgroundColor: colors.surface, ...shadow },
  disabled: { opacity: 0.4 },
});
