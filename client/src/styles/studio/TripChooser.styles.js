import { StyleSheet } from 'react-native';
import { radius } from '../../theme';

export const styles = StyleSheet.create({
  cover: { borderRadius: radius.chip, height: 52, overflow: 'hidden', width: 52 },
});
