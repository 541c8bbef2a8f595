import PropTypes from 'prop-types';
import { useCallback, useEffect, useState } from 'react';
import { Refusal } from '#core/route';
import { BuildProgress } from '../components/building/BuildProgress';
import { LeftOut } from '../components/building/LeftOut';
import { Button } from '../components/common/Button';
import { MessageCard } from '../components/common/MessageCard';
import { Page } from '../components/common/Page';
import { buildTrip } from '../stores/building';
import { takeConfirmedPick } from '../stores/picks';
import { goBack } from '../utils/goBack';

export function BuildingScreen({ navigation }) {
  const [pick] = useState(takeConfirmedPick);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState(null);

  // The editor takes the place of the picker or the Finder, so Back does not lead through them.
  const leaveFor = useCallback(
    (tripId) => {
      if (!tripId) return goBack(navigation);
      // Keeping the state's key lets the browser drop the removed screens from its history.
      const state = navigation.getState();
      const [tabs] = state.routes;
      return navigation.reset({
        ...state,
        index: 1,
        routes: [tabs, { name: 'TripEditor', params: { tripId } }],
      });
    },
    [navigation],
  );

  useEffect(() => {
    if (!pick) return void leaveFor(null);
    const building = new AbortController();
    const settle = (result) => {
      if (building.signal.aborted) return;
      if (result.error || result.skipped.length) setOutcome(result);
      else leaveFor(result.tripId);
    };
    buildTrip(pick, building.signal).then(settle, (error) => settle({ error }));
    return () => building.abort();
  }, [pick, attempt, leaveFor]);

  function retry() {
    setOutcome(null);
    setAttempt(attempt + 1);
  }

  if (!outcome) return <BuildProgress onCancel={() => leaveFor(null)} />;
  const { error, skipped, tripId } = outcome;
  if (!error) {
    return (
      <LeftOut skipped={skipped} hasRoute={Boolean(tripId)} onContinue={() => leaveFor(tripId)} />
    );
  }
  return (
    <Page title="Building">
      <MessageCard
        icon="alert-circle-outline"
        title="The route was not built"
        message={error.message}
      >
        {error instanceof Refusal ? (
          <Button label="Go back" onPress={() => leaveFor(null)} />
        ) : (
          <Button label="Try again" onPress={retry} />
        )}
      </MessageCard>
    </Page>
  );
}

BuildingScreen.propTypes = { navigation: PropTypes.object.isRequired };
