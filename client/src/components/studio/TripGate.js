import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native-paper';
import { useTrip } from '../../stores/trips';
import { tripGateStyles as styles } from '../../styles/studio';
import { Button } from '../common/Button';
import { MessageCard } from '../common/MessageCard';
import { Page } from '../common/Page';

/** Calls its child with a trip's route once there is one to draw, and until then says why not. */
export function TripGate({ tripId, title, isLoading, children }) {
  const navigation = useNavigation();
  const { route, state, isAway } = useTrip(tripId);

  function obstacle() {
    if (state === 'unavailable') {
      const message = isAway
        ? 'This trip is not on this device yet. Go online to fetch it.'
        : 'This trip was deleted, or you are not on it.';
      return <MessageCard icon="lock-closed-outline" title="Not available" message={message} />;
    }
    if (state === 'loading' || isLoading) {
      return <ActivityIndicator size="large" style={styles.waiting} aria-label="Loading" />;
    }
    if (route.stops.length > 0) return null;
    return (
      <MessageCard
        icon="location-outline"
        title="No stops yet"
        message="Add photos to this trip, or place the ones that it has."
      >
        <Button
          label="Open the trip"
          onPress={() => navigation.navigate('TripEditor', { tripId })}
        />
      </MessageCard>
    );
  }

  const inTheWay = obstacle();
  return inTheWay ? <Page title={title}>{inTheWay}</Page> : children(route);
}

TripGate.propTypes = {
  tripId: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  isLoading: PropTypes.bool,
  children: PropTypes.func.isRequired,
};
