import { StyleSheet } from 'react-native';
import { card, colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  card,
  cover: {
    alignItems: 'center',
    backgroundColor: colors.badge,
    borderTopLeftRadius: radius.sheet - 1,
    borderTopRightRadius: radius.sheet - 1,
    height: 170,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  photo: { height: '100%', width: '100%' },
  status: { left: space.md, position: 'absolute', top: space.md },
  words: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});
