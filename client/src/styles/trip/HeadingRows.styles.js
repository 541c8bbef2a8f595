import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: space.lg,
  },
  day: { borderTopColor: colors.hairline, borderTopWidth: 1, marginTop: space.sm },
  dayName: { ...text.heading, color: colors.primary },
  cityName: { ...text.label, flex: 1 },
});
