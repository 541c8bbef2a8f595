import PropTypes from 'prop-types';
import { newPasswordSchema } from '#core/accounts';
import { FormError } from '../components/account/FormError';
import { PasswordField } from '../components/account/PasswordField';
import { useForm } from '../components/account/useForm';
import { WelcomeLink } from '../components/account/WelcomeLink';
import { WelcomePage } from '../components/account/WelcomePage';
import { Button } from '../components/common/Button';
import { resetPassword } from '../stores/account';
import { goBack } from '../utils/goBack';

/** Opened by the link that `trip-route reset-password` prints. */
export function ResetPasswordScreen({ navigation, route }) {
  const form = useForm({
    schema: newPasswordSchema,
    initial: { password: '' },
    onSubmit: ({ password }) => resetPassword(route.params?.token ?? '', password),
  });
  return (
    <WelcomePage
      title="Choose a new password"
      lead="It signs you in here, and out on your other devices."
    >
      <PasswordField
        {...form.field('password')}
        label="New password"
        isNew
        onPrimary
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button kind="onPrimary" label="Save password" loading={form.isBusy} onPress={form.submit} />
      <WelcomeLink label="Cancel" onPress={() => goBack(navigation)} />
    </WelcomePage>
  );
}

ResetPasswordScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
