import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  notes: { backgroundColor: colors.chip, paddingBottom: space.sm, paddingHorizontal: space.lg },
});
