import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.primary, flex: 1 },
  centre: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.xl },
  column: { gap: space.lg, maxWidth: 400, width: '100%' },
  words: { gap: space.xs, marginBottom: space.xs },
  lead: { color: colors.onPrimaryMuted },
});
