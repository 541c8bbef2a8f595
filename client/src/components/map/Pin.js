import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { mapStyleShape } from '../../drawing/map/shapes';
import { pinStyles as styles } from '../../styles/map';
import { Icon } from '../common/Icon';

/** A numbered dot. Its badge tells of a night spent there, or of more stops under it. */
export function Pin({ number, others, isOvernight, isSelected, mapStyle }) {
  const { pin, pinText, routeCasing } = mapStyle.colors;
  const [fill, ink] = isSelected ? [pinText, pin] : [pin, pinText];
  const paint = { backgroundColor: fill, borderColor: isSelected ? pin : routeCasing };
  return (
    <View style={styles.frame}>
      <View style={[styles.dot, isSelected && styles.selected, paint]}>
        <Text
          allowFontScaling={false}
          style={[styles.number, number > 99 && styles.long, { color: ink }]}
        >
          {number}
        </Text>
      </View>
      <View style={[styles.badge, { backgroundColor: pinText }, others === 0 && styles.hidden]}>
        <Text allowFontScaling={false} style={[styles.count, { color: pin }]}>
          {isOvernight ? <Icon name="moon" size={9} color={pin} /> : others > 0 && `+${others}`}
        </Text>
      </View>
    </View>
  );
}

Pin.propTypes = {
  number: PropTypes.number.isRequired,
  others: PropTypes.number.isRequired,
  isOvernight: PropTypes.bool,
  isSelected: PropTypes.bool,
  mapStyle: mapStyleShape.isRequired,
};
