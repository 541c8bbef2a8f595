import { StyleSheet } from 'react-native';
import { centred, colors, fonts, radius, shadow, space, text } from '../theme';

export const fittedPosterStyles = StyleSheet.create({
  room: { ...centred, flex: 1, overflow: 'hidden', backgroundColor: colors.chip },
  sheet: {
    position: 'absolute',
    aspectRatio: 3 / 4,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    ...shadow,
  },
});

export const THUMBNAIL_WIDTH = 72;

export const galleryStyles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  cell: { alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderRadius: radius.chip, borderWidth: 2, borderColor: colors.surface },
  chosenRing: { borderColor: colors.primary },
  name: { ...text.secondary, fontSize: 12 },
  chosenName: { color: colors.primary, fontFamily: fonts.semibold },
  picture: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 3 / 4,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
});

export const posterExportStyles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', top: 0, left: 0 },
  cover: { ...centred, flex: 1, gap: space.lg, backgroundColor: colors.chip },
});

export const posterMakerStyles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.md, paddingTop: space.xs },
  failure: { color: colors.error },
  finished: { flex: 1 },
  note: { ...text.label, paddingHorizontal: space.lg, paddingTop: space.xs, textAlign: 'center' },
  swap: { position: 'absolute', right: space.sm, top: space.sm },
});

export const swapSheetStyles = StyleSheet.create({
  tile: { gap: 2, padding: space.xs, width: '33.33%' },
  photo: { aspectRatio: 1, borderRadius: radius.chip, overflow: 'hidden', width: '100%' },
  caption: { ...text.secondary, textAlign: 'center' },
});
