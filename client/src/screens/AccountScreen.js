import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PasswordSheet } from '../components/account/PasswordSheet';
import { ProfileForm } from '../components/account/ProfileForm';
import { StorageRow } from '../components/account/StorageRow';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { ListRow } from '../components/common/ListRow';
import { Page } from '../components/common/Page';
import { useAction } from '../components/common/useAction';
import { deleteAccount, signOut, signOutEverywhere } from '../stores/account';
import { refreshAccount, useSession } from '../stores/session';
import { hasUnsentWork } from '../stores/trips';
import { goBack } from '../utils/goBack';

const UNSENT = {
  title: 'Some changes are not sent yet',
  message: 'They stay on this device, and are sent when you next sign in here with this account.',
  confirmLabel: 'Sign out anyway',
  act: signOut,
};
const EVERYWHERE = {
  title: 'Sign out on all devices?',
  message: 'Changes that a device has not sent wait there until you sign in on it again.',
  confirmLabel: 'Sign out everywhere',
  act: signOutEverywhere,
};
const DELETION = {
  title: 'Delete your account?',
  message:
    'Your profile, trips, uploaded photos and magnets go for good, for your buddies too. Your photo library is not touched.',
  confirmLabel: 'Delete for good',
  act: deleteAccount,
};

export function AccountScreen({ navigation }) {
  const user = useSession((state) => state.user);
  const [question, setQuestion] = useState(null);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const [confirm, isBusy] = useAction(() => question.act());
  useEffect(() => void refreshAccount(), []);
  if (!user) return null;

  const row = (icon, title, onPress, detail) => <ListRow {...{ icon, title, onPress, detail }} />;
  const leave = () => (hasUnsentWork() ? setQuestion(UNSENT) : signOut());
  return (
    <Page title="Account" scroll testID="account">
      <ProfileForm user={user} submitLabel="Save" onSaved={() => goBack(navigation)} />
      <View>
        <StorageRow />
        {user.email
          ? row('key-outline', 'Change password', () => setIsChangingPassword(true))
          : null}
        {row('log-out-outline', 'Sign out', leave, user.email)}
        {row('phone-portrait-outline', 'Sign out on all devices', () => setQuestion(EVERYWHERE))}
        {row('trash-outline', 'Delete my account', () => setQuestion(DELETION))}
      </View>
      {isChangingPassword ? <PasswordSheet onClose={() => setIsChangingPassword(false)} /> : null}
      {question ? (
        <ConfirmSheet
          {...question}
          busy={isBusy}
          onConfirm={confirm}
          onClose={() => setQuestion(null)}
        />
      ) : null}
    </Page>
  );
}

AccountScreen.propTypes = { navigation: PropTypes.object.isRequired };
