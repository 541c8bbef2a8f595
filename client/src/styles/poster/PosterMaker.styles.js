import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs },
  failure: { color: colors.error },
  finished: { flex: 1 },
});
