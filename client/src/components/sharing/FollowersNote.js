import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { useFollows, useProfile } from '../../stores/remote';
import { text } from '../../theme';
import { describeFollowers } from './audienceWords';

/** Says who the user's followers are, and who can become one. */
export function FollowersNote({ handle }) {
  const profile = useProfile(handle).data;
  const firstPage = useFollows('followers').data?.pages[0];
  if (!profile || !firstPage) return null;
  return (
    <Text style={text.secondary} testID="followers-note">
      {describeFollowers(profile, firstPage.people)}
    </Text>
  );
}

FollowersNote.propTypes = { handle: PropTypes.string.isRequired };
