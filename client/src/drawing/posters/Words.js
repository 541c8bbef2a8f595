import PropTypes from 'prop-types';
import { Platform } from 'react-native';
import { G, Text } from 'react-native-svg';
import { inOwnDirection } from '../../utils/direction';
import { fitText, isShaped, LINE_HEIGHT } from './lettering';
import { TYPEFACES } from './typefaces';

const ANCHORS = { 0: 'start', 0.5: 'middle', 1: 'end' };
// From the top of a line down to its baseline, in ems.
const BASELINE = 0.95;

/** Android draws SVG text letter by letter unless it has a width, and then `x` is its left edge. */
function placing(text, [left, , width], align) {
  if (Platform.OS === 'android' && isShaped(text)) {
    return { x: left, inlineSize: width, textAnchor: 'middle' };
  }
  return { x: left + align * width, textAnchor: ANCHORS[align] };
}

/** Text fitted to a box. A halo is a second text underneath, because phones lack `paint-order`. */
export function Words({ text, box, color, halo, opacity, align = 0.5, valign = 0.5, ...style }) {
  const { lines, size, spacing } = fitText(text, box, style);
  const top = box[1] + valign * (box[3] - lines.length * size * LINE_HEIGHT);
  const outline = { fill: halo, stroke: halo, strokeWidth: 3.5, strokeLinejoin: 'round' };
  return (halo ? [outline, { fill: color }] : [{ fill: color }]).map((paint, layer) => (
    // A group's own `opacity` would cost Android one more bitmap of the whole poster.
    <G key={layer} fillOpacity={opacity} strokeOpacity={opacity} {...paint}>
      {lines.map((line, at) => (
        <Text
          key={at}
          {...placing(line, box, align)}
          y={top + size * (at * LINE_HEIGHT + BASELINE)}
          fontFamily={TYPEFACES[style.font].family}
          fontSize={size}
          letterSpacing={spacing * size}
        >
          {inOwnDirection(line)}
        </Text>
      ))}
    </G>
  ));
}

Words.propTypes = {
  text: PropTypes.string.isRequired,
  box: PropTypes.arrayOf(PropTypes.number).isRequired,
  color: PropTypes.string.isRequired,
  halo: PropTypes.string,
  opacity: PropTypes.number,
  align: PropTypes.number,
  valign: PropTypes.number,
};
