import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { linePath, stopsUpClose } from '#core/map';
import { CASING_PX, TRAIL_LINE } from './markers';
import { mapStyleShape, viewShape } from './shapes';

/** The way through each stop's photos, where the view is close enough to show it. */
export function Trails({ view, stops, mapStyle }) {
  const { route, routeCasing } = mapStyle.colors;
  const { width, dash } = TRAIL_LINE;
  const data = stopsUpClose(view, stops)
    .map(({ trail }) => linePath(view, trail))
    .join('');
  if (!data) return null;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={data} stroke={routeCasing} strokeWidth={width + CASING_PX} />
      <Path testID="map-trail" d={data} stroke={route} strokeWidth={width} strokeDasharray={dash} />
    </G>
  );
}

Trails.propTypes = {
  view: viewShape.isRequired,
  stops: PropTypes.array.isRequired,
  mapStyle: mapStyleShape.isRequired,
};
