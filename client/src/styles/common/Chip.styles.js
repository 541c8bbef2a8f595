import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  choice: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: space.md },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
