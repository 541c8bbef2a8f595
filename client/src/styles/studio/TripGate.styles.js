import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  waiting: { flex: 1 },
});
