import { Text } from 'react-native';
import { MAX_BATCH_EDITS } from '#core/route';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { editorShape, idList } from '../../utils/shapes';
import { Sheet } from '../common/Sheet';
import { CheckMark } from '../picker/CheckMark';
import { ActionBar } from './ActionBar';
import { mergeEdit } from './MergeSheet';
import { StopChoices } from './StopChoices';

function describeRange(stops) {
  if (stops.length === 0) return 'Tap the first stop, then the last.';
  if (stops.length === 1) return `From ${stops[0].name}. Now tap the last stop.`;
  if (stops.length > MAX_BATCH_EDITS) return `Choose up to ${MAX_BATCH_EDITS} stops at a time.`;
  return `${formatCount(stops.length, 'stop')}, from ${stops[0].name} to ${stops.at(-1).name}.`;
}

/** Changes several stops in a row at once. `endIds` are the stops that were tapped. */
export function RangeSheet({ editor, endIds = [] }) {
  const { route, isOwner } = editor;
  const ends = endIds.map(editor.stopById).filter(Boolean);
  const orders = ends.map((stop) => stop.order);
  const stops = route.stops.slice(Math.min(...orders), Math.max(...orders) + 1);

  // The first tap stays one end until it is tapped again.
  function choose(stop) {
    const chosen = stop === ends[0] ? [] : [...ends.slice(0, 1), stop];
    editor.replace('range', { endIds: chosen.map(({ id }) => id) });
  }

  function describe(stop) {
    const isChecked = stop.order >= stops[0]?.order && stop.order <= stops.at(-1).order;
    const trailing = <CheckMark isChecked={isChecked} />;
    return { role: 'checkbox', 'aria-checked': isChecked, trailing };
  }

  function remove() {
    editor.remove(stops.flatMap((stop) => stop.itemIds));
    editor.close();
  }

  const merge = () => editor.editAndClose(mergeEdit(stops));
  const legIds = () => ({
    legId: route.legs[stops[0].order].id,
    lastLegId: route.legs[stops.at(-1).order - 1].id,
  });
  const setMode = () => editor.replace('mode', legIds());
  const action = (icon, label, fewest, onPress) => {
    const disabled = stops.length < fewest || stops.length > MAX_BATCH_EDITS;
    return { icon, label, disabled, onPress };
  };

  return (
    <Sheet title="Change several stops" onClose={editor.close} testID="range-sheet">
      <Text aria-live="polite" style={text.secondary} numberOfLines={1}>
        {describeRange(stops)}
      </Text>
      <StopChoices stops={route.stops} describe={describe} onChoose={choose} />
      <ActionBar
        actions={[
          action('train-outline', 'Transport', 2, setMode),
          isOwner && action('git-merge-outline', 'Merge', 2, merge),
          isOwner && action('trash-outline', 'Remove', 1, remove),
        ]}
      />
    </Sheet>
  );
}

RangeSheet.propTypes = { editor: editorShape.isRequired, endIds: idList };
