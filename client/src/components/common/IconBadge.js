import PropTypes from 'prop-types';
import { View } from 'react-native';
import { iconBadgeStyles as styles } from '../../styles/common';
import { Icon } from './Icon';

export function IconBadge({ icon, size = 34, testID }) {
  return (
    <View style={[styles.badge, { width: size, height: size }]} testID={testID}>
      <Icon name={icon} size={Math.round(size * 0.53)} />
    </View>
  );
}

IconBadge.propTypes = {
  icon: PropTypes.string.isRequired,
  size: PropTypes.number,
  testID: PropTypes.string,
};
