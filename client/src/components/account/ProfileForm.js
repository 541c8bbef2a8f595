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

/** Picture, name and handle. The picture stays on the device until the form is saved. */
export function ProfileForm({ user, submitLabel, onPrimary, onSaved }) {
  const [jpeg, setJpeg] = useState(null);
  const form = useForm({
    schema: profileSchema,
    initial: { displayName: user.displayName ?? '', handle: user.handle ?? '' },
    fieldOfCode: { handle_taken: 'handle' },
    onSubmit: (profile) => saveProfile(profile, jpeg).then(onSaved),
  });

  const choosePicture = () =>
    pickAvatar().then(
      (picked) => picked && setJpeg(picked),
      () => notify('That photo could not be read. Choose another.'),
    );

  const pictureLabel = jpeg || user.avatarUrl ? 'Change photo' : 'Add a photo';
  return (
    <>
      <Touchable style={styles.picture} onPress={choosePicture} testID="choose-avatar">
        <Avatar
          person={{ ...user, ...form.values }}
          uri={jpeg ? `data:image/jpeg;base64,${jpeg}` : undefined}
          size={88}
        />
        <Text style={[text.label, onPrimary ? styles.onPrimary : styles.link]}>{pictureLabel}</Text>
      </Touchable>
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
