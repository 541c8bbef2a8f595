import PropTypes from 'prop-types';
import { View } from 'react-native';
import { mapStyleShape } from '../../drawing/map/shapes';
import { pinStyles as styles } from '../../styles/map';
import { TripPhoto } from '../photos/TripPhoto';

/** A small picture of a photo, where it was taken. */
export function MapPhoto({ picture, mapStyle, onLoad }) {
  return (
    <View style={styles.frame}>
      <View style={[styles.print, { backgroundColor: mapStyle.colors.routeCasing }]}>
        <TripPhoto {...picture} style={styles.printed} onLoad={onLoad} />
      </View>
    </View>
  );
}

MapPhoto.propTypes = {
  picture: PropTypes.shape({ tripId: PropTypes.string, item: PropTypes.object }).isRequired,
  mapStyle: mapStyleShape.isRequired,
  onLoad: PropTypes.func,
};
