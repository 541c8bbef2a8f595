import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { PixelRatio, View } from 'react-native';
import { useEasel } from '../../services/device/phone/easel';
import { easelStyles as styles } from '../../styles/easel';

function Sitter({ uri, side, onShown, onError }) {
  const view = useRef(null);
  const picture = useRef(null);
  const points = Math.ceil(side / PixelRatio.get());
  return (
    <View ref={view} collapsable={false} style={styles.sheet} aria-hidden>
      <Image
        source={{ uri }}
        style={{ width: points, height: points }}
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => (picture.current = source)}
        onDisplay={() => onShown({ view: view.current, picture: picture.current })}
        onError={({ error }) => onError(new Error(error))}
      />
    </View>
  );
}

Sitter.propTypes = {
  uri: PropTypes.string.isRequired,
  side: PropTypes.number.isRequired,
  onShown: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
};

/** Shows, off screen, the pictures that `captureOnEasel` is waiting for. */
export function Easel() {
  const sitters = useEasel((state) => state.sitters);
  useEffect(() => {
    useEasel.setState({ isUp: true });
    return () => useEasel.setState({ isUp: false });
  }, []);
  return sitters.map(({ key, ...sitter }) => <Sitter key={key} {...sitter} />);
}
