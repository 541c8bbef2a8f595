import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  photo: { borderRadius: radius.chip, height: 72, width: 72 },
  inert: { pointerEvents: 'none' },
  checkbox: { borderRadius: 6, height: 24, width: 24 },
});
