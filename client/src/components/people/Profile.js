import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useProfile } from '../../stores/remote';
import { useSession } from '../../stores/session';
import { profileStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { RemoteState } from '../common/RemoteState';
import { useWatch } from '../common/useWatch';
import { FridgeDoor } from '../fridge/FridgeDoor';
import { LeftTrips } from './LeftTrips';
import { ProfileHeading } from './ProfileHeading';
import { TripGrid } from './TripGrid';

/** A traveller, with the trips and magnets that the viewer may see. */
export function Profile({ handle }) {
  const query = useProfile(handle);
  useWatch(query);
  const profile = query.data;
  const isOwn = useSession((state) => state.user?.id === profile?.person.id);
  if (!profile) return <RemoteState query={query} />;

  return (
    <TripGrid
      trips={profile.trips}
      emptyMessage={isOwn ? 'Make your first trip on the Trips tab.' : 'No trips that you can see.'}
      testID="profile"
      ListHeaderComponent={
        <View style={styles.header}>
          <ProfileHeading profile={profile} />
          <FridgeDoor profile={profile} isOwn={isOwn} />
          {isOwn ? <LeftTrips /> : null}
          <Text role="heading" style={text.heading}>
            Trips
          </Text>
        </View>
      }
    />
  );
}

Profile.propTypes = { handle: PropTypes.string.isRequired };
