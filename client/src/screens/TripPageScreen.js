import PropTypes from 'prop-types';
import { Page } from '../components/common/Page';
import { RemoteState } from '../components/common/RemoteState';
import { useWatch } from '../components/common/useWatch';
import { TripPage } from '../components/tripPage/TripPage';
import { useLinkedTrip } from '../stores/remote';
import { useTrip, useTripSummaries } from '../stores/trips';

const waiting = (query) => (
  <Page title="Trip">
    <RemoteState query={query} />
  </Page>
);

/** Members see the copy on their device, with its unsent edits, also offline. */
function MemberPage({ tripId }) {
  const { route, state, isOwner, isAway } = useTrip(tripId);
  if (route) return <TripPage route={route} isMember isOwner={isOwner} />;
  return waiting({ error: state === 'loading' ? null : { status: isAway ? 0 : 404 } });
}

MemberPage.propTypes = { tripId: PropTypes.string.isRequired };

function LinkedPage({ tripId }) {
  const query = useLinkedTrip(tripId);
  useWatch(query);
  if (!query.data) return waiting(query);
  if (query.data.access === 'member') return <MemberPage tripId={tripId} />;
  return <TripPage route={query.data.route} />;
}

LinkedPage.propTypes = { tripId: PropTypes.string.isRequired };

export function TripPageScreen({ route: { params } }) {
  const isListed = useTripSummaries().some(({ id }) => id === params.tripId);
  const View = isListed ? MemberPage : LinkedPage;
  return <View key={params.tripId} tripId={params.tripId} />;
}

TripPageScreen.propTypes = { route: PropTypes.object.isRequired };
