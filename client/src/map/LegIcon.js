import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { styles } from '../styles/map/Pin.styles';
import { mapStyleShape } from './shapes';

export function LegIcon({ icon, mapStyle }) {
  const { pin, pinText } = mapStyle.colors;
  return (
    <View style={styles.frame}>
      <View style={[styles.legIcon, { backgroundColor: pinText, borderColor: pin }]}>
        <Icon name={icon} size={13} color={pin} />
      </View>
    </View>
  );
}

LegIcon.propTypes = { icon: PropTypes.string.isRequired, mapStyle: mapStyleShape.isRequired };
