import PropTypes from 'prop-types';
import { Circle, G, Path, Text } from 'react-native-svg';
import { labelColor } from '#core/map';
import { fonts } from '../../theme';
import { mapStyleShape } from './shapes';
import { findSightIcon, ICON_UNITS } from './sightIcons';

// From the middle of a line of Inter down to its baseline, in ems.
const BASELINE = 0.36;

/** Placed labels. A halo is a second text underneath, because phones lack `paint-order`. */
export function Labels({ labels, mapStyle }) {
  const { halo } = mapStyle.colors;
  return labels.map(({ id, text, kind, sightKind, x, y, size, isBold, dot }) => {
    const color = labelColor(mapStyle, kind);
    const setting = {
      x,
      y: y + size * BASELINE,
      fontFamily: isBold ? fonts.semibold : fonts.regular,
      fontSize: size,
      textAnchor: 'middle',
    };
    return (
      <G key={id}>
        {dot && sightKind && (
          <Path
            d={findSightIcon(sightKind)}
            transform={`translate(${dot.x} ${dot.y}) scale(${size / ICON_UNITS})`}
            fill={color}
          />
        )}
        {dot && !sightKind && (
          <Circle cx={dot.x} cy={dot.y} r={size / 4.5} fill={color} stroke={halo} />
        )}
        <Text {...setting} fill={halo} stroke={halo} strokeWidth={2.5} strokeLinejoin="round">
          {text}
        </Text>
        <Text {...setting} fill={color}>
          {text}
        </Text>
      </G>
    );
  });
}

Labels.propTypes = { labels: PropTypes.array.isRequired, mapStyle: mapStyleShape.isRequired };
