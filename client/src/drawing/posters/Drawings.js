import PropTypes from 'prop-types';
import { createContext, memo, useContext, useId } from 'react';
import {
  ClipPath,
  Defs,
  G,
  Image,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { Labels } from '../map/Labels';
import { Terrain } from '../map/Terrain';
import { Words } from './Words';

const { array, number, string } = PropTypes;

export const TitleContext = createContext('');
export const PictureLoadContext = createContext();

// React's ids contain characters that are not valid in a `url(#…)`.
const useSvgId = () => useId().replace(/\W/g, '');

function Shape({ d, fill = 'none', stroke, width, dash, cap = 'round', join = 'round', opacity }) {
  if (!d) return null;
  const line = { stroke, strokeWidth: width, strokeDasharray: dash, strokeLinecap: cap };
  return <Path d={d} fill={fill} opacity={opacity} strokeLinejoin={join} {...line} />;
}

Shape.propTypes = {
  d: string,
  fill: string,
  stroke: string,
  width: number,
  dash: array,
  cap: string,
  join: string,
  opacity: number,
};

function Blend({ d, stops, direction }) {
  const id = useSvgId();
  const steps = stops.map(([color, opacity], at) => (
    <Stop key={at} offset={at / (stops.length - 1)} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <>
      <Defs>
        {direction === 'out' ? (
          <RadialGradient id={id}>{steps}</RadialGradient>
        ) : (
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {steps}
          </LinearGradient>
        )}
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

Blend.propTypes = { d: string, stops: array, direction: string };

function Group({ transform, clip, children }) {
  const id = useSvgId();
  return (
    <>
      {clip ? (
        <Defs>
          <ClipPath id={id}>
            <Path d={clip} />
          </ClipPath>
        </Defs>
      ) : null}
      <G transform={transform} clipPath={clip && `url(#${id})`}>
        <Drawings drawings={children} />
      </G>
    </>
  );
}

Group.propTypes = { transform: string, clip: string, children: array };

function Picture({ uri, box: [x, y, width, height] }) {
  const onLoad = useContext(PictureLoadContext);
  return (
    <Image href={uri} {...{ x, y, width, height, onLoad }} preserveAspectRatio="xMidYMid slice" />
  );
}

Picture.propTypes = { uri: string, box: array };

const Title = (props) => <Words {...props} text={useContext(TitleContext)} />;

const DRAWINGS = {
  path: Shape,
  blend: Blend,
  group: Group,
  picture: Picture,
  words: Words,
  title: Title,
  terrain: Terrain,
  labels: Labels,
};

export const Drawings = memo(function AllDrawings({ drawings }) {
  return drawings.map(({ type, ...props }, at) => {
    const Drawing = DRAWINGS[type];
    return <Drawing key={at} {...props} />;
  });
});

Drawings.propTypes = { drawings: array.isRequired };
