import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  people: { columnGap: space.lg, flexDirection: 'row', flexWrap: 'wrap', minHeight: TOUCH_SIZE },
  person: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
});
