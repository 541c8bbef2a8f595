import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { styles } from '../styles/map/MapControls.styles';
import { ScaleBar } from './ScaleBar';
import { insetsShape, mapStyleShape } from './shapes';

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
          <IconButton icon="add" label="Zoom in" testID="map-zoom-in" onPress={() => onZoom(1)} />
          <View style={styles.divider} />
          <IconButton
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
