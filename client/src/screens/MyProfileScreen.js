import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Page } from '../components/common/Page';
import { Profile } from '../components/people/Profile';
import { isRefusal, useProfile } from '../stores/remote';
import { refreshAccount, useSession } from '../stores/session';
import { colors } from '../theme';

/** The handle may have changed on another device. It then finds nobody, or somebody else. */
function OwnProfile({ user }) {
  const { data, error } = useProfile(user.handle);
  const person = data?.person;
  const isLost = isRefusal(error) || (person && person.id !== user.id);
  useEffect(() => {
    if (isLost || person) refreshAccount();
  }, [isLost, person, error]);
  return isLost ? null : <Profile handle={user.handle} />;
}

OwnProfile.propTypes = { user: PropTypes.object.isRequired };

export function MyProfileScreen({ navigation }) {
  const user = useSession((state) => state.user);
  const settings = (
    <IconButton
      icon="settings-outline"
      label="Account"
      color={colors.onPrimary}
      onPress={() => navigation.navigate('Account')}
    />
  );
  return (
    <Page title="Profile" isTab actions={settings}>
      {user?.handle ? <OwnProfile user={user} /> : null}
    </Page>
  );
}

MyProfileScreen.propTypes = { navigation: PropTypes.object.isRequired };
