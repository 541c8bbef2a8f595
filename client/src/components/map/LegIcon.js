import PropTypes from 'prop-types';
import { View } from 'react-native';
import { mapStyleShape } from '../../drawing/map/shapes';
import { pinStyles as styles } from '../../styles/map';
import { Icon } from '../common/Icon';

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
