import PropTypes from 'prop-types';
import { editorShape } from '../../utils/shapes';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { StopChoices } from './StopChoices';

export function PinOrderSheet({ editor, edit }) {
  const placeAfter = (stop) => editor.place({ ...edit, after: stop?.ref ?? null });
  return (
    <Sheet title="When were you there?" onClose={editor.close} testID="pin-order-sheet">
      <StopChoices
        stops={editor.route.stops}
        titleOf={(stop) => `After ${stop.name}`}
        header={<ListRow icon="flag" title="At the start" onPress={() => placeAfter(null)} />}
        onChoose={placeAfter}
      />
    </Sheet>
  );
}

PinOrderSheet.propTypes = { editor: editorShape.isRequired, edit: PropTypes.object.isRequired };
