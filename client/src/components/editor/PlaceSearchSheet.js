import { useEffect, useState } from 'react';
import { FlatList, Text } from 'react-native';
import { searchPlaces } from '../../services/places';
import { useNetwork } from '../../stores/network';
import { text } from '../../theme';
import { orLog } from '../../utils/errors';
import { editorShape, idList } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { photosWord, pinAt } from './placing';

const TYPING_PAUSE_MS = 150;
const ICONS = { city: 'business', landmark: 'camera', region: 'map' };

/** The places for the text, or null until there is an answer. A country is too wide for a pin. */
function usePlaces(typed) {
  const [places, setPlaces] = useState(null);
  useEffect(() => {
    if (!typed.trim()) return setPlaces(null);
    const search = new AbortController();
    const timer = setTimeout(async () => {
      const options = { signal: search.signal, isOnline: useNetwork.getState().isOnline };
      const found = await searchPlaces(typed, options).catch(orLog('Searching places', []));
      if (!search.signal.aborted) setPlaces(found.filter(({ type }) => type in ICONS));
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      search.abort();
    };
  }, [typed]);
  return places;
}

export function PlaceSearchSheet({ editor, itemIds }) {
  const [typed, setTyped] = useState('');
  const places = usePlaces(typed);
  return (
    <Sheet
      title={`Place ${photosWord(itemIds)}`}
      isTall
      onClose={editor.close}
      testID="place-search"
    >
      <TextField
        label="Place"
        placeholder="A town or a landmark"
        onChangeText={setTyped}
        maxLength={100}
        autoCorrect={false}
        autoFocus
      />
      {places?.length === 0 ? (
        <Text style={text.secondary}>No such town or landmark. Try one nearby, or drop a pin.</Text>
      ) : null}
      <FlatList
        data={places}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: place }) => (
          <ListRow
            icon={ICONS[place.type]}
            title={place.name}
            detail={place.detail}
            onPress={() => pinAt(editor, itemIds, place)}
            testID="place-result"
          />
        )}
      />
    </Sheet>
  );
}

PlaceSearchSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };
