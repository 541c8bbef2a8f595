import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  person: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  words: { flex: 1, gap: 2 },
  counts: { marginTop: space.xs },
});
