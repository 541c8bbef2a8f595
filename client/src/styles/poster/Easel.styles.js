import { StyleSheet } from 'react-native';
import { colors, shadow } from '../../theme';

export const styles = StyleSheet.create({
  easel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
  sheet: {
    position: 'absolute',
    aspectRatio: 3 / 4,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    ...shadow,
  },
});
