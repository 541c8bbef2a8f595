import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.chip,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  slider: { flex: 1, height: TOUCH_SIZE },
  clock: { fontVariant: ['tabular-nums'] },
});
