import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -4,
    marginTop: -12,
    minHeight: TOUCH_SIZE,
  },
  hint: { flex: 1 },
});
