import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.badgeBorder,
    borderRadius: 999,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initial: { color: colors.primaryDark, fontFamily: fonts.bold },
  picture: StyleSheet.absoluteFillObject,
});
