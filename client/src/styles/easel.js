import { StyleSheet } from 'react-native';

export const easelStyles = StyleSheet.create({
  sheet: { left: -10_000, position: 'absolute', top: 0 },
});
