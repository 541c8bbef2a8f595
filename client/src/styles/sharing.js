import { StyleSheet } from 'react-native';
import { colors, pressed, radius, row, space } from '../theme';

export const inviteListStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.badge,
    borderColor: colors.badgeBorder,
    borderRadius: radius.sheet,
    borderWidth: 1,
    gap: space.md,
    marginVertical: space.xs,
    padding: space.lg,
  },
  row: { ...row, gap: space.md },
  grow: { flex: 1 },
});

export const sharingPanelStyles = StyleSheet.create({
  panel: { gap: space.xl },
  section: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
  busy: pressed,
});
