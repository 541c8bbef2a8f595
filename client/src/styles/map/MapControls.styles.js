import { StyleSheet } from 'react-native';
import { colors, fonts, shadow, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
  legend: {
    alignItems: 'flex-start',
    bottom: space.xs,
    left: space.md,
    pointerEvents: 'none',
    position: 'absolute',
  },
  credit: {
    fontFamily: fonts.regular,
    fontSize: 8,
    marginTop: 2,
    borderRadius: 3,
    paddingHorizontal: 2,
  },
  aboveLogo: { bottom: 34 },
  buttons: {
    bottom: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
  },
  zoom: { backgroundColor: colors.surface, borderRadius: TOUCH_SIZE / 2, ...shadow },
  divider: { backgroundColor: colors.border, height: 1, marginHorizontal: space.sm },
});
