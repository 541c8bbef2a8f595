import PropTypes from 'prop-types';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const line = (stroke, strokeWidth) => ({
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
  fill: 'none',
});

const route = (y, color) => (
  <G transform={`translate(0 ${y})`}>
    <Path d="M36 26C38 10 52 24 56 14S62 2 68 0" {...line(color, 3)} />
    <Circle cx={36} cy={26} r={4} fill={color} />
    <Circle cx={68} cy={0} r={4} fill={color} />
  </G>
);

const DRAWINGS = {
  video: (
    <>
      <Rect x={20} y={10} width={64} height={108} rx={10} fill={colors.primaryDark} />
      <Path d="M20 66Q52 48 84 66V108Q84 118 74 118H30Q20 118 20 108Z" fill={colors.primary} />
      <Path d="M45 24L62 34L45 44Z" fill={colors.onPrimary} />
      {route(75, colors.onPrimary)}
    </>
  ),
  poster: (
    <>
      <Path d="M36 22L52 9L68 22" {...line(colors.primaryDark, 1.5)} />
      <Rect x={15} y={22} width={74} height={96} rx={2} fill={colors.primaryDark} />
      <Rect x={19} y={26} width={66} height={88} fill={colors.surface} />
      <Rect x={26} y={33} width={52} height={56} fill={colors.badgeBorder} />
      {route(48, colors.primary)}
      <Path d="M38 98H66M45 105H59" {...line(colors.primaryDark, 3)} />
    </>
  ),
  page: (
    <>
      <Rect x={20} y={10} width={64} height={108} rx={10} fill={colors.badgeBorder} />
      <Rect x={23} y={62} width={58} height={53} rx={8} fill={colors.surface} />
      {route(23, colors.primary)}
      <Path d="M32 75h0M32 89h0M32 103h0" {...line(colors.primary, 7)} />
      <Path d="M42 75H72M42 89H64M42 103H69" {...line(colors.outline, 3)} />
    </>
  ),
};

export function TileArt({ kind }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 104 128">
      {DRAWINGS[kind]}
    </Svg>
  );
}

TileArt.propTypes = { kind: PropTypes.oneOf(Object.keys(DRAWINGS)).isRequired };
