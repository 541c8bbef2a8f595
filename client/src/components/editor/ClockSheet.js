import minBy from 'lodash/minBy';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { likelyShift } from '#core/clocks';
import { listCameras, MAX_SHIFT_MINUTES } from '#core/route';
import { clockSheetStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { takenWords } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';

const STEPS = [
  { minutes: -60, label: '−1 h' },
  { minutes: -15, label: '−15 min' },
  { minutes: 15, label: '+15 min' },
  { minutes: 60, label: '+1 h' },
];

function shiftWords(minutes) {
  if (minutes === 0) return 'Not shifted';
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  const size = [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
  return `${size} ${minutes < 0 ? 'earlier' : 'later'}`;
}

function CameraClock({ editor, clock }) {
  const { addedBy, camera, itemIds, shiftMinutes } = clock;
  const name = camera ?? 'Unknown camera';
  const items = itemIds.map((id) => editor.route.items[id]);
  const placed = items.filter((item) => item.stopId).length;
  const likely = likelyShift(editor.route, clock);
  const shiftTo = (minutes) => editor.edit({ type: 'shiftClock', addedBy, camera, minutes });
  return (
    <View style={styles.camera} testID={`clock-${name}`}>
      <View style={styles.line}>
        <Text style={[text.heading, styles.name]}>{name}</Text>
        <Text style={text.label}>{shiftWords(shiftMinutes)}</Text>
      </View>
      <Text aria-live="polite" style={text.secondary}>
        {placed} of {formatCount(items.length, 'photo')} placed · first at{' '}
        {takenWords(editor.route, minBy(items, 'takenAt'))}
      </Text>
      <View style={styles.line}>
        {STEPS.map(({ minutes, label }) => (
          <Chip
            key={label}
            repeats
            label={label}
            aria-label={`${name}: ${shiftWords(minutes)}`}
            disabled={Math.abs(shiftMinutes + minutes) > MAX_SHIFT_MINUTES}
            onPress={() => shiftTo(shiftMinutes + minutes)}
          />
        ))}
      </View>
      {likely === null ? null : (
        <Button
          label={`Best fit: ${shiftWords(likely).toLowerCase()}`}
          onPress={() => shiftTo(likely)}
        />
      )}
    </View>
  );
}

CameraClock.propTypes = { editor: editorShape.isRequired, clock: PropTypes.object.isRequired };

export function ClockSheet({ editor }) {
  const clocks = listCameras(editor.trip).filter(editor.isMineToEdit);
  return (
    <Sheet title="Shift a camera's clock" onClose={editor.close} testID="clock-sheet">
      <Text style={text.body}>
        {clocks.length
          ? "All of the camera's photos move in time, and find their stops again."
          : 'None of your photos in this trip has a time.'}
      </Text>
      <ScrollView>
        {clocks.map((clock) => (
          <CameraClock key={clock.key} editor={editor} clock={clock} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

ClockSheet.propTypes = { editor: editorShape.isRequired };
