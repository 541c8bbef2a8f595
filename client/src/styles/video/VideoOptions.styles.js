import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '42%' },
  rows: { gap: space.sm, paddingVertical: space.sm },
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { flexShrink: 0, paddingLeft: space.lg, paddingRight: space.sm, width: 96 },
  choices: { gap: space.sm, paddingRight: space.lg },
});
