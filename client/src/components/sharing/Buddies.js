import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { useMembers } from '../../stores/members';
import { useSession } from '../../stores/session';
import { leaveTrip, removeBuddy } from '../../stores/sharing';
import { useUploads } from '../../stores/uploads';
import { sharingPanelStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { useAction } from '../common/useAction';
import { useWatch } from '../common/useWatch';
import { PersonRow } from '../people/PersonRow';
import { InviteForm } from './InviteForm';

const NOTES = { pending: 'Invited', accepted: 'Buddy', declined: 'Declined' };
const MAY_BE_OLD = 'You are offline, so this list may have changed.';
const NOT_SEEN = 'You are offline. The list loads when the connection is back.';

const leaving = ({ total, done }) => ({
  title: 'Leave this trip?',
  message:
    done < total
      ? `${formatCount(total - done, 'photo')} of yours would never be uploaded. Let the uploads finish, or remove those photos, before you leave.`
      : 'It goes from your trips. The photos that you added stay, and you can take them out on your Profile.',
  confirmLabel: 'Leave',
});
const removing = ({ displayName }) => ({
  title: `Remove ${displayName}?`,
  message:
    'They can no longer open or change this trip. Any photos that they added stay, unless they take them out.',
  confirmLabel: 'Remove',
});

export function Buddies({ tripId, isOwner, onLeft }) {
  const user = useSession((state) => state.user);
  const members = useMembers(tripId);
  useWatch(members);
  const uploads = useUploads(tripId);
  const [going, setGoing] = useState(null);
  const [confirm, isBusy] = useAction(async () => {
    if (isOwner) await removeBuddy(tripId, going.id);
    else await leaveTrip(tripId, going.id).then(onLeft);
    setGoing(null);
  });

  const removeButton = (person) => (
    <IconButton icon="close" label={`Remove @${person.handle}`} onPress={() => setGoing(person)} />
  );

  return (
    <View style={styles.section}>
      <Text role="heading" style={text.heading}>
        Travel Buddies
      </Text>
      {members.error?.status === 0 ? (
        <Text style={text.secondary}>{members.people ? MAY_BE_OLD : NOT_SEEN}</Text>
      ) : null}
      {members.people
        ?.filter((person) => person.id !== user?.id)
        .map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            note={person.role === 'owner' ? 'Owner' : NOTES[person.inviteState]}
            trailing={isOwner ? removeButton(person) : null}
          />
        ))}
      {isOwner ? (
        <InviteForm tripId={tripId} />
      ) : (
        <Button kind="outlined" label="Leave trip" onPress={() => setGoing(user)} />
      )}
      {going ? (
        <ConfirmSheet
          {...(isOwner ? removing(going) : leaving(uploads))}
          busy={isBusy}
          onConfirm={confirm}
          onClose={() => setGoing(null)}
        />
      ) : null}
    </View>
  );
}

Buddies.propTypes = {
  tripId: PropTypes.string.isRequired,
  isOwner: PropTypes.bool.isRequired,
  onLeft: PropTypes.func.isRequired,
};
