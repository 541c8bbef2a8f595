import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { pressed } from '../../theme';

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({ style, ...rest }) {
  return <Pressable role="button" style={(state) => [style, state.pressed && pressed]} {...rest} />;
}

Touchable.propTypes = { style: PropTypes.any };
