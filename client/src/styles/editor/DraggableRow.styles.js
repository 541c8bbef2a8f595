import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  row: { borderRadius: radius.chip, flexDirection: 'row' },
  lifted: { backgroundColor: colors.badge },
  handle: { alignItems: 'center', justifyContent: 'center', width: TOUCH_SIZE + 8 },
});
