import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './conversions';

const CENTRE = { x: 0.5, y: 0.5 };
const SETTLE_MS = 600;

/**
 * A marker that hides in place of unmounting. Google copies a marker's view into a bitmap on every
 * frame that it tracks it, so it is tracked only for a moment after its `look` has changed.
 */
export function SteadyMarker({ point, isShown, look, zIndex, ...rest }) {
  const [settledLook, setSettledLook] = useState(null);
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setSettledLook(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look, isShown]);

  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={CENTRE}
      opacity={isShown ? 1 : 0}
      zIndex={isShown ? zIndex : 0}
      tappable={isShown}
      tracksViewChanges={isShown && look !== settledLook}
      stopPropagation
      {...rest}
    />
  );
}

SteadyMarker.propTypes = {
  point: PropTypes.object.isRequired,
  isShown: PropTypes.bool.isRequired,
  look: PropTypes.string.isRequired,
  zIndex: PropTypes.number.isRequired,
};
