import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  list: { gap: space.lg, padding: space.lg },
  starts: { gap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
  offline: { alignSelf: 'center', marginRight: space.sm },
  loading: { flex: 1 },
});
