import PropTypes from 'prop-types';
import { Button as PaperButton } from 'react-native-paper';
import { buttonStyles as styles } from '../../styles/common';
import { colors } from '../../theme';
import { guardPress } from './doubleTap';

const KINDS = {
  filled: { mode: 'contained' },
  outlined: { mode: 'outlined' },
  text: { mode: 'text' },
  danger: { mode: 'contained', buttonColor: colors.error },
  onPrimary: { mode: 'contained', buttonColor: colors.surface, textColor: colors.primary },
};

export function Button({
  label,
  kind = 'filled',
  busy = false,
  disabled,
  style,
  onPress,
  ...rest
}) {
  return (
    <PaperButton
      {...KINDS[kind]}
      loading={busy}
      disabled={disabled || busy}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      onPress={guardPress(onPress)}
      {...rest}
    >
      {label}
    </PaperButton>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(KINDS)),
  busy: PropTypes.bool,
  disabled: PropTypes.bool,
  style: PropTypes.any,
  onPress: PropTypes.func,
};
