import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';

/** The tiles' shapes, paint by paint. In that order the tiles' overlap hides every seam. */
export function Terrain({ tiles, paints }) {
  return paints.map(({ id, layer, fill = 'none', stroke, width, dash, join = 'round' }) => (
    <G
      key={id}
      fill={fill}
      stroke={stroke}
      strokeLinecap={dash ? 'butt' : 'round'}
      strokeLinejoin={join}
    >
      {tiles
        .filter(({ paths }) => paths[layer])
        .map(({ id: tileId, paths, left, top, scale }) => (
          <Path
            key={tileId}
            d={paths[layer]}
            transform={`translate(${left} ${top}) scale(${scale})`}
            strokeWidth={width && width / scale}
            strokeDasharray={dash?.map((length) => length / scale)}
          />
        ))}
    </G>
  ));
}

Terrain.propTypes = { tiles: PropTypes.array.isRequired, paints: PropTypes.array.isRequired };
