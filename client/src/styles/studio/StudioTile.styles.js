import { StyleSheet } from 'react-native';
import { card, colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  tile: { ...card, alignItems: 'center', flexDirection: 'row', gap: space.md, padding: space.md },
  art: { backgroundColor: colors.badge, borderRadius: radius.button, padding: space.xs },
  words: { flex: 1, gap: space.xs },
});
