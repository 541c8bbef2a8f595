import { StyleSheet } from 'react-native';
import { colors, fonts, space, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', marginRight: -space.sm, marginTop: 6 },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
  titleLine: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  mark: { color: colors.primary, fontFamily: fonts.semibold },
  title: { flexShrink: 1 },
});
