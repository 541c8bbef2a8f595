import PropTypes from 'prop-types';
import { ScrollView, Text } from 'react-native';
import { listClockStays } from '#core/placing';
import { text } from '../../theme';
import { formatDate } from '../../utils/format';
import { isFarFromTrip, takenWords } from '../../utils/routeWords';
import { editorShape, idList } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { cameraName, shiftToStop, shiftWords } from './clockShifts';
import { pinAt } from './placing';
import { toBatch } from './useUndoableEdits';

/** For photos that are put at a stop although their time is days from its own. */
export function WhichVisitSheet({ editor, itemIds, stopId }) {
  const { trip, route } = editor;
  const stop = editor.stopById(stopId);
  const item = itemIds.map((id) => route.items[id]).find((each) => each?.takenAt);
  if (!item) return null;
  const move = { type: 'moveItems', itemIds, stop: stop.ref };
  const canShift = listClockStays(trip, route, item.id).some((stay) => stay.stop === stop);
  const shift = canShift && shiftToStop(editor, item.id, stop);

  return (
    <Sheet title={`Back at ${stop.name}?`} onClose={editor.close} testID="which-visit-sheet">
      <ScrollView>
        <Text style={text.body}>
          You were there on {formatDate(stop.date, 'd MMM')}, but the camera says{' '}
          {takenWords(route, item)}.
        </Text>
        {isFarFromTrip(route, item.takenAt) ? null : (
          <ListRow
            icon="repeat"
            title="Yes, I came back"
            detail="Adds a second visit to the route"
            onPress={() => pinAt(editor, itemIds, stop)}
          />
        )}
        {shift ? (
          <ListRow
            icon="time-outline"
            title="No, the clock was wrong"
            detail={`All photos of ${cameraName(item)}: ${shiftWords(shift.minutes).toLowerCase()}`}
            onPress={() => editor.place(toBatch([shift, move]), itemIds)}
          />
        ) : null}
        <ListRow
          icon="images-outline"
          title="No, just put them with that visit"
          onPress={() => editor.place(move)}
        />
      </ScrollView>
    </Sheet>
  );
}

WhichVisitSheet.propTypes = {
  editor: editorShape.isRequired,
  itemIds: idList.isRequired,
  stopId: PropTypes.string.isRequired,
};
