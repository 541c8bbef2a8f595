import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { linePath } from '#core/map';
import { CASING_PX, styleLine } from './markers';
import { mapStyleShape, viewShape } from './shapes';

// A browser strokes the whole of a path for each part of the screen that it touches.
const LEGS_PER_PATH = 12;

/** All casings come first, so that legs join without a break. */
export function RouteLines({ view, legs, mapStyle }) {
  const { route, routeCasing } = mapStyle.colors;
  const lines = Object.values(groupBy(legs, 'mode'))
    .flatMap((own) => chunk(own, LEGS_PER_PATH))
    .map((own, key) => ({
      ...styleLine(own[0].mode, view.zoom),
      key,
      mode: own[0].mode,
      data: own
        .map(({ points, echo = [] }) => linePath(view, points) + linePath(view, echo))
        .join(''),
    }))
    .filter(({ data }) => data);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {lines.map(({ key, data, width }) => (
        <Path key={`${key} casing`} d={data} stroke={routeCasing} strokeWidth={width + CASING_PX} />
      ))}
      {lines.map(({ key, mode, data, width, dash }) => (
        <Path
          key={key}
          testID={`map-line-${mode}`}
          d={data}
          stroke={route}
          strokeWidth={width}
          strokeDasharray={dash ?? undefined}
        />
      ))}
    </G>
  );
}

RouteLines.propTypes = {
  view: viewShape.isRequired,
  legs: PropTypes.array.isRequired,
  mapStyle: mapStyleShape.isRequired,
};
