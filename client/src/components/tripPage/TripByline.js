import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useMembers } from '../../stores/members';
import { useSession } from '../../stores/session';
import { tripBylineStyles as styles } from '../../styles/tripPage';
import { text } from '../../theme';
import { Avatar } from '../account/Avatar';
import { Touchable } from '../common/Touchable';

/** Who went on the trip. Each leads to their profile. */
export function TripByline({ tripId, isMember }) {
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  const listed = useMembers(tripId).people?.filter((person) => person.inviteState === 'accepted');
  // A trip that was made offline has no list yet.
  const people = listed ?? (isMember && user ? [user] : []);
  return (
    <View style={styles.people}>
      {people
        .filter((person) => person.handle)
        .map((person) => (
          <Touchable
            key={person.id}
            style={styles.person}
            onPress={() => navigation.navigate('UserProfile', { handle: person.handle })}
          >
            <Avatar person={person} size={28} />
            <Text style={[text.label, styles.name]} numberOfLines={1}>
              {person.displayName}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

TripByline.propTypes = { tripId: PropTypes.string.isRequired, isMember: PropTypes.bool };
