import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { tripPictureUri } from '../../services/tripPictures';
import { useLinkedUploadCount } from '../../stores/remote';
import { useUploadedCount } from '../../stores/trips';
import { Photo } from './Photo';

/** An item of a trip, or a placeholder where it is deleted or not uploaded yet. */
export function TripPhoto({ tripId, item, size = 'thumb', ...rest }) {
  const { id, addedBy, deviceId, localAssetId } = item;
  const uploadedCount = useUploadedCount(tripId) + useLinkedUploadCount(tripId);
  const findUri = useCallback(
    (signal) => tripPictureUri(tripId, { id, addedBy, deviceId, localAssetId }, size, { signal }),
    [tripId, id, addedBy, deviceId, localAssetId, size],
  );
  return <Photo findUri={findUri} retryKey={uploadedCount} {...rest} />;
}

TripPhoto.propTypes = {
  tripId: PropTypes.string.isRequired,
  item: PropTypes.object.isRequired,
  size: PropTypes.oneOf(['thumb', 'full']),
};
