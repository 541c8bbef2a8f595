import sumBy from 'lodash/sumBy';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { magnetStyles as styles } from '../../styles/people';
import { colors } from '../../theme';
import { ENAMELS } from '../../theme/enamels';

const STAR = 'M0-9L2.5-3.4 8.6-2.8 4 1.3 5.3 7.3 0 4.2-5.3 7.3-4 1.3-8.6-2.8-2.5-3.4z';

const SMALLEST_LETTERS = 11;

const hashPlace = (placeKey) => sumBy([...placeKey], (letter) => letter.charCodeAt(0) ** 2);

/** A country is cut out along its own border. */
function countryArt({ outline }, { deep, bright }) {
  return (
    <G transform="translate(14 8) scale(0.92)" strokeLinejoin="round">
      <Path d={outline} stroke={colors.shadow} strokeWidth={11} transform="translate(1 3)" />
      <Path d={outline} fill={colors.surface} stroke={colors.surface} strokeWidth={10} />
      <Path d={outline} fill={bright} stroke={deep} strokeWidth={1.5} />
    </G>
  );
}

/** A city is a round badge, with a star where it lies in its land. */
function cityArt({ outline, star }, { deep, bright, pale }) {
  return (
    <G>
      <Circle cx={61} cy={59} r={52} fill={colors.shadow} />
      <Circle cx={60} cy={56} r={50} fill={pale} stroke={deep} strokeWidth={4} />
      <Circle cx={60} cy={56} r={45} fill="none" stroke={bright} strokeDasharray="1 3" />
      <G transform="translate(27 20) scale(0.66)" strokeLinejoin="round">
        <Path d={outline} fill={bright} stroke={bright} strokeWidth={2} />
        <G transform={`translate(${star.x} ${star.y}) scale(1.5)`}>
          <Path d={STAR} fill={deep} stroke={colors.surface} strokeWidth={1.5} />
        </G>
      </G>
    </G>
  );
}

export function Magnet({ magnet, size }) {
  const luck = hashPlace(magnet.placeKey);
  const enamel = ENAMELS[luck % ENAMELS.length];
  const tilt = { transform: [{ rotate: `${(luck % 11) - 5}deg` }] };
  return (
    <View style={[styles.magnet, tilt]} testID={`magnet-${magnet.type}`}>
      <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
        {(magnet.type === 'city' ? cityArt : countryArt)(magnet, enamel)}
      </Svg>
      <View style={[styles.ribbon, { backgroundColor: enamel.deep }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.name, { fontSize: Math.max(SMALLEST_LETTERS, size / 9) }]}
        >
          {magnet.name}
        </Text>
      </View>
    </View>
  );
}

Magnet.propTypes = { magnet: PropTypes.object.isRequired, size: PropTypes.number.isRequired };
