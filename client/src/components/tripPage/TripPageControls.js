import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tripPageControlsStyles as styles } from '../../styles/tripPage';
import { goBack } from '../../utils/goBack';
import { IconButton } from '../common/IconButton';
import { useShareLink } from '../sharing/useShareLink';

export function TripPageControls({ route, isMember }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const share = useShareLink(route);
  const edit = () => navigation.navigate('TripEditor', { tripId: route.id }, { pop: true });

  return (
    <View style={[styles.controls, { top }]}>
      <IconButton floating icon="arrow-back" label="Back" onPress={() => goBack(navigation)} />
      <View style={styles.actions}>
        <IconButton floating icon="link-outline" label="Share link" onPress={share} />
        {isMember ? (
          <IconButton floating icon="create-outline" label="Edit" onPress={edit} />
        ) : null}
      </View>
    </View>
  );
}

TripPageControls.propTypes = { route: PropTypes.object.isRequired, isMember: PropTypes.bool };
