import { StyleSheet } from 'react-native';
import { text } from '../../theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 56,
    flexShrink: 1,
  },
  label: { ...text.label, fontSize: 12 },
  disabled: { opacity: 0.4 },
});
