import minBy from 'lodash/minBy';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { listClockStays } from '#core/placing';
import { listCameras, MAX_SHIFT_MINUTES } from '#core/route';
import { likelyShift } from '#core/suggestions';
import { clockSheetStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { takenWords } from '../../utils/routeWords';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { cameraName, DAY, HOUR, shiftWords, YEAR } from './clockShifts';

const STEPS = [
  [
    { minutes: -HOUR, label: '−1 h' },
    { minutes: -15, label: '−15 min' },
    { minutes: 15, label: '+15 min' },
    { minutes: HOUR, label: '+1 h' },
  ],
  [
    { minutes: -YEAR, label: '−1 year' },
    { minutes: -DAY, label: '−1 day' },
    { minutes: DAY, label: '+1 day' },
    { minutes: YEAR, label: '+1 year' },
  ],
];

function CameraClock({ editor, clock }) {
  const { addedBy, camera, itemIds, shiftMinutes } = clock;
  const name = cameraName(clock);
  const items = itemIds.map((id) => editor.route.items[id]);
  const placed = items.filter((item) => item.stopId).length;
  const likely = likelyShift(editor.trip, clock.key);
  const shiftTo = (minutes) => editor.edit({ type: 'shiftClock', addedBy, camera, minutes });
  return (
    <View style={styles.camera} testID={`clock-${name}`}>
      <View style={styles.line}>
        <Text style={[text.heading, styles.name]}>{name}</Text>
        <Text style={text.label}>{shiftWords(shiftMinutes)}</Text>
      </View>
      <Text aria-live="polite" style={text.secondary}>
        {placed} of {formatCount(items.length, 'photo')} placed · first at{' '}
        {takenWords(editor.route, minBy(items, 'takenAt') ?? items[0])}
      </Text>
      {STEPS.map((steps) => (
        <View key={steps[0].label} style={styles.steps}>
          {steps.map(({ minutes, label }) => (
            <Chip
              key={label}
              repeats
              style={styles.step}
              label={label}
              aria-label={`${name}: ${shiftWords(minutes)}`}
              disabled={Math.abs(shiftMinutes + minutes) > MAX_SHIFT_MINUTES}
              onPress={() => shiftTo(shiftMinutes + minutes)}
            />
          ))}
        </View>
      ))}
      {likely === null ? null : (
        <ListRow
          icon="sparkles"
          title={`Best fit: ${shiftWords(likely).toLowerCase()}`}
          onPress={() => shiftTo(likely)}
        />
      )}
      {listClockStays(editor.trip, editor.route, itemIds[0]).length > 0 ? (
        <Button
          kind="outlined"
          label="Say where a photo was taken"
          onPress={() => editor.open('knownPhoto', { itemIds })}
        />
      ) : null}
      {shiftMinutes === 0 ? null : (
        <Button kind="text" label="Back to the camera's time" onPress={() => shiftTo(0)} />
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
