import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  head: { alignItems: 'center', flexDirection: 'row', marginVertical: -12 },
  hint: { flex: 1 },
});
