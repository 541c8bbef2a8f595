import { randomUUID } from 'expo-crypto';
import sortBy from 'lodash/sortBy';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { FlatList, ScrollView, Text } from 'react-native';
import { useNetwork } from '../../stores/network';
import { notify } from '../../stores/notices';
import { joinTrips, splitTrip } from '../../stores/reshaping';
import { useTripSummaries } from '../../stores/trips';
import { text } from '../../theme';
import { formatCount, formatDateRange } from '../../utils/format';
import { editorShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { useAction } from '../common/useAction';
import { StopChoices } from './StopChoices';

/** Says what will happen, and does it at a tap. It needs the server. */
function OnlineStep({ title, message, label, action, onClose }) {
  const isOnline = useNetwork((network) => network.isOnline);
  const [run, isBusy] = useAction(action);
  return (
    <Sheet title={title} onClose={isBusy ? () => {} : onClose} testID="reshaping-sheet">
      <ScrollView>
        <Text style={text.body}>{message}</Text>
      </ScrollView>
      {isOnline ? null : (
        <Text style={text.secondary}>You are offline. This needs a connection.</Text>
      )}
      <Button label={label} busy={isBusy} disabled={!isOnline} onPress={() => run()} />
    </Sheet>
  );
}

OnlineStep.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  action: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

function describeSplit({ stops, status }, { order }) {
  const leaving = status === 'live' ? stops.slice(0, order) : stops.slice(order);
  const [first, last] = [leaving[0].name, leaving.at(-1).name];
  const part =
    leaving.length === 1
      ? `${first} becomes`
      : `${formatCount(leaving.length, 'stop')}, from ${first} to ${last}, become`;
  return `${part} a new trip, with all photos, names and transport. Only you and your buddies see it until you share it.`;
}

/** `stopId` is the first stop of the later trip. Without it, the user chooses one. */
export function SplitTripSheet({ editor, stopId }) {
  const { route, navigation } = editor;
  const [newTripId] = useState(randomUUID);
  const stop = editor.stopById(stopId);
  if (!stop) {
    return (
      <Sheet title="Split into two trips" onClose={editor.close} testID="split-trip-sheet">
        <Text style={text.body}>Choose the first stop of the second trip.</Text>
        <StopChoices
          stops={route.stops.slice(1)}
          onChoose={({ id }) => editor.replace('splitTrip', { stopId: id })}
        />
      </Sheet>
    );
  }

  async function split() {
    await splitTrip(route.id, stop, newTripId);
    editor.closeAll();
    const onPress = () => navigation.push('TripEditor', { tripId: newTripId });
    notify('Split into two trips.', { label: 'Open the new one', onPress });
  }

  // A Live Trip keeps the stop, which is then its first.
  if (stop.order === 0) return null;
  return (
    <OnlineStep
      title={`Split before ${stop.name}?`}
      message={describeSplit(route, stop)}
      label="Split trip"
      action={split}
      onClose={editor.close}
    />
  );
}

SplitTripSheet.propTypes = { editor: editorShape.isRequired, stopId: PropTypes.string };

export function JoinTripsSheet({ editor, other }) {
  const { route } = editor;
  const own = useTripSummaries().filter(
    ({ id, ownerId }) => ownerId === route.ownerId && id !== route.id,
  );
  if (!other) {
    const timeApart = ({ startDate }) =>
      Math.abs(Date.parse(startDate) - Date.parse(route.startDate));
    return (
      <Sheet title="Join with another trip" onClose={editor.close} testID="join-trips-sheet">
        {own.length === 0 ? (
          <Text style={text.body}>You have no other trip of your own yet.</Text>
        ) : null}
        <FlatList
          data={sortBy(own, timeApart)}
          renderItem={({ item: summary }) => (
            <ListRow
              icon="map"
              title={summary.title}
              detail={`${formatDateRange(summary.startDate, summary.endDate)} · ${formatCount(summary.stopCount, 'stop')}`}
              onPress={() => editor.replace('joinTrips', { other: summary })}
              testID="trip-choice"
            />
          )}
        />
      </Sheet>
    );
  }

  async function join() {
    await joinTrips(route.id, other.id);
    editor.closeAll();
  }

  return (
    <OnlineStep
      title={`Join with “${other.title}”?`}
      message="Its photos, names and transport move into this trip, and its own page goes. Only you and your buddies see the joined trip until you share it."
      label="Join trips"
      action={join}
      onClose={editor.close}
    />
  );
}

JoinTripsSheet.propTypes = { editor: editorShape.isRequired, other: PropTypes.object };
