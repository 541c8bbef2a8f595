import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  row: { flex: 1, paddingBottom: space.sm, paddingHorizontal: space.lg },
  selected: { backgroundColor: colors.badge },
  head: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  photos: { marginLeft: 34 + space.md },
});
