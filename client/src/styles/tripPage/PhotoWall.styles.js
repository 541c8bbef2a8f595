import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg - 2 },
  cell: { aspectRatio: 1, padding: 2, width: '33.33%' },
  photo: { borderRadius: 6, flex: 1 },
});
