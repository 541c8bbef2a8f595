import { useEffect } from 'react';
import { FlatList, Text } from 'react-native';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { editorShape, idList } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PHOTO_LIST, PhotoRow } from './PhotoRow';

/** The ids of all files of an item's shot, the one that is shown first. */
export const listVersions = (route, item) =>
  route.items[item.sameShotAs ?? item.id].stackIds ?? [item.id];

function describeVersion({ width, height }, isShown) {
  const parts = [isShown && 'Shown in the trip', width && `${width} × ${height}`];
  return parts.filter(Boolean).join(' · ');
}

/** All files of one shot. `itemIds` are those that it had when the sheet opened. */
export function StackSheet({ editor, itemIds }) {
  const { route, trip, close } = editor;
  const ids = listVersions(route, route.items[itemIds.find((id) => route.items[id])]);
  const isOnTop = editor.dialogs[editor.dialogs.length - 1].type === 'stack';
  useEffect(() => {
    if (ids.length < 2 && isOnTop) close();
  });
  const mine = ids.filter((id) => editor.isMineToEdit(route.items[id]));

  return (
    <Sheet
      title={`${formatCount(ids.length, 'version')} of one photo`}
      onClose={close}
      testID="stack-sheet"
    >
      <Text style={text.secondary}>
        All stay in the trip, and the first is the one that is shown. Favorite another to show that
        one.
      </Text>
      <FlatList
        {...PHOTO_LIST}
        data={ids}
        renderItem={({ item: itemId, index }) => (
          <PhotoRow
            route={route}
            itemId={itemId}
            title={route.items[itemId].fileName}
            detail={describeVersion(trip.items[itemId], index === 0)}
            isVersion
            onPress={() => editor.open('photo', { itemId, isVersion: true })}
          />
        )}
      />
      {mine.length > 0 ? (
        <Button
          kind="outlined"
          label="Show as separate photos"
          onPress={() => editor.editAndClose({ type: 'unstackItems', itemIds: mine })}
        />
      ) : null}
    </Sheet>
  );
}

StackSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };
