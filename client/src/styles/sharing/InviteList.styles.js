import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.badge,
    borderColor: colors.badgeBorder,
    borderRadius: radius.sheet,
    borderWidth: 1,
    gap: space.md,
    marginVertical: space.xs,
    padding: space.lg,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  grow: { flex: 1 },
});
