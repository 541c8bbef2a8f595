import { StyleSheet } from 'react-native';
import { text } from '../../theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { alignItems: 'center', flex: 1, gap: 2, justifyContent: 'center', minHeight: 56 },
  label: { ...text.label, fontSize: 12 },
  disabled: { opacity: 0.4 },
});
