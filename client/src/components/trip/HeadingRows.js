import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { headingRowsStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { dayWords } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';

export function DayRow({ route, stop }) {
  return (
    <View style={[styles.row, styles.day]} testID={`day-${stop.dayIndex}`}>
      <Text role="heading" style={styles.dayName}>
        Day {stop.dayIndex}
      </Text>
      {stop.date ? <Text style={text.secondary}>{dayWords(route, stop.date)}</Text> : null}
    </View>
  );
}

DayRow.propTypes = { route: routeShape.isRequired, stop: PropTypes.object.isRequired };

export function CityRow({ stop, stopCount, onMergeCity }) {
  return (
    <View style={styles.row} testID="city-row">
      <Text role="heading" style={styles.cityName} numberOfLines={1}>
        {stop.city} · {stopCount} stops
      </Text>
      {onMergeCity ? (
        <Button
          kind="text"
          compact
          label="Merge all"
          accessibilityLabel={`Merge all ${stopCount} stops in ${stop.city}`}
          onPress={() => onMergeCity(stop)}
        />
      ) : null}
    </View>
  );
}

CityRow.propTypes = {
  stop: PropTypes.object.isRequired,
  stopCount: PropTypes.number.isRequired,
  onMergeCity: PropTypes.func,
};
