import { StyleSheet } from 'react-native';
import { colors, radius, space, text } from '../../theme';

export const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  slot: {
    alignItems: 'center',
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    flexShrink: 1,
    height: 56,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  photo: { height: '100%', width: '100%' },
  more: text.label,
});
