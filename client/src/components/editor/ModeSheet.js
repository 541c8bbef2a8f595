import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { MODES } from '#core/route';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { editorShape } from '../../utils/shapes';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export function ModeSheet({ editor, legId }) {
  const leg = editor.route.legs.find(({ id }) => id === legId);
  const [from, to] = [leg.fromStopId, leg.toStopId].map(editor.stopById);
  const modes = leg.crossesSea ? sortBy(MODES, (mode) => mode !== 'boat') : MODES;
  return (
    <Sheet title={`${from.name} to ${to.name}`} onClose={editor.close} testID="mode-sheet">
      <ScrollView role="radiogroup">
        {modes.map((mode) => (
          <ListRow
            key={mode}
            role="radio"
            aria-checked={mode === leg.mode}
            icon={TRANSPORT_MODES[mode].icon}
            title={TRANSPORT_MODES[mode].label}
            trailing={mode === leg.mode ? <Icon name="checkmark" size={22} /> : null}
            onPress={() =>
              editor.editAndClose({ type: 'setMode', from: from.ref, to: to.ref, mode })
            }
            testID={`mode-${mode}`}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

ModeSheet.propTypes = { editor: editorShape.isRequired, legId: PropTypes.string.isRequired };
