import { StyleSheet } from 'react-native';
import { pressed, space } from '../../theme';

export const styles = StyleSheet.create({
  panel: { gap: space.xl },
  section: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  busy: pressed,
});
