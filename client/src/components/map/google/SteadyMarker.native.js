import PropTypes from 'prop-types';
import { useEffect, useReducer, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { centred, TOUCH_SIZE } from '../../../theme';
import { toCoordinate } from './conversions';

const SETTLE_MS = 600;
// On the New Architecture, react-native-maps 1.20 never learns a marker's size on Android, and
// copies this many of the screen's own pixels from its top left corner (MapMarker.createDrawable).
const ANDROID_BITMAP_PX = 100;

/** The side of what Google copies, and the scale at which a marker fits into that. */
function measureBitmap() {
  const side = Platform.OS === 'android' ? ANDROID_BITMAP_PX / PixelRatio.get() : TOUCH_SIZE;
  return { side, scale: Math.min(1, side / TOUCH_SIZE) };
}

/**
 * A marker that hides in place of unmounting. Google copies a marker's view into a bitmap on every
 * frame that it tracks it, so it is tracked only for a moment after its `look` has changed.
 * `draw(onLoad)` gives the view, which calls `onLoad` when a picture in it has arrived.
 */
export function SteadyMarker({ point, isShown, look, zIndex, standsOnPoint, draw, ...rest }) {
  const [loads, countLoad] = useReducer((count) => count + 1, 0);
  const [settledLook, setSettledLook] = useState(null);
  const loadedLook = `${look} ${loads}`;
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setSettledLook(loadedLook), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [loadedLook, isShown]);

  const { side, scale } = measureBitmap();
  const foot = standsOnPoint ? (TOUCH_SIZE * scale) / side / 2 : 0;
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 + foot }}
      opacity={isShown ? 1 : 0}
      zIndex={isShown ? zIndex : 0}
      tappable={isShown}
      tracksViewChanges={isShown && loadedLook !== settledLook}
      stopPropagation
      {...rest}
    >
      <View collapsable={false} style={[centred, { width: side, height: side }]}>
        <View style={{ transform: [{ scale }] }}>{draw(countLoad)}</View>
      </View>
    </Marker>
  );
}

SteadyMarker.propTypes = {
  point: PropTypes.object.isRequired,
  isShown: PropTypes.bool.isRequired,
  look: PropTypes.string.isRequired,
  zIndex: PropTypes.number.isRequired,
  standsOnPoint: PropTypes.bool,
  draw: PropTypes.func.isRequired,
};
