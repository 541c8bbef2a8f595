import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { measureScaleBar, toWorld } from '#core/map';
import { insetsShape, mapStyleShape } from '../../drawing/map/shapes';
import { scaleBarStyles as styles } from '../../styles/map';
import { formatKm, formatNumber } from '../../utils/format';
import { findMapMiddle } from './framing';

const MOST_PIXELS = 90;

export function ScaleBar({ camera, insets, mapStyle }) {
  const [km, width] = useStore(
    camera,
    useShallow(({ view }) => {
      const bar = measureScaleBar(
        { ...view, ...toWorld(view, findMapMiddle(view, insets)) },
        MOST_PIXELS,
      );
      return [bar.km, Math.round(bar.pixels)];
    }),
  );
  const { halo, label } = mapStyle.colors;
  const length = km < 1 ? `${formatNumber(km * 1000)} m` : formatKm(km);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${length}`}
      testID="map-scale"
      style={[styles.plate, { backgroundColor: `${halo}b0` }]}
    >
      <Text style={[styles.length, { color: label }]}>{length}</Text>
      <View style={[styles.bar, { width, borderColor: label }]} />
    </View>
  );
}

ScaleBar.propTypes = {
  camera: PropTypes.object.isRequired,
  insets: insetsShape.isRequired,
  mapStyle: mapStyleShape.isRequired,
};
