import { StyleSheet } from 'react-native';
import { space, text, TOUCH_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: space.xs },
  chips: { flexDirection: 'row', gap: space.sm },
  monthBar: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  // Room for six weeks, so that the arrows stay put from month to month.
  calendar: { minHeight: 6 * TOUCH_SIZE + 36, paddingLeft: 0, paddingRight: 0 },
  hidden: { display: 'none' },
  weekday: { ...text.secondary, flex: 1, marginBottom: space.xs, textAlign: 'center' },
});
