import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  tile: { flex: 1 },
  selected: { backgroundColor: colors.badge, padding: space.xs },
  photo: { flex: 1 },
  selectedPhoto: { borderRadius: radius.chip },
  check: { position: 'absolute', right: space.sm, top: space.sm },
  video: {
    alignItems: 'center',
    backgroundColor: colors.title,
    borderRadius: radius.chip,
    bottom: space.sm,
    flexDirection: 'row',
    gap: space.xs,
    left: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 3,
    position: 'absolute',
  },
  length: { color: colors.onPrimary, fontSize: 11 },
  favorite: {
    height: TOUCH_SIZE,
    left: 0,
    padding: space.sm,
    position: 'absolute',
    top: 0,
    width: TOUCH_SIZE,
  },
  heart: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: 12,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
});
