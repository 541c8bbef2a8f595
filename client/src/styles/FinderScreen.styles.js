import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
