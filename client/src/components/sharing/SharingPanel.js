import PropTypes from 'prop-types';
import { Platform, ScrollView, Text, View } from 'react-native';
import { tripLink } from '../../stores/sharing';
import { useTrip } from '../../stores/trips';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { audienceWords } from './audienceWords';
import { Buddies } from './Buddies';
import { Publishing } from './Publishing';
import { useShareLink } from './useShareLink';
import { VisibilityChoice } from './VisibilityChoice';

function Link({ route }) {
  const share = useShareLink(route);
  return (
    <View style={styles.section}>
      <Button
        kind="outlined"
        icon="link-outline"
        label={Platform.OS === 'web' ? 'Copy link' : 'Send link'}
        onPress={share}
      />
      <Text selectable style={text.secondary} testID="trip-link">
        {tripLink(route.id)}
      </Text>
    </View>
  );
}

Link.propTypes = { route: PropTypes.object.isRequired };

/** The content of the Share sheet. A buddy can change nothing here, and may leave. */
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
      <Link route={route} />
      <Buddies tripId={tripId} isOwner={isOwner} onLeft={() => navigation.popTo('Tabs')} />
    </ScrollView>
  );
}

SharingPanel.propTypes = {
  tripId: PropTypes.string.isRequired,
  navigation: PropTypes.object.isRequired,
};
