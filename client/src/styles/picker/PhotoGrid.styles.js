import { StyleSheet } from 'react-native';

export const GAP = 2;

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
