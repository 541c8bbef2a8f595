import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import { colors } from '../../theme';

// A glyph is a Text, on which a phone ignores `aria-hidden`.
const UNSPOKEN = { 'aria-hidden': true, accessible: false, importantForAccessibility: 'no' };

/** An Ionicons glyph. Screen readers skip it: the label belongs on the control around it. */
export function Icon({ size = 18, color = colors.primaryDark, ...rest }) {
  return <Ionicons size={size} color={color} {...UNSPOKEN} {...rest} />;
}

Icon.propTypes = { size: PropTypes.number, color: PropTypes.string };
