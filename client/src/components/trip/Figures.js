import { Text, View } from 'react-native';
import { figuresStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { listFigures } from '../../utils/figures';
import { routeShape } from '../../utils/shapes';

export function Figures({ route }) {
  return (
    <View style={styles.row} testID="figures">
      {listFigures(route).map(({ id, value, unit }) => (
        <View key={id} accessible style={styles.figure} testID={`figure-${id}`}>
          <Text style={styles.number} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text style={text.secondary} numberOfLines={1} adjustsFontSizeToFit>
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

Figures.propTypes = { route: routeShape.isRequired };
