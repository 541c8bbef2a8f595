import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme';
import { styles as iconBadge } from '../common/IconBadge.styles';

export const styles = StyleSheet.create({
  badge: { ...iconBadge.badge, height: 34, width: 34 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  number: { color: colors.primaryDark, fontFamily: fonts.bold, fontSize: 13 },
  selectedNumber: { color: colors.onPrimary },
});
