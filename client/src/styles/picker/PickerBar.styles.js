import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  count: { flex: 1 },
});
