import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg },
  form: { gap: space.lg },
});
