import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  row: { paddingBottom: space.lg, paddingHorizontal: 10 },
  tile: { gap: 2, paddingHorizontal: 6, width: '50%' },
  cover: {
    alignItems: 'center',
    aspectRatio: 1.15,
    backgroundColor: colors.badge,
    borderRadius: radius.input,
    justifyContent: 'center',
    marginBottom: space.xs,
    overflow: 'hidden',
  },
  photo: StyleSheet.absoluteFillObject,
  mark: { left: space.sm, position: 'absolute', top: space.sm },
  empty: { paddingHorizontal: space.lg },
});
