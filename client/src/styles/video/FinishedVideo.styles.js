import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  video: { height: '100%', width: '100%' },
});
