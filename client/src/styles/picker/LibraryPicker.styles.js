import { StyleSheet } from 'react-native';
import { styles as page } from '../common/Page.styles';

export const styles = StyleSheet.create({
  loading: { flex: 1 },
  footer: page.footer,
});
