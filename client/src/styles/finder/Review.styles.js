import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  review: { flex: 1 },
  head: { gap: 2, padding: space.lg, paddingBottom: space.md },
});
