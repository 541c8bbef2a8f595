import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  layer: { flex: 1 },
});
