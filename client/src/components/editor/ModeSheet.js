import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { ScrollView, View } from 'react-native';
import { MODES } from '#core/route';
import { TRANSPORT_MODES } from '../../data/transportModes';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

/** Chooses the transport of one leg, or of all from `legId` to `lastLegId`. */
export function ModeSheet({ editor, legId, lastLegId }) {
  const { route } = editor;
  const [first, last] = [legId, lastLegId].map((id) =>
    route.legs.findIndex((leg) => leg.id === id),
  );
  const legs = route.legs.slice(first, Math.max(first, last) + 1);
  const stops = route.stops.slice(first, first + legs.length + 1);
  const isOverSea = legs.some((leg) => leg.crossesSea);
  const modes = isOverSea ? sortBy(MODES, (mode) => mode !== 'boat') : MODES;
  const isChecked = (mode) => legs.every((leg) => leg.mode === mode);

  function choose(mode) {
    const toLeg = (_, at) => ({ from: stops[at].ref, to: stops[at + 1].ref, mode });
    editor.editAndClose({ type: 'setModes', legs: legs.map(toLeg) });
  }

  return (
    <Sheet
      title={`${stops[0].name} to ${stops.at(-1).name}`}
      onClose={editor.close}
      testID="mode-sheet"
    >
      <ScrollView>
        <View role="radiogroup">
          {modes.map((mode) => (
            <ListRow
              key={mode}
              role="radio"
              aria-checked={isChecked(mode)}
              icon={TRANSPORT_MODES[mode].icon}
              title={TRANSPORT_MODES[mode].label}
              trailing={isChecked(mode) ? <Icon name="checkmark" size={22} /> : null}
              onPress={() => choose(mode)}
              testID={`mode-${mode}`}
            />
          ))}
        </View>
        {legs.length === 1 && route.legs.length > 1 ? (
          <Button
            kind="text"
            label="Change several legs at once"
            onPress={() => editor.replace('range', { endIds: [stops[0].id] })}
          />
        ) : null}
      </ScrollView>
    </Sheet>
  );
}

ModeSheet.propTypes = {
  editor: editorShape.isRequired,
  legId: PropTypes.string.isRequired,
  lastLegId: PropTypes.string,
};
