import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { Text } from 'react-native';
import { useRecognition } from '../../stores/recognition';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { routeShape } from '../../utils/shapes';

const NAMES_SHOWN = 3;

const awaitsPlace = ({ placement, takenAt }) =>
  takenAt !== null && ['timeNearest', 'unplaced'].includes(placement);

function describeWork({ status, progress, movable } = {}, hasTray) {
  if (!movable) return null;
  if (status === 'ready') return `Looking for landmarks in ${formatCount(movable, 'photo')}…`;
  if (['not_loaded', 'downloading'].includes(status)) {
    const share = progress === undefined ? '' : `: ${Math.floor(100 * progress)}%`;
    return `Getting ready to recognize landmarks${share}. Some photos may then place themselves.`;
  }
  // Where time has placed every photo, the traveller has nothing to wait for.
  if (status === 'unavailable' && hasTray) {
    return 'Landmarks cannot be recognized right now. You can place these photos yourself.';
  }
  return null;
}

function describeFinds(items) {
  if (items.length === 0) return null;
  const names = uniq(items.map((item) => item.landmark));
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  const photos = formatCount(items.length, 'photo');
  return `Recognized ${names.slice(0, NAMES_SHOWN).join(', ')}${more} in ${photos}.`;
}

/** Says what the search for landmarks is doing, and what it has found since the trip was opened. */
export function RecognitionStatus({ route }) {
  const { recognized, isAwaited } = useMemo(() => {
    const items = Object.values(route.items);
    return {
      recognized: items.filter((item) => item.landmark),
      isAwaited: items.some(awaitsPlace),
    };
  }, [route.items]);
  const [knownIds] = useState(() => new Set(recognized.map((item) => item.id)));
  const work = useRecognition(route.id, isAwaited);

  const sentences = [
    describeFinds(recognized.filter((item) => !knownIds.has(item.id))),
    describeWork(work, route.trayItemIds.length > 0),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Text style={text.secondary} testID="recognition">
      {sentences.join(' ')}
    </Text>
  );
}

RecognitionStatus.propTypes = { route: routeShape.isRequired };
