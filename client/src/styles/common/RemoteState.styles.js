import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  loading: { flex: 1, padding: space.xl },
});
