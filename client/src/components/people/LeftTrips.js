import { useState } from 'react';
import { Text, View } from 'react-native';
import { useLeftTrips } from '../../stores/remote';
import { takeOutPhotos } from '../../stores/sharing';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { useAction } from '../common/useAction';
import { useWatch } from '../common/useWatch';

const nameTrip = ({ title, owner }) => title ?? `${owner.displayName}’s trip`;

/** The trips that still have photos of the user's after they left or were removed. */
export function LeftTrips() {
  const query = useLeftTrips();
  useWatch(query);
  const [asked, setAsked] = useState(null);
  const [takeOut, isBusy] = useAction(() => takeOutPhotos(asked.tripId).then(() => setAsked(null)));
  if (!query.data?.trips.length) return null;
  return (
    <View testID="left-trips">
      <Text role="heading" style={text.heading}>
        Your photos in trips that you are no longer on
      </Text>
      {query.data.trips.map((trip) => (
        <ListRow
          key={trip.tripId}
          icon="images-outline"
          title={nameTrip(trip)}
          detail={`@${trip.owner.handle} · ${formatCount(trip.itemCount, 'photo')}`}
          trailing={
            <Button
              compact
              kind="text"
              label="Take out"
              accessibilityLabel={`Take out your photos from ${nameTrip(trip)}`}
              onPress={() => setAsked(trip)}
            />
          }
        />
      ))}
      {asked ? (
        <ConfirmSheet
          title={`Take out your ${formatCount(asked.itemCount, 'photo')}?`}
          message={`What you added to ${nameTrip(asked)} is deleted from it for everyone. Your photo library stays as it is.`}
          confirmLabel="Take out for good"
          busy={isBusy}
          onConfirm={takeOut}
          onClose={() => setAsked(null)}
        />
      ) : null}
    </View>
  );
}
