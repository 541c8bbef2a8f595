import PropTypes from 'prop-types';
import { useCallback, useEffect } from 'react';
import { Refusal } from '#core/route';
import { BuildProgress } from '../components/building/BuildProgress';
import { LeftOut } from '../components/building/LeftOut';
import { useBuild } from '../components/building/useBuild';
import { Button } from '../components/common/Button';
import { MessageCard } from '../components/common/MessageCard';
import { Page } from '../components/common/Page';
import { notify } from '../stores/notices';
import { goBack } from '../utils/goBack';

export function BuildingScreen({ navigation }) {
  const { outcome, retry, ...progress } = useBuild();

  // The editor takes the place of the picker or the Finder, so Back does not lead through them.
  const leaveFor = useCallback(
    (tripIds) => {
      if (tripIds.length === 0) return goBack(navigation);
      if (tripIds.length > 1) {
        notify(`${tripIds.length} trips were built.`);
        return navigation.popTo('Tabs', { screen: 'Trips' });
      }
      // Keeping the state's key lets the browser drop the removed screens from its history.
      const state = navigation.getState();
      const [tabs] = state.routes;
      return navigation.reset({
        ...state,
        index: 1,
        routes: [tabs, { name: 'TripEditor', params: { tripId: tripIds[0] } }],
      });
    },
    [navigation],
  );

  const isClean = outcome !== null && !outcome.error && outcome.skipped.length === 0;
  useEffect(() => {
    if (isClean) leaveFor(outcome.tripIds);
  }, [isClean, outcome, leaveFor]);

  if (!outcome || isClean) return <BuildProgress {...progress} onCancel={() => leaveFor([])} />;
  const { error, skipped, tripIds } = outcome;
  const leave = () => leaveFor(tripIds);
  if (!error) return <LeftOut skipped={skipped} tripCount={tripIds.length} onContinue={leave} />;
  return (
    <Page title="Building">
      <MessageCard
        icon="alert-circle-outline"
        title={
          tripIds.length > 0
            ? `Only ${tripIds.length} of ${progress.tripCount} trips could be built`
            : 'The route was not built'
        }
        message={error.message}
      >
        {error instanceof Refusal ? (
          <Button label="Go back" onPress={leave} />
        ) : (
          <Button label="Try again" onPress={retry} />
        )}
      </MessageCard>
    </Page>
  );
}

BuildingScreen.propTypes = { navigation: PropTypes.object.isRequired };
