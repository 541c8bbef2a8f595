import { StyleSheet } from 'react-native';
import { card, centred, colors, fonts, radius, row, space, text, TOUCH_SIZE } from '../theme';
import { pageStyles as page, textFieldStyles as textField } from './common';

export const finderScreenStyles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});

export const calendarDayStyles = StyleSheet.create({
  day: { ...centred, alignSelf: 'stretch', minHeight: TOUCH_SIZE },
  inside: { backgroundColor: colors.badgeBorder },
  end: { backgroundColor: colors.primary, borderRadius: radius.chip },
  endText: { color: colors.onPrimary, fontFamily: fonts.bold },
  disabled: { color: colors.outline },
});

export const candidateCardStyles = StyleSheet.create({
  card,
  body: { gap: space.md, padding: space.md },
  corner: { alignItems: 'flex-end', width: 32 },
  tick: { ...centred, height: 56, position: 'absolute', right: 0, top: 0, width: 56 },
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
  cut: { ...row, paddingBottom: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  head: { ...row, paddingLeft: space.xs },
  words: { flex: 1, gap: 2 },
  strip: { flexDirection: 'row', gap: '2%' },
  photo: { aspectRatio: 1, borderRadius: radius.chip, width: '23.5%' },
});

export const datesFieldStyles = StyleSheet.create({
  field: textField.field,
  box: { ...textField.input, ...row, paddingLeft: 0, paddingRight: space.xs },
  opener: { ...row, alignSelf: 'stretch', flex: 1, paddingLeft: space.lg, paddingRight: space.md },
  value: { ...text.body, flex: 1, fontSize: textField.input.fontSize },
  unset: { color: colors.secondary },
});

export const datesSheetStyles = StyleSheet.create({
  content: { gap: space.xs },
  chips: { flexDirection: 'row', gap: space.sm },
  monthBar: { ...row, justifyContent: 'space-between' },
  // Room for six weeks, so that the arrows stay put from month to month.
  calendar: { minHeight: 6 * TOUCH_SIZE + 36, paddingLeft: 0, paddingRight: 0 },
  weekdays: { ...row, marginVertical: space.xs },
  weekday: { ...text.secondary, flex: 1, textAlign: 'center' },
});

export const leftOutListStyles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  photo: { borderRadius: radius.chip, height: 72, width: 72 },
  head: { ...row, justifyContent: 'space-between' },
  inert: { pointerEvents: 'none' },
  checkbox: { borderRadius: 6, height: 24, width: 24 },
});

export const placeFieldStyles = StyleSheet.create({
  clear: { position: 'absolute', right: space.xs, top: space.xl },
});

export const reviewStyles = StyleSheet.create({
  review: { flex: 1 },
  head: { gap: 2, padding: space.lg, paddingBottom: space.md },
  targets: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm },
});

export const scanButtonsStyles = StyleSheet.create({
  footer: { ...page.footer, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

export const scanStatusStyles = StyleSheet.create({
  status: { gap: space.md },
  note: { alignItems: 'center', gap: space.sm, padding: space.xl },
  centred: { textAlign: 'center' },
});

export const selectionStyles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: space.sm,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
});

export const tripSearchStyles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg },
  form: { gap: space.lg },
});

export const workBarStyles = StyleSheet.create({
  bar: { ...page.footer, ...row },
  words: { flex: 1, gap: space.sm },
});
