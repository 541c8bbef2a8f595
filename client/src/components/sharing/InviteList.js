import { useIsFocused, useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useInvites } from '../../stores/remote';
import { answerInvite } from '../../stores/sharing';
import { inviteListStyles as styles } from '../../styles/sharing';
import { text } from '../../theme';
import { Avatar } from '../account/Avatar';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';

const POLL_MS = 15_000;

function Invite({ invite: { tripId, title, from }, onAccepted }) {
  const [accept, isAccepting] = useAction(() => answerInvite(tripId, 'accepted').then(onAccepted));
  const [decline, isDeclining] = useAction(() => answerInvite(tripId, 'declined'));
  return (
    <View style={styles.card} testID="invite">
      <View style={styles.row}>
        <Avatar person={from} />
        <View style={styles.grow}>
          <Text style={text.secondary}>
            {from.displayName} (@{from.handle}) invites you to
          </Text>
          <Text style={text.heading}>{title}</Text>
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.grow}>
          <Button kind="outlined" label="Decline" busy={isDeclining} onPress={decline} />
        </View>
        <View style={styles.grow}>
          <Button label="Accept" busy={isAccepting} onPress={accept} />
        </View>
      </View>
    </View>
  );
}

Invite.propTypes = { invite: PropTypes.object.isRequired, onAccepted: PropTypes.func.isRequired };

export function InviteList() {
  const navigation = useNavigation();
  const { data } = useInvites({ enabled: useIsFocused(), refetchInterval: POLL_MS });
  return data?.invites.map((invite) => (
    <Invite
      key={invite.tripId}
      invite={invite}
      onAccepted={() => navigation.navigate('TripEditor', { tripId: invite.tripId })}
    />
  ));
}
