import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { stopsNear } from '#core/route';
import { loadDevicePlaces } from '../../services/places';
import { notify } from '../../stores/notices';
import { styles } from '../../styles/editor/PinPrompt.styles';
import { space, text } from '../../theme';
import { editorShape, idList } from '../../utils/shapes';
import { Button } from '../common/Button';
import { useBackButton } from '../common/useBackButton';
import { firstInstant, photosWord, pinAt } from './placing';

function outcomeWords(route, itemIds, pin) {
  if (!pin) return `Tap the map where you took ${photosWord(itemIds)}.`;
  const [near] = stopsNear(route.stops, pin, firstInstant(route, itemIds));
  return near ? `This joins ${near.name}, day ${near.dayIndex}.` : 'This makes a new stop.';
}

/** Stands in for the drawer while the user drops a pin. */
export function PinPrompt({ editor, itemIds, pin }) {
  const insets = useSafeAreaInsets();
  useBackButton(editor.close);

  const place = () =>
    loadDevicePlaces().then(
      (places) => pinAt(editor, itemIds, { ...pin, timeZone: places.zoneAt(pin) }),
      () => notify('The table of places has not loaded yet. Go online once, then try again.'),
    );

  return (
    <View style={[styles.prompt, { bottom: insets.bottom + space.lg }]} testID="pin-prompt">
      <Text style={text.title}>Drop a pin</Text>
      <Text aria-live="polite" style={text.body}>
        {outcomeWords(editor.route, itemIds, pin)}
      </Text>
      <View style={styles.buttons}>
        <Button kind="outlined" label="Cancel" style={styles.button} onPress={editor.close} />
        <Button label="Place here" style={styles.button} disabled={!pin} onPress={place} />
      </View>
    </View>
  );
}

PinPrompt.propTypes = {
  editor: editorShape.isRequired,
  itemIds: idList.isRequired,
  pin: PropTypes.object,
};
