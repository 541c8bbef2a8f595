import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderColor: colors.badgeBorder,
    borderRadius: 999,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
