import { StyleSheet } from 'react-native';
import { bottomCard, colors, radius, row, space, TOUCH_SIZE } from '../theme';

export const photoSheetStyles = StyleSheet.create({
  photo: { flex: 1, marginHorizontal: -space.lg },
  steps: { ...row, justifyContent: 'space-between' },
});

export const photoWallStyles = StyleSheet.create({
  row: { paddingHorizontal: space.lg - 2 },
  cell: { aspectRatio: 1, padding: 2, width: '50%' },
  photo: { borderRadius: 6, flex: 1 },
});

export const tripBylineStyles = StyleSheet.create({
  people: { columnGap: space.lg, flexDirection: 'row', flexWrap: 'wrap', minHeight: TOUCH_SIZE },
  person: { ...row, gap: space.sm, maxWidth: '100%', minHeight: TOUCH_SIZE },
  name: { flexShrink: 1 },
});

export const SHEET_OVERLAP = radius.sheet;

export const tripPageStyles = StyleSheet.create({
  page: { backgroundColor: colors.surface, flex: 1 },
  map: { height: '38%', overflow: 'hidden' },
  sheet: { ...bottomCard, flex: 1, marginTop: -SHEET_OVERLAP, overflow: 'hidden' },
  header: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
  views: { flexDirection: 'row', gap: space.sm },
});

export const tripPageControlsStyles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: 0,
    padding: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  actions: { flexDirection: 'row', gap: space.sm },
});

export const tripPageHeadingStyles = StyleSheet.create({
  heading: { gap: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
