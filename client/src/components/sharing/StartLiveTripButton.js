import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../stores/session';
import { startTrip, useTripSummaries } from '../../stores/trips';
import { Button } from '../common/Button';

/** A traveller has one Live Trip at a time, so while it lasts this opens it. */
export function StartLiveTripButton() {
  const navigation = useNavigation();
  const userId = useSession((state) => state.user?.id);
  const live = useTripSummaries().find((trip) => trip.status === 'live' && trip.ownerId === userId);
  const open = () =>
    navigation.navigate('TripEditor', { tripId: live?.id ?? startTrip({ status: 'live' }) });
  return (
    <Button
      kind="outlined"
      compact
      label={live ? 'Open Live Trip' : 'Start Live Trip'}
      onPress={open}
    />
  );
}
