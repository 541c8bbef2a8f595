import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  track: { borderRadius: 4, height: 8 },
  failure: { color: colors.error },
});
