import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { FlatList, Text, View } from 'react-native';
import { listCameras } from '#core/route';
import { traySheetStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { editorShape, idList } from '../../utils/shapes';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ActionBar } from './ActionBar';
import { TrayTile } from './TrayTile';

function hintFor({ placed }, mineCount, selectedCount) {
  if (mineCount === 0) return 'Only the owner, or whoever added them, can place these.';
  if (selectedCount > 0) return `${selectedCount} selected`;
  if (placed) return `${formatCount(placed.count, 'photo')} placed at ${placed.stop.name}.`;
  return 'Select photos, then say where they were. Hold one to see it large.';
}

/** `chosen` is kept with the open dialogs, so that it outlasts a cancelled pin. */
export function TraySheet({ editor, chosen }) {
  const { route } = editor;
  const [mine, others] = partition(route.trayItemIds, (id) => editor.isMineToEdit(route.items[id]));
  const selected = new Set(chosen ?? (mine.length === 1 ? mine : []));
  const setChosen = (ids) => editor.replace('tray', { chosen: ids });
  const itemIds = mine.filter((id) => selected.has(id));
  const hasAll = itemIds.length === mine.length;
  const hasClock =
    mine.some((id) => route.items[id].takenAt !== null) && listCameras(editor.trip).length > 1;

  const action = (icon, label, onPress) => ({ icon, label, onPress, disabled: !itemIds.length });
  const clockRow = (
    <ListRow
      icon="time-outline"
      title="Shift a camera's clock"
      detail="For a camera left on another time zone"
      onPress={() => editor.open('clock')}
    />
  );

  return (
    <Sheet title="Needs placing" onClose={editor.close} testID="tray-sheet">
      <View style={styles.head}>
        <Text aria-live="polite" style={[text.secondary, styles.hint]}>
          {hintFor(editor, mine.length, itemIds.length)}
        </Text>
        {mine.length > 0 ? (
          <Button
            kind="text"
            compact
            label={hasAll ? 'Select none' : 'Select all'}
            onPress={() => setChosen(hasAll ? [] : mine)}
          />
        ) : null}
      </View>
      <FlatList
        data={[...mine, ...others]}
        numColumns={3}
        keyExtractor={(id) => id}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponent={hasClock ? clockRow : null}
        renderItem={({ item: id }) => (
          <TrayTile
            route={route}
            item={route.items[id]}
            isSelected={selected.has(id)}
            disabled={!editor.isMineToEdit(route.items[id])}
            onPress={() => setChosen(xor(itemIds, [id]))}
            onLongPress={() => editor.open('photo', { itemId: id })}
          />
        )}
      />
      {mine.length > 0 ? (
        <ActionBar
          actions={[
            action('list', 'Choose stop', () => editor.open('chooseStop', { itemIds })),
            action('search', 'Search', () => editor.open('search', { itemIds })),
            action('location', 'Drop pin', () => editor.open('pin', { itemIds })),
            action('trash-outline', 'Remove', () => editor.remove(itemIds)),
          ]}
        />
      ) : null}
    </Sheet>
  );
}

TraySheet.propTypes = { editor: editorShape.isRequired, chosen: idList };
