import { StyleSheet } from 'react-native';
import { colors, fonts, radius, row, space } from '../theme';

export const stackCountStyles = StyleSheet.create({
  badge: {
    ...row,
    backgroundColor: colors.primaryDark,
    borderRadius: radius.chip,
    bottom: 3,
    gap: 2,
    left: 3,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    position: 'absolute',
  },
  count: { color: colors.onPrimary, fontFamily: fonts.bold, fontSize: 11 },
});

export const stackLinkStyles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: space.sm },
});
