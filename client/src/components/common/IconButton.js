import PropTypes from 'prop-types';
import { iconButtonStyles as styles } from '../../styles/common';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button; `floating` makes it a white control that lies over the map. */
export function IconButton({ icon, label, color, floating, disabled, ...rest }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, floating && styles.floating, disabled && styles.disabled]}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  color: PropTypes.string,
  floating: PropTypes.bool,
  disabled: PropTypes.bool,
};
