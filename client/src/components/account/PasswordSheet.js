import PropTypes from 'prop-types';
import { ScrollView, Text } from 'react-native';
import { passwordChangeSchema } from '#core/accounts';
import { changePassword } from '../../stores/account';
import { notify } from '../../stores/notices';
import { passwordSheetStyles as styles } from '../../styles/account';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FormError } from './FormError';
import { PasswordField } from './PasswordField';
import { useForm } from './useForm';

export function PasswordSheet({ onClose }) {
  const form = useForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', password: '' },
    fieldOfCode: { wrong_password: 'currentPassword' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      notify('Your password is changed, and your other devices are signed out.');
      onClose();
    },
  });
  return (
    <Sheet title="Change password" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.fields} keyboardShouldPersistTaps="handled">
        <Text style={text.body}>Your other devices will be signed out.</Text>
        <PasswordField {...form.field('currentPassword')} label="Current password" />
        <PasswordField
          {...form.field('password')}
          label="New password"
          isNew
          onSubmitEditing={form.submit}
        />
        <FormError message={form.error} />
        <Button label="Save password" loading={form.isBusy} onPress={form.submit} />
      </ScrollView>
    </Sheet>
  );
}

PasswordSheet.propTypes = { onClose: PropTypes.func.isRequired };
