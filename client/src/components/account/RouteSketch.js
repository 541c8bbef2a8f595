import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const STOPS = [
  { x: 44, y: 132, tilt: -8, hills: 'M-23 -24l14 -20 10 12 8 -8 14 16z' },
  { x: 170, y: 96, tilt: 5, hills: 'M-23 -24v-12h8v-12h9v8h7v-16h10v20h12v12z' },
  { x: 296, y: 124, tilt: 9, hills: 'M-23 -24v-10q8 -8 15 0t16 0t15 0v10z' },
];

/** Three snapshots pinned along a route: what the app does, at a glance. */
export function RouteSketch() {
  return (
    <Svg width="100%" height={150} viewBox="0 0 340 150" aria-hidden>
      <G fill="none" stroke={colors.onPrimary} strokeLinecap="round">
        <Path d="M44 132C100 150 116 100 170 96" strokeWidth={6} />
        <Path d="M170 96C230 92 236 144 296 124" strokeWidth={3} strokeDasharray="2 9" />
      </G>
      {STOPS.map(({ x, y, tilt, hills }) => (
        <G key={x} transform={`translate(${x} ${y}) rotate(${tilt})`}>
          <G transform="translate(0 -8)">
            <Rect x={-28} y={-72} width={56} height={62} rx={5} fill={colors.surface} />
            <Rect x={-23} y={-67} width={46} height={43} fill={colors.onPrimaryMuted} />
            <Circle cx={14} cy={-58} r={4} fill={colors.surface} />
            <Path d={hills} fill={colors.primaryDark} />
          </G>
          <Circle r={8} fill={colors.primaryDark} stroke={colors.onPrimary} strokeWidth={4} />
        </G>
      ))}
    </Svg>
  );
}
