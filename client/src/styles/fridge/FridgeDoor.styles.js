import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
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
  top: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
  title: { flex: 1 },
  magnets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
