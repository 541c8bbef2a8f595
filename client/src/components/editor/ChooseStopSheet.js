import { stopsByTime } from '#core/route';
import { editorShape, idList } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { firstInstant, photosWord } from './placing';
import { StopChoices } from './StopChoices';

export function ChooseStopSheet({ editor, itemIds }) {
  const { route } = editor;
  const present = route.items[itemIds[0]]?.stopId;
  const stops = route.stops.filter((stop) => stop.id !== present);
  const otherWays = (
    <>
      <ListRow
        icon="search"
        title="Search for a place"
        onPress={() => editor.replace('search', { itemIds })}
      />
      <ListRow
        icon="location"
        title="Drop a pin"
        onPress={() => editor.replace('pin', { itemIds })}
      />
    </>
  );
  return (
    <Sheet title={`Place ${photosWord(itemIds)}`} onClose={editor.close} testID="choose-stop-sheet">
      <StopChoices
        stops={stopsByTime(stops, firstInstant(route, itemIds))}
        header={otherWays}
        onChoose={(stop) => editor.place({ type: 'moveItems', itemIds, stop: stop.ref })}
      />
    </Sheet>
  );
}

ChooseStopSheet.propTypes = { editor: editorShape.isRequired, itemIds: idList.isRequired };
