import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameNewStop, stopsNear } from '#core/route';
import { loadDevicePlaces } from '../../services/places';
import { notify } from '../../stores/notices';
import { pinPromptStyles as styles } from '../../styles/editor';
import { space, text } from '../../theme';
import { editorShape, idList } from '../../utils/shapes';
import { Button } from '../common/Button';
import { useBackButton } from '../common/useBackButton';
import { useDevicePlaces } from '../finder/useDevicePlaces';
import { TripPhoto } from '../photos/TripPhoto';
import { firstInstant, photosWord, pinAt } from './placing';

function outcomeWords(route, itemIds, pin, gazetteer) {
  if (!pin) return `Tap the map where you took ${photosWord(itemIds)}.`;
  const [near] = stopsNear(route.stops, pin, firstInstant(route, itemIds));
  if (near) return `This joins ${near.name}, day ${near.dayIndex}.`;
  if (!gazetteer) return 'This makes a new stop.';
  return `This makes a new stop: ${nameNewStop(gazetteer.describe(pin), route.stops)}.`;
}

/** Stands in for the drawer while the user drops a pin. */
export function PinPrompt({ editor, itemIds, pin }) {
  const insets = useSafeAreaInsets();
  const { gazetteer } = useDevicePlaces();
  const { route } = editor;
  const item = route.items[itemIds[0]];
  useBackButton(editor.close);

  const place = () =>
    loadDevicePlaces().then(
      (places) => pinAt(editor, itemIds, { ...pin, timeZone: places.zoneAt(pin) }),
      () => notify('The table of places has not loaded yet. Go online once, then try again.'),
    );

  return (
    <View style={[styles.prompt, { bottom: insets.bottom + space.lg }]} testID="pin-prompt">
      <View style={styles.head}>
        {item ? (
          <TripPhoto tripId={route.id} item={item} size="thumb" style={styles.photo} />
        ) : null}
        <View style={styles.words}>
          <Text style={text.title}>Drop a pin</Text>
          <Text aria-live="polite" style={text.body}>
            {outcomeWords(route, itemIds, pin, gazetteer)}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="outlined"
          compact
          label="Cancel"
          style={styles.button}
          onPress={editor.close}
        />
        <Button compact label="Place here" style={styles.button} disabled={!pin} onPress={place} />
      </View>
    </View>
  );
}

PinPrompt.propTypes = {
  editor: editorShape.isRequired,
  itemIds: idList.isRequired,
  pin: PropTypes.object,
};
