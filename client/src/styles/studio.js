import { StyleSheet } from 'react-native';
import { card, colors, radius, row, space } from '../theme';

export const shareButtonsStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

export const studioTileStyles = StyleSheet.create({
  tile: { ...card, ...row, gap: space.md, padding: space.md },
  art: {
    aspectRatio: 5 / 6,
    backgroundColor: colors.badge,
    borderRadius: radius.button,
    maxWidth: 112,
    padding: space.xs,
    width: '30%',
  },
  words: { flex: 1, gap: space.xs },
});

export const tripChooserStyles = StyleSheet.create({
  cover: { borderRadius: radius.chip, height: 52, overflow: 'hidden', width: 52 },
});

export const tripGateStyles = StyleSheet.create({
  waiting: { flex: 1 },
});
