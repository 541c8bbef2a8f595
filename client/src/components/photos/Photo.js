import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNetwork } from '../../stores/network';
import { styles } from '../../styles/photos/Photo.styles';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';

/** The picture that `findUri(signal)` resolves to, or a placeholder where there is none. */
export function Photo({ findUri, contentFit = 'cover', label, style, testID }) {
  const [found, setFound] = useState(null);
  const isOnline = useNetwork((state) => state.isOnline);
  const uri = found?.by === findUri ? found.uri : undefined;

  // A picture on the server or in iCloud gets another try when the connection changes.
  useEffect(() => {
    const request = new AbortController();
    const show = (address) =>
      setFound((old) => (old?.by === findUri && old.uri ? old : { by: findUri, uri: address }));
    findUri(request.signal)
      .catch(() => null)
      .then((address) => request.signal.aborted || show(address));
    return () => request.abort();
  }, [findUri, isOnline]);

  return (
    <View style={[styles.frame, contentFit === 'contain' && styles.clear, style]} testID={testID}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label ?? ''}
          cachePolicy="memory"
          contentFit={contentFit}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
          testID="photo-picture"
          onError={() => setFound({ by: findUri, uri: null })}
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
  contentFit: PropTypes.oneOf(['cover', 'contain']),
  label: PropTypes.string,
  style: PropTypes.any,
  testID: PropTypes.string,
};
