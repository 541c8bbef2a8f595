import { StyleSheet } from 'react-native';
import { colors, radius, row, space } from '../theme';

export const nextStepStyles = StyleSheet.create({
  banner: {
    ...row,
    backgroundColor: colors.badge,
    borderColor: colors.badgeBorder,
    borderRadius: radius.button,
    borderWidth: 1,
    gap: space.md,
    minHeight: 54,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});

export const suggestionStyles = StyleSheet.create({
  card: {
    ...row,
    alignItems: 'flex-start',
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    gap: space.md,
    paddingVertical: space.md,
  },
  body: { flex: 1, gap: space.xs },
  foot: { ...row, flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  photos: { ...row, flexGrow: 1, gap: space.xs },
  photo: { borderRadius: 8, height: 44, overflow: 'hidden', width: 44 },
  answers: { ...row, gap: space.sm },
  answer: { justifyContent: 'center', minWidth: 56 },
});
