import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { useTrip } from '../../stores/trips';
import { styles } from '../../styles/sharing/SharingPanel.styles';
import { Buddies } from './Buddies';
import { Publishing } from './Publishing';
import { VisibilityChoice } from './VisibilityChoice';

/** The content of the Share sheet. A buddy gets only the people, and a way to leave. */
export function SharingPanel({ tripId, navigation }) {
  const { route, isOwner } = useTrip(tripId);
  if (!route) return null;
  return (
    <ScrollView contentContainerStyle={styles.panel} keyboardShouldPersistTaps="handled">
      {isOwner ? <VisibilityChoice route={route} /> : null}
      {isOwner ? <Publishing route={route} /> : null}
      <Buddies tripId={tripId} isOwner={isOwner} onLeft={() => navigation.popTo('Tabs')} />
    </ScrollView>
  );
}

SharingPanel.propTypes = {
  tripId: PropTypes.string.isRequired,
  navigation: PropTypes.object.isRequired,
};
