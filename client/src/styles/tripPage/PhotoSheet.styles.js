import { StyleSheet } from 'react-native';
import { radius } from '../../theme';

export const styles = StyleSheet.create({
  photo: { borderRadius: radius.button, flexShrink: 1, height: 440 },
  steps: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
