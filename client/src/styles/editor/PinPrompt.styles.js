import { StyleSheet } from 'react-native';
import { card, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  prompt: {
    ...card,
    gap: space.md,
    left: space.lg,
    padding: space.lg,
    position: 'absolute',
    right: space.lg,
  },
  head: { flexDirection: 'row', gap: space.md },
  photo: { borderRadius: radius.chip, height: 72, overflow: 'hidden', width: 72 },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
