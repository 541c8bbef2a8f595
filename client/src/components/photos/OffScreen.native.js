import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { PixelRatio } from 'react-native';
import ViewShot from 'react-native-view-shot';
import { useOffScreen } from '../../services/device/phone/offScreen';
import { offScreenStyles as styles } from '../../styles/common';

// The default way gives a blank picture of a view that is not on screen.
const CAPTURE = { format: 'jpg', quality: 1, useRenderInContext: true };

function RequestedPicture({ uri, side, onShown, onError }) {
  const view = useRef(null);
  const picture = useRef(null);
  const points = Math.ceil(side / PixelRatio.get());
  return (
    <ViewShot ref={view} options={CAPTURE} style={styles.sheet}>
      <Image
        source={{ uri }}
        style={{ width: points, height: points }}
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => (picture.current = source)}
        onDisplay={() => onShown({ view: view.current, picture: picture.current })}
        onError={({ error }) => onError(new Error(error))}
      />
    </ViewShot>
  );
}

RequestedPicture.propTypes = {
  uri: PropTypes.string.isRequired,
  side: PropTypes.number.isRequired,
  onShown: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};

/** Shows, off screen, the pictures that `captureOffScreen` is waiting for. */
export function OffScreen() {
  const requests = useOffScreen((state) => state.requests);
  useEffect(() => {
    useOffScreen.setState({ isMounted: true });
    return () => useOffScreen.setState({ isMounted: false });
  }, []);
  return requests.map(({ key, ...request }) => <RequestedPicture key={key} {...request} />);
}
