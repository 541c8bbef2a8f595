import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { mapStyleShape } from '../../drawing/map/shapes';
import { pinStyles as styles } from '../../styles/map';
import { Icon } from '../common/Icon';
import { TripPhoto } from '../photos/TripPhoto';

/**
 * A numbered dot, or a picture with the number on its rim. Its badge tells of a night spent there,
 * or of more stops under it.
 */
export function Pin({
  pin: { number, others, isOvernight, isSelected, picture },
  mapStyle,
  onLoad,
}) {
  const { pin, pinText, routeCasing } = mapStyle.colors;
  const [fill, ink] = isSelected ? [pinText, pin] : [pin, pinText];
  const paint = { backgroundColor: fill, borderColor: isSelected ? pin : routeCasing };
  const shape = picture ? styles.onRim : [styles.dot, isSelected && styles.selected];
  return (
    <View style={styles.frame}>
      {picture && (
        <View style={[styles.portrait, { backgroundColor: pin }, isSelected && styles.wideRim]}>
          <TripPhoto {...picture} style={styles.portrayed} onLoad={onLoad} />
        </View>
      )}
      <View style={[shape, paint]}>
        <Text
          allowFontScaling={false}
          style={[styles.number, (picture || number > 99) && styles.long, { color: ink }]}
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
  pin: PropTypes.shape({
    number: PropTypes.number.isRequired,
    others: PropTypes.number.isRequired,
    isOvernight: PropTypes.bool,
    isSelected: PropTypes.bool,
    picture: PropTypes.object,
  }).isRequired,
  mapStyle: mapStyleShape.isRequired,
  onLoad: PropTypes.func,
};
