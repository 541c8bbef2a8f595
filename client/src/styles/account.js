import { StyleSheet } from 'react-native';
import { centred, colors, fonts, radius, row, space } from '../theme';

export const avatarStyles = StyleSheet.create({
  circle: {
    ...centred,
    backgroundColor: colors.badgeBorder,
    borderRadius: 999,
    overflow: 'hidden',
  },
  initial: { color: colors.primaryDark, fontFamily: fonts.bold },
  picture: StyleSheet.absoluteFillObject,
  unsaved: { backgroundColor: colors.surface },
});

export const formErrorStyles = StyleSheet.create({
  box: {
    ...row,
    backgroundColor: colors.badge,
    borderRadius: radius.button,
    gap: space.sm,
    padding: space.md,
  },
  message: { color: colors.error, flex: 1 },
});

export const passwordSheetStyles = StyleSheet.create({ fields: { gap: space.lg } });

export const profileFormStyles = StyleSheet.create({
  picture: { alignItems: 'center', alignSelf: 'center', gap: space.sm },
  link: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
});

export const welcomePageStyles = StyleSheet.create({
  page: { backgroundColor: colors.primary, flex: 1 },
  centre: { ...centred, flexGrow: 1, padding: space.xl },
  column: { gap: space.lg, maxWidth: 400, width: '100%' },
  words: { gap: space.xs, marginBottom: space.xs },
  lead: { color: colors.onPrimaryMuted },
});
