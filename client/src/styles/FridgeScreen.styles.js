import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';

export const styles = StyleSheet.create({
  door: { backgroundColor: colors.chip },
  magnets: { gap: space.lg, paddingHorizontal: space.sm, paddingVertical: space.xl },
  spot: { width: '33.33%' },
});
