import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReconnections } from '../../stores/network';
import { photoStyles as styles } from '../../styles/common';
import { colors } from '../../theme';
import { orLog } from '../../utils/errors';
import { Icon } from '../common/Icon';
import { Picture } from './Picture';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;

/** Counts up while `isWaiting`, ever more slowly. */
function useWaits(isWaiting) {
  const [waits, setWaits] = useState(0);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const ms = Math.min(FIRST_WAIT_MS * 1.5 ** waits, LONGEST_WAIT_MS);
    const timer = setTimeout(() => setWaits(waits + 1), ms);
    return () => clearTimeout(timer);
  }, [isWaiting, waits]);
  return waits;
}

/**
 * The picture that `findUri(signal)` resolves to, or a placeholder where there is none. A missing
 * one is looked for again when the connection returns or `retryKey` changes, and from time to time
 * if it `isAwaited`: another device may still be uploading it. Only a phone calls `onLoad`.
 */
export function Photo({
  findUri,
  retryKey,
  isAwaited,
  contentFit = 'cover',
  label,
  style,
  testID,
  onLoad,
}) {
  const [found, setFound] = useState(null);
  const reconnections = useReconnections();
  const uri = found?.by === findUri ? found.uri : undefined;
  const waits = useWaits(isAwaited && uri === null);
  const occasion = `${reconnections} ${retryKey} ${waits}`;
  const isWanted = uri === undefined || (uri === null && found.occasion !== occasion);

  // Records the state when the request began, so that a change during it triggers another try.
  const latest = useRef(occasion);
  latest.current = occasion;
  useEffect(() => {
    if (!isWanted) return undefined;
    const request = new AbortController();
    const asked = { by: findUri, occasion: latest.current };
    findUri(request.signal)
      .catch((error) => (request.signal.aborted ? null : orLog('Finding a picture', null)(error)))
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
          onLoad={onLoad}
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
  isAwaited: PropTypes.bool,
  contentFit: PropTypes.oneOf(['cover', 'contain']),
  label: PropTypes.string,
  style: PropTypes.any,
  testID: PropTypes.string,
  onLoad: PropTypes.func,
};
