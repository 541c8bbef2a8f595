import { StyleSheet } from 'react-native';
import { colors, space, text } from '../../theme';
import { styles as textField } from '../common/TextField.styles';

export const styles = StyleSheet.create({
  field: textField.field,
  box: {
    ...textField.input,
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: 0,
    paddingRight: space.xs,
  },
  opener: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  value: { ...text.body, flex: 1, fontSize: textField.input.fontSize },
  unset: { color: colors.secondary },
});
