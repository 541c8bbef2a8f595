import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ScrollView, Text, View } from 'react-native';
import { confirmPick } from '../../stores/picks';
import { useOpenRoute } from '../../stores/trips';
import { confirmPickSheetStyles as styles } from '../../styles/picker';
import { text } from '../../theme';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { audienceWords } from '../sharing/audienceWords';
import { countAssets, overLimit } from './pickWords';

/** The one step at which the user lets photos leave the device. */
export function ConfirmPickSheet({ assets, tripId, favoriteIds, onClose }) {
  const navigation = useNavigation();
  const route = useOpenRoute(tripId);
  const refusal = overLimit(assets.length);
  const hasVideos = assets.some((asset) => asset.kind === 'video');

  function confirm() {
    confirmPick({ assets, tripId, favoriteIds });
    onClose();
    navigation.replace('Building');
  }

  if (refusal) {
    return (
      <Sheet title="Too many for one trip" onClose={onClose}>
        <Text style={text.body}>{refusal}</Text>
        <Button label="Back to the photos" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={tripId ? 'Add these to the trip?' : 'Build a trip from these?'}
      onClose={onClose}
      testID="confirm-pick-sheet"
    >
      <ScrollView>
        <ListRow
          icon="cloud-upload-outline"
          title={`${countAssets(assets)} will be uploaded`}
          detail={`As smaller copies${hasVideos ? ', and each video as one still' : ''}. Their times and places go with them, to make the route.`}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Nothing has left this device yet"
          detail={
            tripId ? route && audienceWords(route) : 'The trip is private until you share it.'
          }
        />
      </ScrollView>
      <View style={styles.buttons}>
        <Button label="Confirm" onPress={confirm} testID="confirm-pick" />
        <Button kind="text" label="Not yet" onPress={onClose} />
      </View>
    </Sheet>
  );
}

ConfirmPickSheet.propTypes = {
  assets: PropTypes.array.isRequired,
  tripId: PropTypes.string,
  favoriteIds: PropTypes.array,
  onClose: PropTypes.func.isRequired,
};
