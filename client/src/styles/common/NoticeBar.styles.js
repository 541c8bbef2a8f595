import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  aboveButtons: { bottom: 72 },
  action: { minHeight: TOUCH_SIZE },
});
