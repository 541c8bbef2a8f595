import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  hall: { backgroundColor: colors.chip, flex: 1, minHeight: 180, padding: space.sm },
  room: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  frame: {
    backgroundColor: colors.viewer,
    borderRadius: radius.button,
    overflow: 'hidden',
    position: 'absolute',
  },
});
