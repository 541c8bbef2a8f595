import pickBy from 'lodash/pickBy';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text } from 'react-native';
import { profileSchema } from '#core/accounts';
import { pickAvatar } from '../../services/device/avatarPicker';
import { saveProfile } from '../../stores/account';
import { notify } from '../../stores/notices';
import { profileFormStyles as styles } from '../../styles/account';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { Avatar } from './Avatar';
import { FormError } from './FormError';
import { useForm } from './useForm';
import { WelcomeLink } from './WelcomeLink';

/** Picture, name and handle. The picture stays on the device until the form is saved. */
export function ProfileForm({ user, submitLabel, onPrimary, onSaved }) {
  // Undefined leaves the picture as it is, and null removes it.
  const [picked, setPicked] = useState();
  const form = useForm({
    schema: profileSchema,
    initial: { displayName: user.displayName ?? '', handle: user.handle ?? '' },
    fieldOfCode: { handle_taken: 'handle' },
    onSubmit(profile) {
      const changes = pickBy(profile, (value, name) => value !== user[name]);
      return saveProfile({ ...changes, avatar: picked && picked.base64 }).then(onSaved);
    },
  });

  const choosePicture = () =>
    pickAvatar().then(
      (picture) => picture && setPicked(picture),
      () => notify('That photo could not be read. Choose another.'),
    );

  const avatarUrl = picked === null ? null : user.avatarUrl;
  const hasPicture = Boolean(picked ?? avatarUrl);
  const pictureLabel = hasPicture ? 'Change photo' : 'Add a photo';
  const QuietButton = onPrimary ? WelcomeLink : Button;
  return (
    <>
      <Touchable style={styles.picture} onPress={choosePicture} testID="choose-avatar">
        <Avatar person={{ ...user, ...form.values, avatarUrl }} uri={picked?.uri} size={88} />
        <Text style={[text.label, onPrimary ? styles.onPrimary : styles.link]}>{pictureLabel}</Text>
      </Touchable>
      {hasPicture ? (
        <QuietButton kind="text" label="Remove photo" onPress={() => setPicked(null)} />
      ) : null}
      <TextField
        {...form.field('displayName')}
        label="Name"
        onPrimary={onPrimary}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        {...form.field('handle')}
        label="Handle"
        hint="Friends find you by it. 3 to 20 letters, digits or _."
        onPrimary={onPrimary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button
        kind={onPrimary ? 'onPrimary' : 'filled'}
        label={submitLabel}
        loading={form.isBusy}
        onPress={form.submit}
        testID="save-profile"
      />
    </>
  );
}

ProfileForm.propTypes = {
  user: PropTypes.object.isRequired,
  submitLabel: PropTypes.string.isRequired,
  onPrimary: PropTypes.bool,
  onSaved: PropTypes.func,
};
