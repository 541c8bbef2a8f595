import { StyleSheet } from 'react-native';
import { centred, colors, disc, radius, row, space, text, TOUCH_SIZE } from '../theme';

export const buildProgressStyles = StyleSheet.create({
  page: { ...centred, backgroundColor: colors.primary, flex: 1, gap: space.lg, padding: space.xl },
  centred: { textAlign: 'center' },
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.primaryDark,
    borderRadius: 4,
    height: 8,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.onPrimary, flex: 1 },
  step: { ...text.body, color: colors.onPrimary, fontVariant: ['tabular-nums'] },
  cancel: { height: 48, marginTop: space.lg },
});

export const leftOutStyles = StyleSheet.create({
  list: { padding: space.lg },
});

export const assetTileStyles = StyleSheet.create({
  tile: { flex: 1 },
  selected: { backgroundColor: colors.badge, padding: space.xs },
  photo: { flex: 1 },
  selectedPhoto: { borderRadius: radius.chip },
  check: { position: 'absolute', right: space.sm, top: space.sm },
  known: { opacity: 0.45 },
  badges: {
    alignItems: 'flex-start',
    bottom: space.sm,
    gap: 2,
    left: space.sm,
    position: 'absolute',
  },
  badge: {
    ...row,
    backgroundColor: colors.title,
    borderRadius: radius.chip,
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  badgeText: { ...text.label, color: colors.onPrimary, fontSize: 11 },
  favorite: {
    height: TOUCH_SIZE,
    left: 0,
    padding: space.sm,
    position: 'absolute',
    top: 0,
    width: TOUCH_SIZE,
  },
  heart: { ...disc(24), backgroundColor: colors.surface },
});

export const bannerStyles = StyleSheet.create({
  banner: {
    ...row,
    backgroundColor: colors.warningSurface,
    minHeight: TOUCH_SIZE,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  message: { color: colors.warning, flex: 1 },
});

export const checkMarkStyles = StyleSheet.create({
  ring: { ...disc(24), borderColor: colors.secondary, borderWidth: 2 },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  onPhoto: { borderColor: colors.onPrimary, boxShadow: `0 0 3px ${colors.scrim}` },
});

export const confirmPickSheetStyles = StyleSheet.create({
  buttons: { gap: space.xs },
  count: { paddingBottom: space.sm, textAlign: 'center' },
});

export const tripChoiceStyles = StyleSheet.create({
  intro: { paddingTop: space.md },
  indent: { width: 24 },
});

export const dayHeadingStyles = StyleSheet.create({
  heading: { ...row, gap: space.sm, paddingHorizontal: space.lg },
  day: { flex: 1 },
});

export const libraryPickerStyles = StyleSheet.create({
  loading: { flex: 1 },
});

export const GAP = 2;

export const photoGridStyles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});

export const pickerBarStyles = StyleSheet.create({
  bar: {
    ...row,
    borderBottomColor: colors.hairline,
    borderBottomWidth: 1,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  count: { flex: 1 },
});

export const readingProgressStyles = StyleSheet.create({
  centre: { ...centred, flex: 1, gap: space.md, padding: space.xl },
});
