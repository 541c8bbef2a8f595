import difference from 'lodash/difference';
import union from 'lodash/union';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, Text, View } from 'react-native';
import { trayTileStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatNumber } from '../../utils/format';
import { editorShape, idList } from '../../utils/shapes';
import { Touchable } from '../common/Touchable';
import { TrayHeading } from './TrayHeading';
import { listTrayRows } from './trayRows';
import { TrayTile } from './TrayTile';

/** The tray's groups, in which photos are selected one by one or a group at once. */
export function TrayGrid({ editor, groups, selectedIds, onSelect, header }) {
  const { route } = editor;
  const [openedKeys, setOpenedKeys] = useState([]);
  const rows = listTrayRows(groups, openedKeys);
  const selected = new Set(selectedIds);

  function choice(group, ids) {
    const isSelected = ids.every((id) => selected.has(id));
    const onPress = () => onSelect((isSelected ? difference : union)(selectedIds, ids));
    return { route, isSelected, onPress, disabled: !editor.isMineToEdit(group) };
  }

  function renderRow({ item: { group, isHeading, itemIds, hiddenCount } }) {
    if (isHeading) return <TrayHeading group={group} {...choice(group, group.itemIds)} />;
    const [first, ...rest] = itemIds.map((id) => (
      <TrayTile
        key={id}
        item={route.items[id]}
        onLongPress={() => editor.open('photo', { itemId: id })}
        {...choice(group, [id])}
      />
    ));
    return (
      <View style={styles.row}>
        {first}
        {hiddenCount ? (
          <Touchable style={styles.tile} onPress={() => setOpenedKeys([...openedKeys, itemIds[0]])}>
            <View style={[styles.photo, styles.more]}>
              <Text style={text.label}>{formatNumber(hiddenCount)} more</Text>
            </View>
          </Touchable>
        ) : null}
        {rest}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={header}
    />
  );
}

TrayGrid.propTypes = {
  editor: editorShape.isRequired,
  groups: PropTypes.array.isRequired,
  selectedIds: idList.isRequired,
  onSelect: PropTypes.func.isRequired,
  header: PropTypes.element,
};
