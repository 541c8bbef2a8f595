import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { confirmPick } from '../../stores/picks';
import { useOpenRoute } from '../../stores/trips';
import { confirmPickSheetStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { formatCount, formatDateRange, formatNumber } from '../../utils/format';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { audienceWords } from '../sharing/audienceWords';
import { countAssets } from './pickWords';
import { TripChoice } from './TripChoice';
import { usePickPlan } from './usePickPlan';

function describeResult({ parts, route }, isAdding) {
  if (!route) return formatCount(parts.length, 'new trip');
  if (route.stopCount === 0) return 'No stops yet';
  const stops = formatCount(route.stopCount, 'stop');
  if (isAdding) return `The trip will have ${stops}`;
  return `${stops} · ${formatDateRange(route.startDate, route.endDate)}`;
}

function describePlacing({ added, waitingCount, repeatCount, survey }) {
  const tell = (count, one, many) =>
    count > 0 && `${formatNumber(count)} ${count > 1 ? many : one}.`;
  return [
    added.length > 0 && waitingCount === 0 && 'Every photo has its place.',
    tell(
      waitingCount,
      'lacks a place or a time, and will wait for you to place it',
      'lack a place or a time, and will wait for you to place them',
    ),
    tell(repeatCount, 'is in the trip already', 'are in the trip already'),
    repeatCount > 0 && 'Only a picture that never arrived is sent again.',
    tell(survey.unreadable.length, 'could not be read', 'could not be read'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The one step at which the user lets photos leave the device. */
export function ConfirmPickSheet({ assets: picked, tripId, favoriteIds, isOneTrip, onClose }) {
  const navigation = useNavigation();
  const route = useOpenRoute(tripId);
  // What the user confirms is what the sheet opened on, whatever the library does meanwhile.
  const [assets] = useState(picked);
  const plan = usePickPlan(assets, { tripId, isOneTrip });
  const { parts, added = [], survey, refusal } = plan;
  const isAdding = Boolean(tripId);
  const hasVideos = added.some((asset) => asset.kind === 'video');
  const newTitle = parts.length > 1 ? 'Build trips from these?' : 'Build a trip from these?';

  function confirm() {
    confirmPick({ parts, tripId, favoriteIds });
    onClose();
    navigation.replace('Building');
  }

  return (
    <Sheet
      title={isAdding ? 'Add these to the trip?' : newTitle}
      onClose={onClose}
      testID="confirm-pick-sheet"
    >
      <ScrollView>
        {plan.isReading ? (
          <ListRow
            icon="map-outline"
            title="Reading places and times"
            detail={`${formatNumber(plan.done)} of ${formatNumber(assets.length)}, on this device.`}
          />
        ) : null}
        {survey && !refusal ? (
          <ListRow
            icon="map-outline"
            title={describeResult(plan, isAdding)}
            detail={describePlacing(plan)}
            testID="pick-outlook"
          />
        ) : null}
        {survey?.hasChoice ? <TripChoice plan={plan} isAdding={isAdding} /> : null}
        <ListRow
          icon="cloud-upload-outline"
          title="Nothing has left this device yet"
          detail={`Confirm sends smaller copies${hasVideos ? ', each video as one still,' : ''} with their names, times and places, to make the route.`}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Who can see them"
          detail={
            isAdding ? route && audienceWords(route) : 'A new trip is private until you share it.'
          }
        />
      </ScrollView>
      <View style={styles.buttons}>
        <Text aria-live="polite" style={[text.heading, styles.count]}>
          {refusal ?? `${countAssets(added) || 'No new photo'} will be uploaded`}
        </Text>
        <Button
          label="Confirm"
          busy={plan.isPending}
          disabled={Boolean(refusal)}
          onPress={confirm}
          testID="confirm-pick"
        />
        <Button kind="text" label="Not yet" onPress={onClose} />
      </View>
    </Sheet>
  );
}

ConfirmPickSheet.propTypes = {
  assets: PropTypes.array.isRequired,
  tripId: PropTypes.string,
  favoriteIds: PropTypes.array,
  isOneTrip: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
};
