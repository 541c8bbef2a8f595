import PropTypes from 'prop-types';
import { Page } from '../components/common/Page';
import { Profile } from '../components/people/Profile';

export function UserProfileScreen({ route: { params } }) {
  return (
    <Page title="Traveller" testID="user-profile">
      <Profile handle={params.handle} />
    </Page>
  );
}

UserProfileScreen.propTypes = { route: PropTypes.object.isRequired };
