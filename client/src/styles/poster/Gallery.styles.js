import { StyleSheet } from 'react-native';
import { colors, fonts, radius, space } from '../../theme';

export const THUMBNAIL_WIDTH = 72;
export const CELL_WIDTH = 100;

export const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  cell: { width: CELL_WIDTH, alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderRadius: radius.chip, borderWidth: 2, borderColor: colors.surface },
  chosenRing: { borderColor: colors.primary },
  chosenName: { color: colors.primary, fontFamily: fonts.semibold },
  picture: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 3 / 4,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
});
