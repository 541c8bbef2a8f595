import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: space.sm,
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
  },
  gap: { flex: 1, pointerEvents: 'none' },
});
