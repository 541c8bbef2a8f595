import { StyleSheet } from 'react-native';
import { card, colors, radius, space } from '../../theme';

export const SHEET_OVERLAP = radius.sheet;

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, flex: 1 },
  map: { height: '38%', overflow: 'hidden' },
  sheet: {
    ...card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flex: 1,
    marginTop: -SHEET_OVERLAP,
    overflow: 'hidden',
  },
  header: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
  views: { flexDirection: 'row', gap: space.sm },
});
