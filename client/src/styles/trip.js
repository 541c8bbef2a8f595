import { StyleSheet } from 'react-native';
import { card, centred, colors, fonts, radius, row, space, text } from '../theme';
import { iconBadgeStyles as iconBadge } from './common';

export const tripsScreenStyles = StyleSheet.create({
  list: { gap: space.lg, padding: space.lg },
  starts: { gap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
  offline: { alignSelf: 'center', marginRight: space.sm },
  loading: { flex: 1 },
});

export const figuresStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: {
    alignItems: 'center',
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    flex: 1,
    paddingVertical: 6,
  },
  number: { ...text.title, fontSize: 17 },
});

export const headingRowsStyles = StyleSheet.create({
  row: { ...row, flex: 1, gap: space.sm, marginHorizontal: space.lg },
  day: { borderTopColor: colors.hairline, borderTopWidth: 1, marginTop: space.sm },
  dayName: { ...text.heading, color: colors.primary },
  cityName: { ...text.label, flex: 1 },
});

export const legRowStyles = StyleSheet.create({
  row: { ...row, flex: 1, gap: 6, paddingHorizontal: space.lg },
  track: { alignItems: 'center', alignSelf: 'stretch', gap: 2, marginRight: 6, width: 34 },
  line: { backgroundColor: colors.badgeBorder, flex: 1, width: 2 },
});

export const photoStripStyles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  slot: {
    ...centred,
    backgroundColor: colors.chip,
    borderRadius: radius.chip,
    flexShrink: 1,
    height: 56,
    overflow: 'hidden',
    width: 56,
  },
  photo: { height: '100%', width: '100%' },
  more: text.label,
});

export const stopBadgeStyles = StyleSheet.create({
  badge: { ...iconBadge.badge, height: 34, width: 34 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  number: { color: colors.primaryDark, fontFamily: fonts.bold, fontSize: 13 },
  selectedNumber: { color: colors.onPrimary },
});

export const stopRowStyles = StyleSheet.create({
  row: { flex: 1, paddingBottom: space.sm, paddingHorizontal: space.lg },
  selected: { backgroundColor: colors.badge },
  head: { ...row, flex: 1, gap: space.md },
  words: { flex: 1 },
  photos: { marginLeft: 34 + space.md },
});

export const tripCardStyles = StyleSheet.create({
  card,
  cover: {
    ...centred,
    backgroundColor: colors.badge,
    borderTopLeftRadius: radius.sheet - 1,
    borderTopRightRadius: radius.sheet - 1,
    height: 170,
    overflow: 'hidden',
  },
  photo: { height: '100%', width: '100%' },
  status: { left: space.md, position: 'absolute', top: space.md },
  words: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  uploads: { ...row, gap: space.sm, paddingTop: space.xs },
  uploadsText: { ...text.label, flex: 1 },
});
