import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { paintsOf, placeLabels, toScreen } from '#core/map';
import { Labels } from '../Labels';
import { mapStyleShape, traceShape, viewShape } from '../shapes';
import { Terrain } from '../Terrain';
import { RouteLines } from './RouteLines';

const PIN_RADIUS = 16;

function boxesOf(view, markers) {
  return [...markers.pins, ...markers.legIcons].map((marker) => {
    const { x, y } = toScreen(view, marker);
    return {
      left: x - PIN_RADIUS,
      top: y - PIN_RADIUS,
      right: x + PIN_RADIUS,
      bottom: y + PIN_RADIUS,
    };
  });
}

/** Terrain, route and labels for one view. Labels keep clear of the markers. */
export const Drawing = memo(function Drawing({ view, tiles, trace, markers, mapStyle }) {
  const { width, height, zoom } = view;
  const labels = placeLabels(view, tiles, { avoid: boxesOf(view, markers), lines: trace.legs.map(({ points }) => points) });
  return (
    <Svg width={width} height={height} testID="map-drawing">
      <Rect width={width} height={height} fill={mapStyle.colors.water} />
      <Terrain tiles={tiles} paints={paintsOf(mapStyle, zoom)} />
      <RouteLines view={view} legs={trace.legs} mapStyle={mapStyle} />
      <Labels labels={labels} mapStyle={mapStyle} />
    </Svg>
  );
});

Drawing.propTypes = {
  view: viewShape.isRequired,
  tiles: PropTypes.array.isRequired,
  trace: traceShape.isRequired,
  markers: PropTypes.object.isRequired,
  mapStyle: mapStyleShape.isRequired,
};
