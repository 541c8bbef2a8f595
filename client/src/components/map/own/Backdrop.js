import PropTypes from 'prop-types';
import { memo, useMemo } from 'react';
import Svg from 'react-native-svg';
import { listPaints } from '#core/map';
import { mapStyleShape, viewShape } from '../../../drawing/map/shapes';
import { Terrain } from '../../../drawing/map/Terrain';
import { useTiles } from '../useTiles';
import { Following } from './Following';

/** Coarse land, four times as wide as the drawing. It shows when a fast pan outruns the drawing. */
export const Backdrop = memo(function Backdrop({ camera, around, mapStyle }) {
  const wide = useMemo(
    () => ({
      ...around,
      zoom: around.zoom - 4,
      width: around.width / 4,
      height: around.height / 4,
    }),
    [around],
  );
  const ready = useTiles(wide);
  if (!ready) return null;
  const { view, tiles } = ready;
  const land = listPaints(mapStyle, view.zoom).filter(({ id }) => id === 'land');
  return (
    <Following camera={camera} drawn={view}>
      <Svg width={view.width} height={view.height}>
        <Terrain tiles={tiles} paints={land} />
      </Svg>
    </Following>
  );
});

Backdrop.propTypes = {
  camera: PropTypes.object.isRequired,
  around: viewShape.isRequired,
  mapStyle: mapStyleShape.isRequired,
};
