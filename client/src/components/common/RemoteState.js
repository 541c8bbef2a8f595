import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native-paper';
import { isRefusal } from '../../stores/remote';
import { useSession } from '../../stores/session';
import { remoteStateStyles as styles } from '../../styles/common';
import { Button } from './Button';
import { MessageCard } from './MessageCard';

const REFUSED = {
  icon: 'eye-off-outline',
  title: 'Not available',
  message: 'This may be private, or it may have been deleted.',
  testID: 'not-available',
};
const AWAY = {
  icon: 'cloud-offline-outline',
  title: 'You are offline',
  message: 'This will load when the connection is back.',
};
const FAILED = { icon: 'alert-circle-outline', title: 'This did not load' };

/** Stands in for a remote query that has no data: it is loading, refused or failed. */
export function RemoteState({ query: { error, refetch } }) {
  const navigation = useNavigation();
  const isVisitor = useSession((state) => !state.user);
  if (!error) return <ActivityIndicator aria-label="Loading" style={styles.loading} />;
  if (isRefusal(error)) {
    return (
      <MessageCard {...REFUSED}>
        {isVisitor ? (
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        ) : null}
      </MessageCard>
    );
  }
  return (
    <MessageCard message={error.message} {...(error.status === 0 ? AWAY : FAILED)}>
      {refetch ? <Button label="Try again" onPress={() => refetch()} /> : null}
    </MessageCard>
  );
}

RemoteState.propTypes = { query: PropTypes.object.isRequired };
