import PropTypes from 'prop-types';
import { IconButton } from '../components/common/IconButton';
import { Page } from '../components/common/Page';
import { Profile } from '../components/people/Profile';
import { useSession } from '../stores/session';
import { colors } from '../theme';

export function MyProfileScreen({ navigation }) {
  const handle = useSession((state) => state.user?.handle);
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
      {handle ? <Profile handle={handle} /> : null}
    </Page>
  );
}

MyProfileScreen.propTypes = { navigation: PropTypes.object.isRequired };
