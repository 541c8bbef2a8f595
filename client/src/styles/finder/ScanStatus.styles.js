import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  status: { gap: space.md },
  note: { alignItems: 'center', gap: space.sm, padding: space.xl },
  centred: { textAlign: 'center' },
});
