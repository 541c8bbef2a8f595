import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
  },
  message: { color: colors.error, flex: 1 },
});
