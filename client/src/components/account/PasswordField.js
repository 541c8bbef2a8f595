import PropTypes from 'prop-types';
import { MIN_PASSWORD_LENGTH } from '#core/accounts';
import { TextField } from '../common/TextField';

export function PasswordField({ isNew, ...rest }) {
  return (
    <TextField
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...rest}
    />
  );
}

PasswordField.propTypes = { isNew: PropTypes.bool };
