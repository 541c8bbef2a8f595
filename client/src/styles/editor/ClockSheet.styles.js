import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  camera: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    gap: 6,
    paddingVertical: space.md,
  },
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  name: { flex: 1 },
});
