import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '42%' },
  rows: { gap: space.sm, paddingVertical: space.sm },
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { paddingLeft: space.lg, paddingRight: space.xs, width: 88 },
  choices: { gap: 6, paddingRight: space.lg },
});
