import clamp from 'lodash/clamp';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, Text } from 'react-native';
import { text } from '../../theme';
import { editorShape } from '../../utils/shapes';
import { Sheet } from '../common/Sheet';
import { DraggableRow } from './DraggableRow';
import { PHOTO_LIST, PHOTO_ROW_HEIGHT, PhotoRow } from './PhotoRow';

/** The edit that moves one of a stop's photos to another place among them. */
export function reorderEdit({ items }, stop, itemId, to) {
  const shotIds = stop.shotIds.filter((id) => id !== itemId);
  shotIds.splice(to, 0, itemId);
  const itemIds = shotIds.flatMap((id) => items[id].stackIds ?? id);
  return { type: 'orderPhotos', stop: stop.ref, itemIds };
}

/** Which way a row steps aside for the one that is dragged from `from` to `to`. */
function countRowsMoved(index, { from, to }) {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

const AT_REST = { from: -1, to: -1 };

export function PhotosSheet({ editor, stopId }) {
  const [drag, setDrag] = useState(AT_REST);
  const stop = editor.stopById(stopId);
  const canReorder = editor.isOwner && stop.shotIds.length > 1;

  function renderRow({ item: itemId, index }) {
    const row = (
      <PhotoRow
        route={editor.route}
        itemId={itemId}
        onPress={() => editor.open('photo', { itemId })}
      />
    );
    if (!canReorder) return row;
    const target = (rowsMoved) => clamp(index + rowsMoved, 0, stop.shotIds.length - 1);
    return (
      <DraggableRow
        height={PHOTO_ROW_HEIGHT}
        place={index + 1}
        count={stop.shotIds.length}
        shift={countRowsMoved(index, drag)}
        isLifted={drag.from === index}
        onDrag={(rowsMoved) => {
          if (drag.to !== target(rowsMoved)) setDrag({ from: index, to: target(rowsMoved) });
        }}
        onDrop={(rowsMoved) => {
          setDrag(AT_REST);
          if (target(rowsMoved) !== index)
            editor.edit(reorderEdit(editor.route, stop, itemId, target(rowsMoved)));
        }}
        testID={`drag-${index}`}
      >
        {row}
      </DraggableRow>
    );
  }

  return (
    <Sheet title={stop.name} onClose={editor.close} testID="photos-sheet">
      {canReorder ? <Text style={text.secondary}>Drag a handle to change the order.</Text> : null}
      <FlatList
        {...PHOTO_LIST}
        data={stop.shotIds}
        renderItem={renderRow}
        scrollEnabled={drag === AT_REST}
      />
    </Sheet>
  );
}

PhotosSheet.propTypes = { editor: editorShape.isRequired, stopId: PropTypes.string.isRequired };
