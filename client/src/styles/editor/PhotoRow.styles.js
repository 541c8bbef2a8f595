import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: space.md },
  photo: { borderRadius: radius.chip, height: 60, overflow: 'hidden', width: 60 },
  words: { flex: 1, gap: 2 },
});
