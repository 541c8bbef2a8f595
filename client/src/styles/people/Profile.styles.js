import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingBottom: space.md },
});
