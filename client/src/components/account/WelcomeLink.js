import PropTypes from 'prop-types';
import { colors } from '../../theme';
import { Button } from '../common/Button';

/** A quiet button on a burgundy page. */
export function WelcomeLink({ kind = 'text', ...rest }) {
  return <Button kind={kind} textColor={colors.onPrimary} {...rest} />;
}

WelcomeLink.propTypes = { kind: PropTypes.oneOf(['text', 'outlined']) };
