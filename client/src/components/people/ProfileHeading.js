import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useSession } from '../../stores/session';
import { setFollowing } from '../../stores/sharing';
import { profileHeadingStyles as styles } from '../../styles/people';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { Avatar } from '../account/Avatar';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';

function nameFollowButton({ isFollowed, isRequested, approvesFollowers }) {
  if (isFollowed) return 'Unfollow';
  if (isRequested) return 'Withdraw request';
  return approvesFollowers ? 'Ask to follow' : 'Follow';
}

export function ProfileHeading({ profile }) {
  const { person, trips, followerCount, followingCount, requestCount } = profile;
  const hasAsked = profile.isFollowed || profile.isRequested;
  const navigation = useNavigation();
  const user = useSession((state) => state.user);
  const [toggle, isBusy] = useAction(() => setFollowing(person.handle, !hasAsked));
  const counts = [
    formatCount(trips.length, 'trip'),
    formatCount(followerCount, 'follower'),
    formatCount(followingCount, 'following', 'following'),
  ];
  return (
    <>
      <View style={styles.person}>
        <Avatar person={person} size={80} />
        <View style={styles.words}>
          <Text role="heading" style={text.title}>
            {person.displayName}
          </Text>
          <Text style={text.secondary}>@{person.handle}</Text>
          <Text style={[text.label, styles.counts]} testID="profile-counts">
            {counts.join(' · ')}
          </Text>
        </View>
      </View>
      {user?.id === person.id ? (
        <Button
          kind={requestCount > 0 ? 'filled' : 'outlined'}
          label={requestCount > 0 ? formatCount(requestCount, 'follow request') : 'Followers'}
          onPress={() => navigation.navigate('Followers')}
        />
      ) : (
        <Button
          kind={hasAsked ? 'outlined' : 'filled'}
          label={nameFollowButton(profile)}
          busy={isBusy}
          onPress={user ? toggle : () => navigation.navigate('SignIn')}
        />
      )}
    </>
  );
}

ProfileHeading.propTypes = { profile: PropTypes.object.isRequired };
