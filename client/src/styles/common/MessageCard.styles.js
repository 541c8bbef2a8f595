import { StyleSheet } from 'react-native';
import { card, colors, space } from '../../theme';

export const styles = StyleSheet.create({
  centre: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.xl },
  above: { marginBottom: space.sm, maxWidth: 400, width: '100%' },
  card: {
    ...card,
    alignItems: 'center',
    gap: space.md,
    maxWidth: 400,
    padding: space.xl,
    width: '100%',
  },
  centred: { textAlign: 'center' },
  message: { color: colors.secondary },
  buttons: { alignSelf: 'stretch', gap: space.sm, marginTop: space.xs },
});
