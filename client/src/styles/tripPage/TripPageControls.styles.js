import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: 0,
    padding: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  actions: { flexDirection: 'row', gap: space.sm },
});
