import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
});
