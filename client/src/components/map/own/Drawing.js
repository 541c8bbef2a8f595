import truncate from 'lodash/truncate';
import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { listPaints, placeLabels, toScreen } from '#core/map';
import { Labels } from '../../../drawing/map/Labels';
import { RouteLines } from '../../../drawing/map/RouteLines';
import { insetsShape, mapStyleShape, traceShape, viewShape } from '../../../drawing/map/shapes';
import { Terrain } from '../../../drawing/map/Terrain';
import { Trails } from '../../../drawing/map/Trails';
import { MARGIN_PX } from './useDrawnView';

const PIN_RADIUS = 18;
const BUTTONS = { width: 60, height: 156 };
const LEGEND = { width: 220, height: 36 };
const CAPTION = { length: 24, omission: '…' };

function measureMarkers(view, markers) {
  return markers.map((marker) => {
    const { x, y } = toScreen(view, marker);
    return {
      left: x - PIN_RADIUS,
      top: y - PIN_RADIUS,
      right: x + PIN_RADIUS,
      bottom: y + PIN_RADIUS,
    };
  });
}

function controlBoxes({ width, height }, insets) {
  const [right, bottom] = [width - MARGIN_PX, height - MARGIN_PX - insets.bottom];
  return [
    { left: right - BUTTONS.width, top: bottom - BUTTONS.height, right, bottom },
    { left: MARGIN_PX, top: bottom - LEGEND.height, right: MARGIN_PX + LEGEND.width, bottom },
  ];
}

/** The pins' names as a tile of labels that outrank all others. */
const listCaptions = ({ pins }) => ({
  copy: 0,
  labels: pins
    .filter(({ caption, isSelected }) => caption && !isSelected)
    .map(({ caption, x, y }) => ({
      kind: 'stop',
      minZoom: -1,
      text: truncate(caption, CAPTION),
      x,
      y,
    })),
});

// An edit or a selection changes the route and the labels, but not the land.
const Land = memo(function Land({ tiles, mapStyle, zoom }) {
  return <Terrain tiles={tiles} paints={listPaints(mapStyle, zoom)} />;
});

Land.propTypes = {
  tiles: PropTypes.array.isRequired,
  mapStyle: mapStyleShape.isRequired,
  zoom: PropTypes.number.isRequired,
};

/** Terrain, route and labels for one view. Labels keep clear of the markers. */
export const Drawing = memo(function Drawing({ view, tiles, trace, markers, mapStyle, insets }) {
  const { width, height, zoom } = view;
  const labels = placeLabels(view, [listCaptions(markers), ...tiles], {
    avoid: measureMarkers(view, [...markers.pins, ...markers.photos]),
    hidden: [...measureMarkers(view, markers.legIcons), ...controlBoxes(view, insets)],
    lines: trace.legs.map(({ points }) => points),
    margin: MARGIN_PX,
  });
  return (
    <Svg width={width} height={height} testID="map-drawing">
      <Rect width={width} height={height} fill={mapStyle.colors.water} />
      <Land tiles={tiles} mapStyle={mapStyle} zoom={zoom} />
      <Trails view={view} stops={trace.stops} mapStyle={mapStyle} />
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
  insets: insetsShape.isRequired,
};
