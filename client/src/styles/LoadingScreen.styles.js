import { StyleSheet } from 'react-native';
import { colors } from '../theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.primary, flex: 1, justifyContent: 'center' },
});
