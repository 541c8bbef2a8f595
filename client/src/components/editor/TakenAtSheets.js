// Sets a camera's clock by one photo whose place the user knows.
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { FlatList, Text } from 'react-native';
import { listClockStays } from '#core/placing';
import { text } from '../../theme';
import { editorShape, idList } from '../../utils/shapes';
import { Sheet } from '../common/Sheet';
import { cameraName, shiftToStop, shiftWords } from './clockShifts';
import { LargePhoto } from './LargePhoto';
import { PHOTO_LIST, PhotoRow } from './PhotoRow';
import { StopChoices } from './StopChoices';

export function KnownPhotoSheet({ editor, itemIds }) {
  const { route } = editor;
  const items = itemIds.map((id) => route.items[id]).filter(Boolean);
  return (
    <Sheet title="Choose a photo" onClose={editor.close} testID="known-photo-sheet">
      <Text style={text.body}>One whose place you know is enough.</Text>
      <FlatList
        {...PHOTO_LIST}
        data={sortBy(items, 'takenAt').map(({ id }) => id)}
        renderItem={({ item: id }) => (
          <PhotoRow
            route={route}
            itemId={id}
            onPress={() => editor.replace('takenAt', { itemIds: [id] })}
          />
        )}
      />
    </Sheet>
  );
}

KnownPhotoSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };

export function TakenAtSheet({ editor, itemIds: [itemId] }) {
  const { trip, route } = editor;
  const stays = useMemo(() => listClockStays(trip, route, itemId), [trip, route, itemId]);
  const name = cameraName(route.items[itemId]);

  function choose(stop) {
    const shift = shiftToStop(editor, itemId, stop);
    editor.editAndClose(shift, `${name}: ${shiftWords(shift.minutes).toLowerCase()}.`);
  }

  const header = (
    <>
      <LargePhoto route={route} itemId={itemId} />
      <Text style={text.body}>This sets the clock of {name}, and its other photos follow.</Text>
    </>
  );
  return (
    <Sheet title="This photo was taken at…" onClose={editor.close} testID="taken-at-sheet">
      <StopChoices stops={stays.map(({ stop }) => stop)} header={header} onChoose={choose} />
    </Sheet>
  );
}

TakenAtSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };
