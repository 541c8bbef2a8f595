import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  clear: { position: 'absolute', right: space.xs, top: space.xl },
});
