import { StyleSheet } from 'react-native';
import { colors, fonts, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.input,
    borderWidth: 1,
    color: colors.title,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: 48,
    paddingHorizontal: space.lg,
  },
  invalid: { borderColor: colors.error },
  error: { color: colors.error },
  onPrimary: { color: colors.onPrimary },
});
