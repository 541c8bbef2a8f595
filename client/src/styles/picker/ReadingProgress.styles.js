import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flex: 1,
    gap: space.md,
    justifyContent: 'center',
    padding: space.xl,
  },
  track: { alignSelf: 'stretch', height: 6 },
  bar: { borderRadius: 3, height: 6 },
});
