import { StyleSheet } from 'react-native';
import { centred, colors, fonts, radius, row, shadow, space } from '../theme';

export const exploreScreenStyles = StyleSheet.create({
  search: { padding: space.lg },
});

export const followsStyles = StyleSheet.create({
  header: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  lists: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  inert: { pointerEvents: 'none' },
  list: { paddingHorizontal: space.lg },
  row: { ...row, columnGap: space.xs, flexWrap: 'wrap', justifyContent: 'flex-end' },
  person: { flexBasis: 170, flexGrow: 1 },
});

export const fridgeScreenStyles = StyleSheet.create({
  door: { backgroundColor: colors.chip },
  magnets: { gap: space.lg, paddingHorizontal: space.sm, paddingVertical: space.xl },
  cell: { width: '33.33%' },
});

export const fridgeDoorStyles = StyleSheet.create({
  door: {
    backgroundColor: colors.chip,
    borderRadius: radius.sheet,
    gap: space.sm,
    padding: space.md,
    paddingLeft: 30,
  },
  handle: {
    backgroundColor: colors.outline,
    borderRadius: 3,
    bottom: '22%',
    left: space.md,
    position: 'absolute',
    top: '22%',
    width: 6,
  },
  top: { ...row, gap: space.xs },
  title: { flex: 1 },
  magnets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});

export const magnetStyles = StyleSheet.create({
  magnet: { alignItems: 'center', alignSelf: 'center' },
  ribbon: {
    ...shadow,
    borderColor: colors.surface,
    borderRadius: 6,
    borderWidth: 1.5,
    bottom: '4%',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    position: 'absolute',
  },
  name: { color: colors.onPrimary, fontFamily: fonts.bold, textAlign: 'center' },
});

export const peopleFoundStyles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
});

export const profileStyles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingBottom: space.md },
});

export const profileHeadingStyles = StyleSheet.create({
  person: { ...row, gap: space.lg },
  words: { flex: 1, gap: 2 },
  counts: { marginTop: space.xs },
});

export const tripGridStyles = StyleSheet.create({
  row: { paddingBottom: space.lg, paddingHorizontal: 10 },
  tile: { gap: 2, paddingHorizontal: 6, width: '50%' },
  cover: {
    ...centred,
    aspectRatio: 1.15,
    backgroundColor: colors.badge,
    borderRadius: radius.input,
    marginBottom: space.xs,
    overflow: 'hidden',
  },
  photo: StyleSheet.absoluteFillObject,
  mark: { left: space.sm, position: 'absolute', top: space.sm },
  empty: { paddingHorizontal: space.lg },
});
