import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { styles as page } from '../common/Page.styles';

export const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: space.sm,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  footer: page.footer,
});
