import { StyleSheet } from 'react-native';
import { radius, space, text } from '../../theme';

export const styles = StyleSheet.create({
  tile: { gap: 2, padding: space.xs, width: '33.33%' },
  photo: { aspectRatio: 1, borderRadius: radius.chip, overflow: 'hidden', width: '100%' },
  check: { position: 'absolute', right: 10, top: 10 },
  caption: { ...text.secondary, fontSize: 12, textAlign: 'center' },
});
