import { StyleSheet } from 'react-native';
import { centred, colors, radius, row, space, TOUCH_SIZE } from '../theme';

export const exportControlsStyles = StyleSheet.create({
  failure: { color: colors.error },
});

export const finishedVideoStyles = StyleSheet.create({
  video: { height: '100%', width: '100%' },
});

export const mapSwatchStyles = StyleSheet.create({
  sea: { borderColor: colors.border, borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
  land: { ...centred, borderTopLeftRadius: 14, height: 18, marginLeft: 6, marginTop: 6, width: 18 },
  route: { borderRadius: 2, height: 3, transform: [{ rotate: '-40deg' }], width: 13 },
});

export const playBarStyles = StyleSheet.create({
  bar: {
    ...row,
    backgroundColor: colors.chip,
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  slider: { flex: 1, height: TOUCH_SIZE },
  clock: { fontVariant: ['tabular-nums'] },
});

export const previewStyles = StyleSheet.create({
  notes: { backgroundColor: colors.chip, paddingBottom: space.sm, paddingHorizontal: space.lg },
});

export const screeningStyles = StyleSheet.create({
  hall: { backgroundColor: colors.chip, flex: 1, minHeight: 180, padding: space.sm },
  room: { ...centred, flex: 1 },
  frame: {
    backgroundColor: colors.viewer,
    borderRadius: radius.button,
    overflow: 'hidden',
    position: 'absolute',
  },
});

export const videoOptionsStyles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '42%' },
  rows: { gap: space.sm, paddingVertical: space.sm },
  row: row,
  title: { flexShrink: 0, paddingLeft: space.lg, paddingRight: space.sm, width: 96 },
  choices: { gap: space.sm, paddingRight: space.lg },
});
