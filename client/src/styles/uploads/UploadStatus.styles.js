import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';

export const styles = StyleSheet.create({
  status: { gap: space.xs },
  progress: { gap: space.xs, paddingVertical: space.xs },
  bar: { borderRadius: 2, height: 4, overflow: 'hidden' },
  failure: { alignItems: 'center', flexDirection: 'row' },
  failureText: { ...text.label, color: colors.error, flex: 1 },
});
