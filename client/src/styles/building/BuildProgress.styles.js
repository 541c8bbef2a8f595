import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';

export const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    flex: 1,
    gap: space.lg,
    justifyContent: 'center',
    padding: space.xl,
  },
  centred: { textAlign: 'center' },
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.primaryDark,
    borderRadius: 4,
    height: 8,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.onPrimary, flex: 1 },
  step: { ...text.body, color: colors.onPrimary, fontVariant: ['tabular-nums'] },
  cancel: { height: 48, marginTop: space.lg },
});
