import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { styles as page } from '../common/Page.styles';

export const styles = StyleSheet.create({
  bar: { ...page.footer, alignItems: 'center', flexDirection: 'row' },
  words: { flex: 1, gap: space.sm },
  track: { height: 6 },
  progress: { borderRadius: 3, height: 6 },
});
