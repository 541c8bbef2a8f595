import { StyleSheet } from 'react-native';
import { card, colors, space } from '../../theme';

export const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    ...card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexShrink: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  tall: { flex: 1 },
  shield: StyleSheet.absoluteFillObject,
  head: { alignItems: 'center', flexDirection: 'row', marginRight: -space.sm },
  title: { flex: 1 },
});
