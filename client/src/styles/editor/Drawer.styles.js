import { StyleSheet } from 'react-native';
import { card, colors, space } from '../../theme';

export const styles = StyleSheet.create({
  drawer: {
    ...card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  head: { paddingBottom: space.sm, paddingHorizontal: space.lg },
  grip: {
    alignSelf: 'center',
    backgroundColor: colors.outline,
    borderRadius: 2,
    height: 4,
    marginTop: space.sm,
    width: 36,
  },
});
