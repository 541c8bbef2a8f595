import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  heading: { gap: space.md },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
