import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  aboveButtons: { bottom: 72 },
});
