import PropTypes from 'prop-types';
import { useEffect } from 'react';
import Svg, { Rect } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';
import { paintsOf, placeLabels } from '#core/map';
import { Labels } from './Labels';
import { mapStyleShape, viewShape } from './shapes';
import { Terrain } from './Terrain';
import { useSteadyView } from './useSteadyView';
import { useTiles } from './useTiles';

/** A still map. Children are SVG, in the view's pixels. `onLoad` fires once a view is drawn. */
export function Basemap({ view, mapStyle, hasLabels = true, avoid, onLoad, children, ...svg }) {
  const { zoom, width, height } = view;
  const wanted = useSteadyView(view);
  const ready = useTiles(wanted);
  const isLoaded = ready?.view === wanted;
  const tiles = isLoaded ? ready.tiles : [];

  const announce = useLatestCallback(() => onLoad?.());
  useEffect(() => {
    if (isLoaded) announce();
  }, [isLoaded, wanted, announce]);

  return (
    <Svg width={width} height={height} viewBox={`0 0 ${width} ${height}`} {...svg}>
      <Rect width={width} height={height} fill={mapStyle.colors.water ?? 'none'} />
      <Terrain tiles={tiles} paints={paintsOf(mapStyle, zoom)} />
      {hasLabels && <Labels labels={placeLabels(view, tiles, { avoid })} mapStyle={mapStyle} />}
      {children}
    </Svg>
  );
}

Basemap.propTypes = {
  view: viewShape.isRequired,
  mapStyle: mapStyleShape.isRequired,
  hasLabels: PropTypes.bool,
  avoid: PropTypes.array,
  onLoad: PropTypes.func,
  children: PropTypes.node,
};
