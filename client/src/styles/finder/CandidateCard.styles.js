import { StyleSheet } from 'react-native';
import { card, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  card: { ...card, gap: space.md, padding: space.md },
  head: { alignItems: 'center', flexDirection: 'row', paddingLeft: space.xs },
  words: { flex: 1, gap: 2 },
  strip: { flexDirection: 'row', gap: '2%' },
  photo: { aspectRatio: 1, borderRadius: radius.chip, width: '23.5%' },
});
