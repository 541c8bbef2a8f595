import PropTypes from 'prop-types';
import { inviteSchema } from '#core/accounts';
import { inviteBuddy } from '../../stores/sharing';
import { useForm } from '../account/useForm';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export function InviteForm({ tripId }) {
  const form = useForm({
    schema: inviteSchema,
    initial: { handle: '' },
    onSubmit: ({ handle }) => inviteBuddy(tripId, handle).then(form.reset),
  });
  const field = form.field('handle');
  return (
    <>
      <TextField
        {...field}
        error={field.error ?? form.error}
        label="Invite by handle"
        hint="Buddies add their own photos, and see every position and time."
        placeholder="@handle"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button kind="outlined" label="Invite" busy={form.isBusy} onPress={form.submit} />
    </>
  );
}

InviteForm.propTypes = { tripId: PropTypes.string.isRequired };
