import { StyleSheet } from 'react-native';
import {
  bottomCard,
  card,
  centred,
  colors,
  fonts,
  radius,
  row,
  space,
  text,
  TOUCH_SIZE,
} from '../theme';

export const actionBarStyles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { ...centred, flexGrow: 1, gap: 2, minHeight: 56, flexShrink: 1 },
  label: { ...text.label, fontSize: 12 },
  disabled: { opacity: 0.4 },
});

export const chooseStopStyles = StyleSheet.create({
  heading: { ...text.label, color: colors.primary, marginTop: space.md },
});

export const clockSheetStyles = StyleSheet.create({
  camera: { borderTopColor: colors.hairline, borderTopWidth: 1, gap: 6, paddingVertical: space.md },
  line: { ...row, flexWrap: 'wrap', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  steps: { ...row, gap: 6 },
  step: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
});

export const draggableRowStyles = StyleSheet.create({
  row: { borderRadius: radius.chip, flexDirection: 'row' },
  lifted: { backgroundColor: colors.badge },
  handle: { ...centred, width: TOUCH_SIZE + 8 },
});

export const drawerStyles = StyleSheet.create({
  drawer: { ...bottomCard, bottom: 0, left: 0, position: 'absolute', right: 0 },
  head: { paddingBottom: space.sm, paddingHorizontal: space.lg },
  grip: {
    alignSelf: 'center',
    backgroundColor: colors.outline,
    borderRadius: 2,
    height: 4,
    marginTop: space.sm,
    width: 36,
  },
});

export const editorStyles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});

export const editorControlsStyles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: space.sm,
    left: space.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.md,
  },
  gap: { flex: 1, pointerEvents: 'none' },
});

export const largePhotoStyles = StyleSheet.create({
  photo: { marginBottom: space.sm, width: '100%' },
});

export const nameChoicesStyles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  choices: { ...row, flexWrap: 'wrap', gap: space.sm },
  choice: { maxWidth: '100%' },
});

export const photoRowStyles = StyleSheet.create({
  row: { ...row, flexGrow: 1, flexShrink: 1, gap: space.md },
  photo: { borderRadius: radius.chip, height: 60, overflow: 'hidden', width: 60 },
  words: { flex: 1, gap: 2 },
});

export const photoViewerStyles = StyleSheet.create({
  viewer: { backgroundColor: colors.viewer, flex: 1 },
  bar: { ...row, padding: space.sm },
  title: { ...text.heading, color: colors.onPrimary, flex: 1 },
  stage: { flex: 1 },
  photo: { backgroundColor: colors.viewer, flex: 1 },
  caption: { ...row, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  placement: { ...text.heading, color: colors.onPrimary },
  detail: { ...text.secondary, color: colors.outline },
});

export const pinPromptStyles = StyleSheet.create({
  prompt: {
    ...card,
    gap: space.md,
    left: space.lg,
    padding: space.lg,
    position: 'absolute',
    right: space.lg,
  },
  head: { flexDirection: 'row', gap: space.md },
  photo: { borderRadius: radius.chip, height: 72, overflow: 'hidden', width: 72 },
  words: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});

export const routeListStyles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  header: { gap: space.sm, paddingHorizontal: space.lg },
  empty: { ...text.body, color: colors.secondary, padding: space.lg, textAlign: 'center' },
  actions: { borderTopColor: colors.border, borderTopWidth: 1 },
});

export const trayBannerStyles = StyleSheet.create({
  banner: {
    ...row,
    backgroundColor: colors.warningSurface,
    borderRadius: radius.button,
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  count: { color: colors.warning },
  photo: { borderRadius: 8, height: 38, overflow: 'hidden', width: 38 },
});

export const trayHeadingStyles = StyleSheet.create({
  heading: { ...row, gap: space.md, marginTop: space.sm, minHeight: TOUCH_SIZE, padding: space.xs },
  words: { flex: 1 },
});

export const traySheetStyles = StyleSheet.create({
  head: { ...row, marginBottom: -4, marginTop: -12, minHeight: TOUCH_SIZE },
  hint: { flex: 1 },
});

export const trayTileStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  more: { ...centred, backgroundColor: colors.chip },
  tile: { gap: 2, padding: space.xs, width: '33.33%' },
  photo: { aspectRatio: 1, borderRadius: radius.chip, overflow: 'hidden', width: '100%' },
  check: { position: 'absolute', right: 10, top: 10 },
  caption: { ...text.secondary, fontSize: 12, textAlign: 'center' },
});

export const tripHeadingStyles = StyleSheet.create({
  heading: { ...row, marginRight: -space.sm, marginTop: 6 },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
  titleLine: { ...row, gap: 6 },
  mark: { color: colors.primary, fontFamily: fonts.semibold },
  title: { flexShrink: 1 },
});

export const uploadStatusStyles = StyleSheet.create({
  status: { gap: space.xs },
  progress: { gap: space.xs, paddingVertical: space.xs },
  failure: row,
  failureText: { ...text.label, color: colors.error, flex: 1 },
});
