import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    borderColor: colors.secondary,
    borderRadius: 12,
    borderWidth: 2,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  onPhoto: { borderColor: colors.onPrimary, boxShadow: `0 0 3px ${colors.scrim}` },
});
