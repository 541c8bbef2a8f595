import { format } from 'date-fns/format';
import PropTypes from 'prop-types';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Magnet } from './Magnet';

/** A magnet's place, and the trip that earned it. */
export function MagnetSheet({ magnet, onOpenTrip, onClose }) {
  const { type, name, country, trip, earnedAt } = magnet;
  return (
    <Sheet
      title={type === 'city' ? `${name}, ${country}` : name}
      onClose={onClose}
      testID="magnet-sheet"
    >
      <Magnet magnet={magnet} size={220} />
      <ListRow
        icon="map-outline"
        title={trip?.title ?? 'A trip that is no longer available'}
        detail={`Earned ${format(earnedAt, 'd MMM yyyy')}`}
        trailing={trip ? <Icon name="chevron-forward" /> : null}
        onPress={trip ? () => onOpenTrip(trip.id) : undefined}
      />
    </Sheet>
  );
}

MagnetSheet.propTypes = {
  magnet: PropTypes.object.isRequired,
  onOpenTrip: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
