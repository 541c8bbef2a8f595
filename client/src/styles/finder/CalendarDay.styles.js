import { StyleSheet } from 'react-native';
import { colors, fonts, radius, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
  },
  inside: { backgroundColor: colors.badgeBorder },
  end: { backgroundColor: colors.primary, borderRadius: radius.chip },
  endText: { color: colors.onPrimary, fontFamily: fonts.bold },
  disabled: { color: colors.outline },
});
