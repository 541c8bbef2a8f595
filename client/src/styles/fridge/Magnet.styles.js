import { StyleSheet } from 'react-native';
import { colors, fonts, shadow, space } from '../../theme';

export const styles = StyleSheet.create({
  magnet: { alignItems: 'center', alignSelf: 'center' },
  ribbon: {
    ...shadow,
    borderColor: colors.surface,
    borderRadius: 6,
    borderWidth: 1.5,
    bottom: '4%',
    maxWidth: '96%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    position: 'absolute',
  },
  name: { color: colors.onPrimary, fontFamily: fonts.bold, textAlign: 'center' },
});
