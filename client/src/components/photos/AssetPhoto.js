import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { pictureUri } from '../../services/device/pictures';
import { Photo } from './Photo';

/** A photo of this device's library, or a still of a video. */
export function AssetPhoto({ localAssetId, size = 'thumb', ...rest }) {
  const findUri = useCallback(
    (signal) => pictureUri(localAssetId, size, { signal }),
    [localAssetId, size],
  );
  return <Photo findUri={findUri} {...rest} />;
}

AssetPhoto.propTypes = {
  localAssetId: PropTypes.string.isRequired,
  size: PropTypes.oneOf(['thumb', 'full']),
};
