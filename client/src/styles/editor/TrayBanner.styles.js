import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningSurface,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  count: { color: colors.warning },
  photo: { borderRadius: 8, height: 38, overflow: 'hidden', width: 38 },
});
