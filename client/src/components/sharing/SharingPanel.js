import PropTypes from 'prop-types';
import { ScrollView, Text } from 'react-native';
import { useTrip } from '../../stores/trips';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { audienceWords } from './audienceWords';
import { Buddies } from './Buddies';
import { Publishing } from './Publishing';
import { VisibilityChoice } from './VisibilityChoice';

/** The content of the Share sheet. A buddy gets only who sees the trip, its people and a way out. */
export function SharingPanel({ tripId, navigation }) {
  const { route, isOwner } = useTrip(tripId);
  if (!route) return null;
  return (
    <ScrollView contentContainerStyle={styles.panel} keyboardShouldPersistTaps="handled">
      {isOwner ? (
        <VisibilityChoice route={route} />
      ) : (
        <Text style={text.body}>{audienceWords(route)}</Text>
      )}
      {isOwner ? <Publishing route={route} /> : null}
      <Buddies tripId={tripId} isOwner={isOwner} onLeft={() => navigation.popTo('Tabs')} />
    </ScrollView>
  );
}

SharingPanel.propTypes = {
  tripId: PropTypes.string.isRequired,
  navigation: PropTypes.object.isRequired,
};
