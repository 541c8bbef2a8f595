import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { colors } from '../../theme';

/** An Ionicons glyph. Screen readers skip it: the label belongs on the control around it. */
export function Icon({ size = 18, color = colors.primaryDark, ...rest }) {
  return <Ionicons size={size} color={color} aria-hidden {...rest} />;
}

Icon.propTypes = { size: PropTypes.number, color: PropTypes.string };
