import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { insetsShape, mapStyleShape } from '../../drawing/map/shapes';
import { mapControlsStyles as styles } from '../../styles/map';
import { IconButton } from '../common/IconButton';
import { ScaleBar } from './ScaleBar';

/** The buttons, scale and credit that float over either map, inside the insets. */
export function MapControls({ camera, mapStyle, insets, credit, onZoom, onShowRoute }) {
  const { halo, minorLabel } = mapStyle.colors;
  return (
    <View style={[styles.area, insets]}>
      <View style={[styles.legend, !credit && styles.aboveLogo]}>
        <ScaleBar camera={camera} insets={insets} mapStyle={mapStyle} />
        {credit && (
          <Text style={[styles.credit, { color: minorLabel, backgroundColor: `${halo}b0` }]}>
            {credit}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        <IconButton
          floating
          icon="scan-outline"
          label="Show the whole route"
          testID="map-fit"
          onPress={onShowRoute}
        />
        <View style={styles.zoom}>
          <IconButton
            repeats
            icon="add"
            label="Zoom in"
            testID="map-zoom-in"
            onPress={() => onZoom(1)}
          />
          <View style={styles.divider} />
          <IconButton
            repeats
            icon="remove"
            label="Zoom out"
            testID="map-zoom-out"
            onPress={() => onZoom(-1)}
          />
        </View>
      </View>
    </View>
  );
}

MapControls.propTypes = {
  camera: PropTypes.object.isRequired,
  mapStyle: mapStyleShape.isRequired,
  insets: insetsShape.isRequired,
  credit: PropTypes.string,
  onZoom: PropTypes.func.isRequired,
  onShowRoute: PropTypes.func.isRequired,
};
