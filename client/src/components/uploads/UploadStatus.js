import { useState } from 'react';
import { FlatList, Text, View } from 'react-native';
import { useNetwork } from '../../stores/network';
import { editTrip } from '../../stores/trips';
import { retryUploads, useUploads } from '../../stores/uploads';
import { uploadStatusStyles as styles } from '../../styles/editor';
import { text } from '../../theme';
import { formatCount, formatNumber } from '../../utils/format';
import { routeShape } from '../../utils/shapes';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ProgressBar } from '../common/ProgressBar';
import { PHOTO_LIST, PhotoRow } from '../editor/PhotoRow';

/** How far this device's uploads are, and what to do about those that failed. */
export function UploadStatus({ route }) {
  const tripId = route.id;
  const { total, done, failedItemIds, failure, delay } = useUploads(tripId);
  const isOnline = useNetwork((state) => state.isOnline);
  const [isAsking, setAsking] = useState(false);
  if (done === total) return null;

  const waiting = total - done - failedItemIds.length;
  const failed = formatCount(failedItemIds.length, 'photo');
  const progress = isOnline
    ? `Uploading photos: ${formatNumber(done)} of ${formatNumber(total)}`
    : `${formatCount(waiting, 'photo')} will upload when you are back online`;

  function removeFailed() {
    setAsking(false);
    editTrip(tripId, { type: 'removeItems', itemIds: failedItemIds, undoable: true });
  }

  return (
    <View style={styles.status} testID="upload-status">
      {waiting > 0 && (
        <View style={styles.progress}>
          <Text style={text.secondary}>{progress}</Text>
          {isOnline && delay ? (
            <Text style={text.secondary}>{delay} The app keeps trying.</Text>
          ) : null}
          <ProgressBar label="Upload progress" progress={done / total} />
        </View>
      )}
      {failedItemIds.length > 0 && (
        <View style={styles.failure}>
          <Text style={styles.failureText} role="alert">
            {failed} could not be uploaded
          </Text>
          <Button kind="text" label="Retry" onPress={() => retryUploads(tripId)} />
          <Button kind="text" label="Remove" onPress={() => setAsking(true)} />
        </View>
      )}
      {failure ? <Text style={text.secondary}>{failure}</Text> : null}
      {isAsking && failedItemIds.length > 0 && (
        <ConfirmSheet
          title={`Remove ${failed}?`}
          message="What could not be uploaded leaves this trip. Your photo library stays as it is."
          confirmLabel="Remove from trip"
          onConfirm={removeFailed}
          onClose={() => setAsking(false)}
        >
          <FlatList
            {...PHOTO_LIST}
            data={failedItemIds.filter((id) => route.items[id])}
            renderItem={({ item }) => <PhotoRow route={route} itemId={item} />}
          />
        </ConfirmSheet>
      )}
    </View>
  );
}

UploadStatus.propTypes = { route: routeShape.isRequired };
