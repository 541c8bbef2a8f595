import { StyleSheet } from 'react-native';
import { card, space } from '../../theme';

export const styles = StyleSheet.create({
  prompt: {
    ...card,
    gap: space.sm,
    left: space.lg,
    padding: space.lg,
    position: 'absolute',
    right: space.lg,
  },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
