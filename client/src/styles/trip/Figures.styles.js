import { StyleSheet } from 'react-native';
import { colors, radius, space, text } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: {
    alignItems: 'center',
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    flex: 1,
    paddingVertical: 6,
  },
  number: { ...text.title, fontSize: 17 },
});
