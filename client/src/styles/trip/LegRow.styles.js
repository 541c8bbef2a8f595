import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  row: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: space.lg },
  track: { alignItems: 'center', alignSelf: 'stretch', gap: 2, marginRight: 6, width: 34 },
  line: { backgroundColor: colors.badgeBorder, flex: 1, width: 2 },
});
