import PropTypes from 'prop-types';
import { FlatList, Text } from 'react-native';
import { text } from '../../theme';
import { editorShape } from '../../utils/shapes';
import { Sheet } from '../common/Sheet';
import { PHOTO_LIST, PhotoRow } from './PhotoRow';

export function SplitSheet({ editor, stopId }) {
  const stop = editor.stopById(stopId);
  return (
    <Sheet title={`Split ${stop.name}`} onClose={editor.close} testID="split-sheet">
      <Text style={text.body}>Choose the first photo of the new stop.</Text>
      <FlatList
        {...PHOTO_LIST}
        data={stop.shotIds.slice(1)}
        renderItem={({ item: itemId }) => (
          <PhotoRow
            route={editor.route}
            itemId={itemId}
            onPress={() => editor.editAndClose({ type: 'splitStop', itemId })}
          />
        )}
      />
    </Sheet>
  );
}

SplitSheet.propTypes = { editor: editorShape.isRequired, stopId: PropTypes.string.isRequired };
