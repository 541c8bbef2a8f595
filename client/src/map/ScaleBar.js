import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { scaleBarOf, toWorld } from '#core/map';
import { styles } from '../styles/map/ScaleBar.styles';
import { formatKm, formatNumber } from '../utils/format';
import { middleOf } from './framing';
import { insetsShape, mapStyleShape } from './shapes';

const MOST_PIXELS = 90;

export function ScaleBar({ camera, insets, mapStyle }) {
  const [km, width] = useStore(
    camera,
    useShallow(({ view }) => {
      const bar = scaleBarOf({ ...view, ...toWorld(view, middleOf(view, insets)) }, MOST_PIXELS);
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
