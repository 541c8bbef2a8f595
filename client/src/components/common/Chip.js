import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { chipStyles as styles } from '../../styles/common';
import { colors, text } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A small label, or with `onPress` a choice. Give `selected` where it is one of a set. */
export function Chip({ label, icon, swatch, selected, onPress, style, ...rest }) {
  const Box = onPress ? Touchable : View;
  const color = selected ? colors.onPrimary : colors.title;
  return (
    <Box
      style={[styles.chip, onPress && styles.choice, selected && styles.selected, style]}
      onPress={onPress}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      {...rest}
    >
      {icon ? <Icon name={icon} size={15} color={color} /> : null}
      {swatch}
      <Text style={[text.label, styles.label, { color }]} numberOfLines={1}>
        {label}
      </Text>
    </Box>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  swatch: PropTypes.node,
  selected: PropTypes.bool,
  onPress: PropTypes.func,
  style: PropTypes.any,
};
