import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';

export const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  header: { gap: space.sm, paddingHorizontal: space.lg },
  empty: { ...text.body, color: colors.secondary, padding: space.lg, textAlign: 'center' },
  actions: { borderTopColor: colors.border, borderTopWidth: 1 },
});
