import { StyleSheet } from 'react-native';
import { fonts, radius, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  button: { borderRadius: radius.button },
  content: { minHeight: TOUCH_SIZE + 2 },
  label: { fontFamily: fonts.semibold, fontSize: 15, letterSpacing: 0 },
});
