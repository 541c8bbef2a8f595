import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReconnections } from '../../stores/network';
import { photoStyles as styles } from '../../styles/common';
import { colors } from '../../theme';
import { orLog } from '../../utils/errors';
import { Icon } from '../common/Icon';
import { Picture } from './Picture';

/**
 * The picture that `findUri(signal)` resolves to, or a placeholder where there is none. A missing
 * one is looked for again when the connection returns or `retryKey` changes.
 */
export function Photo({ findUri, retryKey, contentFit = 'cover', label, style, testID }) {
  const [found, setFound] = useState(null);
  const reconnections = useReconnections();
  const uri = found?.by === findUri ? found.uri : undefined;
  const occasion = `${reconnections} ${retryKey}`;
  const isWanted = uri === undefined || (uri === null && found.occasion !== occasion);

  // Records the state when the request began, so that a change during it triggers another try.
  const latest = useRef(occasion);
  latest.current = occasion;
  useEffect(() => {
    if (!isWanted) return undefined;
    const request = new AbortController();
    const asked = { by: findUri, occasion: latest.current };
    findUri(request.signal)
      .catch(orLog('Finding a picture', null))
      .then((address) => request.signal.aborted || setFound({ ...asked, uri: address }));
    return () => request.abort();
  }, [findUri, isWanted, found]);

  return (
    <View style={[styles.frame, contentFit === 'contain' && styles.clear, style]} testID={testID}>
      {uri ? (
        <Picture
          key={uri}
          uri={uri}
          contentFit={contentFit}
          label={label}
          onError={() => setFound({ by: findUri, occasion, uri: null })}
        />
      ) : null}
      {uri === null ? (
        <View role="img" aria-label="Picture not available" testID="photo-placeholder">
          <Icon name="image-outline" size={22} color={colors.secondary} />
        </View>
      ) : null}
    </View>
  );
}

Photo.propTypes = {
  findUri: PropTypes.func.isRequired,
  retryKey: PropTypes.number,
  contentFit: PropTypes.oneOf(['cover', 'contain']),
  label: PropTypes.string,
  style: PropTypes.any,
  testID: PropTypes.string,
};
