import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, flex: 1 },
  header: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    flexDirection: 'row',
    gap: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.sm,
  },
  tabHeader: { paddingLeft: space.lg },
  title: { flex: 1, lineHeight: TOUCH_SIZE },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
