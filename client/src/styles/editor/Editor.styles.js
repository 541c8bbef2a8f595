import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
