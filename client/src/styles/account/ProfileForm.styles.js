import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  picture: { alignItems: 'center', alignSelf: 'center', gap: space.sm },
  link: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
});
