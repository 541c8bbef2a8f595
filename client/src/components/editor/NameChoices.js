import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { nameChoicesStyles as styles } from '../../styles/editor';
import { routeShape } from '../../utils/shapes';
import { Chip } from '../common/Chip';
import { useDevicePlaces } from '../finder/useDevicePlaces';

const ICONS = { landmark: 'camera', city: 'business' };

/** The sights, districts and towns around a stop. They come from the device, so offline too. */
export function NameChoices({ route, stop, onChoose }) {
  const { gazetteer } = useDevicePlaces();
  const choices = useMemo(() => {
    const positions = stop.itemIds.map((id) => route.items[id]).filter(({ lat }) => lat !== null);
    const names = gazetteer?.suggestNames({ lat: stop.lat, lon: stop.lon, positions }) ?? [];
    return names.filter(({ name }) => name !== stop.name);
  }, [gazetteer, route, stop]);
  if (choices.length === 0) return null;

  return (
    <ScrollView
      style={styles.list}
      contentContainerStyle={styles.choices}
      keyboardShouldPersistTaps="handled"
      testID="name-choices"
    >
      {choices.map(({ name, type }) => (
        <Chip
          key={name}
          icon={ICONS[type]}
          label={name}
          aria-label={`Rename to ${name}`}
          style={styles.choice}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}

NameChoices.propTypes = {
  route: routeShape.isRequired,
  stop: PropTypes.object.isRequired,
  onChoose: PropTypes.func.isRequired,
};
