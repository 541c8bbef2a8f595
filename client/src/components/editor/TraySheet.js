import partition from 'lodash/partition';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { groupTray } from '#core/placing';
import { listCameras } from '#core/route';
import { traySheetStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount, formatNumber } from '../../utils/format';
import { editorShape, idList } from '../../utils/shapes';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ActionBar } from './ActionBar';
import { TrayGrid } from './TrayGrid';
import { fillRange } from './trayRows';

function hintFor({ placed }, mineCount, selectedCount) {
  if (mineCount === 0) return 'Only the owner, or whoever added them, can place these.';
  if (selectedCount > 0) return `${formatNumber(selectedCount)} selected`;
  if (placed) return `${formatCount(placed.count, 'photo')} placed at ${placed.stop.name}.`;
  return 'Select a group or some photos, then say where they were.';
}

/** The `[label, ids]` of the button that selects more, or nothing once all is selected. */
function offerSelection(mine, selectedIds) {
  if (selectedIds.length === mine.length) return ['Select none', []];
  const range = fillRange(mine, selectedIds);
  return range.length > selectedIds.length ? ['Select all between', range] : ['Select all', mine];
}

/** `chosen` is kept with the open dialogs, so that it outlasts a cancelled pin. */
export function TraySheet({ editor, chosen }) {
  const { trip, route, isMineToEdit } = editor;
  const groups = useMemo(() => groupTray(trip, route), [trip, route]);
  const [myGroups, otherGroups] = partition(groups, isMineToEdit);
  const mine = myGroups.flatMap((group) => group.itemIds);
  const selected = new Set(chosen ?? (mine.length === 1 ? mine : []));
  const selectedIds = mine.filter((id) => selected.has(id));
  const select = (ids) => editor.replace('tray', { chosen: ids });
  const [offer, offeredIds] = offerSelection(mine, selectedIds);

  // A tile stands for all the files of its shot.
  const itemIds = selectedIds
    .flatMap((id) => route.items[id].stackIds ?? id)
    .filter((id) => !route.items[id].stopId && isMineToEdit(route.items[id]));
  const action = (icon, label, onPress) => ({ icon, label, onPress, disabled: !itemIds.length });

  const hasClock = useMemo(() => {
    const cameras = listCameras(trip);
    const waits = (camera) => camera.itemIds.some((id) => !route.items[id].stopId);
    return cameras.length > 1 && cameras.some(waits);
  }, [trip, route]);
  const clockRow = (
    <ListRow
      icon="time-outline"
      title="Shift a camera's clock"
      detail="If its date or time was wrong"
      onPress={() => editor.open('clock')}
    />
  );

  return (
    <Sheet title="Needs placing" onClose={editor.close} testID="tray-sheet">
      <View style={styles.head}>
        <Text aria-live="polite" style={[text.secondary, styles.hint]}>
          {hintFor(editor, mine.length, selectedIds.length)}
        </Text>
        {mine.length > 0 ? (
          <Button kind="text" compact label={offer} onPress={() => select(offeredIds)} />
        ) : null}
      </View>
      <TrayGrid
        editor={editor}
        groups={[...myGroups, ...otherGroups]}
        selectedIds={selectedIds}
        onSelect={select}
        header={hasClock && mine.length > 0 ? clockRow : null}
      />
      {mine.length > 0 ? (
        <ActionBar
          actions={[
            action('expand-outline', 'View', () => editor.open('photo', { itemId: itemIds[0] })),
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
