import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';

export const styles = StyleSheet.create({
  plate: { borderRadius: 3, padding: 2, paddingTop: 0 },
  length: { fontFamily: fonts.semibold, fontSize: 10, marginBottom: -3, marginLeft: 5 },
  bar: { borderTopWidth: 0, borderWidth: 1.5, height: 6 },
});
