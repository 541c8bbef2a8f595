import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  press: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', top: 0, left: 0 },
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: colors.chip,
  },
});
