import PropTypes from 'prop-types';
import { takenWords } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { StopChoices } from './StopChoices';

/** For photos without a time, or with one that is far from the trip's. */
export function PinOrderSheet({ editor, edit }) {
  const { route } = editor;
  const dated = edit.itemIds.map((id) => route.items[id]).find((item) => item?.takenAt);
  const placeAfter = (stop) =>
    editor.place({ ...edit, after: stop?.ref ?? null, ignoresTime: Boolean(dated) });
  const header = (
    <>
      {dated ? (
        <ListRow
          icon="time-outline"
          title="When the camera says"
          detail={takenWords(route, dated)}
          onPress={() => editor.place(edit)}
        />
      ) : null}
      <ListRow icon="flag" title="At the start" onPress={() => placeAfter(null)} />
    </>
  );
  return (
    <Sheet title="When were you there?" onClose={editor.close} testID="pin-order-sheet">
      <StopChoices
        stops={route.stops}
        describe={(stop) => ({ title: `After ${stop.name}` })}
        header={header}
        onChoose={placeAfter}
      />
    </Sheet>
  );
}

PinOrderSheet.propTypes = { editor: editorShape.isRequired, edit: PropTypes.object.isRequired };
