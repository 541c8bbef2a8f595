import groupBy from 'lodash/groupBy';
import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { linePath } from '#core/map';
import { CASING_PX, styleLine } from './markers';
import { mapStyleShape, viewShape } from './shapes';

/** One path for each mode. All casings come first, so that legs join without a break. */
export function RouteLines({ view, legs, mapStyle }) {
  const { route, routeCasing } = mapStyle.colors;
  const lines = Object.entries(groupBy(legs, 'mode'))
    .map(([mode, own]) => ({
      ...styleLine(mode, view.zoom),
      mode,
      data: own
        .map(({ points, echo = [] }) => linePath(view, points) + linePath(view, echo))
        .join(''),
    }))
    .filter(({ data }) => data);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {lines.map(({ mode, data, width }) => (
        <Path
          key={`${mode} casing`}
          d={data}
          stroke={routeCasing}
          strokeWidth={width + CASING_PX}
        />
      ))}
      {lines.map(({ mode, data, width, dash }) => (
        <Path
          key={mode}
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
