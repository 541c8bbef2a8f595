import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { styles as page } from '../common/Page.styles';

export const styles = StyleSheet.create({
  footer: { ...page.footer, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
