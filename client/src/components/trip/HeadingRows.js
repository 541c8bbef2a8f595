import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { headingRowsStyles as styles } from '../../styles/trip';
import { text } from '../../theme';
import { dayWords } from '../../utils/routeWords';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';

/** Heads one day or, for a long stay, all the `days` from the first to the last. */
export function DayRow({ route, stop, days: [first, last] }) {
  const date = stop.date && addDays(parseISO(stop.date), first - stop.dayIndex);
  return (
    <View style={[styles.row, styles.day]} testID={`day-${first}`}>
      <Text role="heading" style={styles.dayName}>
        {first === last ? `Day ${first}` : `Days ${first} – ${last}`}
      </Text>
      {date && first === last ? (
        <Text style={text.secondary}>
          {dayWords(route, formatISO(date, { representation: 'date' }))}
        </Text>
      ) : null}
    </View>
  );
}

DayRow.propTypes = {
  route: routeShape.isRequired,
  stop: PropTypes.object.isRequired,
  days: PropTypes.arrayOf(PropTypes.number).isRequired,
};

export function StayRow({ stop }) {
  return (
    <View style={styles.row} testID="stay-row">
      <Text style={text.secondary} numberOfLines={1}>
        Still at {stop.name}
      </Text>
    </View>
  );
}

StayRow.propTypes = { stop: PropTypes.object.isRequired };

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
