import { Text, View } from 'react-native';
import { styles } from '../../styles/trip/Figures.styles';
import { text } from '../../theme';
import { formatNumber } from '../../utils/format';
import { routeShape } from '../../utils/shapes';

const FIGURES = [
  { field: 'distanceKm', one: 'km', many: 'km' },
  { field: 'stopCount', one: 'stop', many: 'stops' },
  { field: 'countryCount', one: 'country', many: 'countries' },
  { field: 'dayCount', one: 'day', many: 'days' },
];

export function Figures({ route }) {
  return (
    <View style={styles.row} testID="figures">
      {FIGURES.map(({ field, one, many }) => (
        <View key={field} accessible style={styles.figure} testID={`figure-${many}`}>
          <Text style={styles.number} numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(route[field])}
          </Text>
          <Text style={text.secondary} numberOfLines={1} adjustsFontSizeToFit>
            {route[field] === 1 ? one : many}
          </Text>
        </View>
      ))}
    </View>
  );
}

Figures.propTypes = { route: routeShape.isRequired };
