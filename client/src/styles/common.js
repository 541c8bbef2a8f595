import { StyleSheet } from 'react-native';
import {
  bottomCard,
  card,
  centred,
  colors,
  disc,
  fonts,
  radius,
  row,
  shadow,
  space,
  TOUCH_SIZE,
} from '../theme';

export const loadingScreenStyles = StyleSheet.create({
  page: { backgroundColor: colors.primary, flex: 1, justifyContent: 'center' },
});

export const buttonStyles = StyleSheet.create({
  button: { borderRadius: radius.button },
  content: { minHeight: TOUCH_SIZE + 2 },
  label: { fontFamily: fonts.semibold, fontSize: 15, letterSpacing: 0 },
});

export const chipStyles = StyleSheet.create({
  chip: {
    ...row,
    alignSelf: 'flex-start',
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  choice: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: space.md },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

export const doubleTapStyles = StyleSheet.create({
  shield: { height: TOUCH_SIZE, position: 'absolute', width: TOUCH_SIZE },
});

export const iconBadgeStyles = StyleSheet.create({
  badge: {
    ...centred,
    backgroundColor: colors.badge,
    borderColor: colors.badgeBorder,
    borderRadius: 999,
    borderWidth: 1,
  },
});

export const iconButtonStyles = StyleSheet.create({
  button: disc(TOUCH_SIZE),
  floating: { backgroundColor: colors.surface, ...shadow },
  disabled: { opacity: 0.4 },
});

export const layerStyles = StyleSheet.create({
  layer: { flex: 1 },
});

export const listRowStyles = StyleSheet.create({
  row: {
    ...row,
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
});

export const messageCardStyles = StyleSheet.create({
  centre: { ...centred, flexGrow: 1, padding: space.xl },
  above: { marginBottom: space.sm, maxWidth: 400, width: '100%' },
  card: {
    ...card,
    alignItems: 'center',
    gap: space.md,
    maxWidth: 400,
    padding: space.xl,
    width: '100%',
  },
  centred: { textAlign: 'center' },
  message: { color: colors.secondary },
  buttons: { alignSelf: 'stretch', gap: space.sm, marginTop: space.xs },
});

export const noticeBarStyles = StyleSheet.create({
  action: { minHeight: TOUCH_SIZE },
});

export const pageStyles = StyleSheet.create({
  page: { backgroundColor: colors.surface, flex: 1 },
  header: {
    ...row,
    backgroundColor: colors.primary,
    gap: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.sm,
  },
  tabHeader: { paddingLeft: space.lg },
  title: { flex: 1, lineHeight: TOUCH_SIZE },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

export const progressBarStyles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: 3, height: 6 },
});

export const remoteStateStyles = StyleSheet.create({
  loading: { flex: 1, padding: space.xl },
});

export const sheetStyles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    ...bottomCard,
    flexShrink: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  tall: { flex: 1 },
  head: { ...row, marginRight: -space.sm },
  title: { flex: 1, paddingVertical: space.sm },
});

export const textFieldStyles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.input,
    borderWidth: 1,
    color: colors.title,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: 48,
    paddingHorizontal: space.lg,
  },
  invalid: { borderColor: colors.error },
  error: { color: colors.error },
  onPrimary: { color: colors.onPrimary },
});

export const photoStyles = StyleSheet.create({
  frame: { ...centred, backgroundColor: colors.chip, overflow: 'hidden' },
  clear: { backgroundColor: 'transparent' },
});

export const offScreenStyles = StyleSheet.create({
  sheet: { left: -10_000, position: 'absolute', top: 0 },
});
