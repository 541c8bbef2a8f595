import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { surfaceProps } from '../../../drawing/map/shapes';
import { ownMapStyles as styles } from '../../../styles/map';
import { useMarkers } from '../useMarkers';
import { useTiles } from '../useTiles';
import { Backdrop } from './Backdrop';
import { Drawing } from './Drawing';
import { Following } from './Following';
import { createGestures } from './gestures';
import { Markers } from './Markers';
import { useDrawnView } from './useDrawnView';
import { useFlights } from './useFlights';
import { useWheel } from './useWheel';

const NO_TILES = [];

/** The app's own map. A gesture only moves what is drawn; the drawing catches up behind it. */
export function OwnMap(props) {
  const { camera, trace, mapStyle, insets, draftPin } = props;
  const { onPinPress, onPhotoPress, onLegPress, onMapPress } = props;
  const wanted = useDrawnView(camera);
  const { view, tiles } = useTiles(wanted) ?? { view: wanted, tiles: NO_TILES };
  const markers = useMarkers(view, props);

  const pressMap = useLatestCallback((position) => onMapPress?.(position));
  const { moves, taps, wasDragged } = useMemo(
    () => createGestures(camera, pressMap),
    [camera, pressMap],
  );
  const pressPin = useLatestCallback((pin) => wasDragged() || onPinPress(pin));
  const pressPhoto = useLatestCallback((id) => wasDragged() || onPhotoPress?.(id));
  const pressLeg = useLatestCallback((leg) => wasDragged() || onLegPress(leg));
  const surface = useRef();
  useWheel(surface, camera);
  useFlights(camera);

  return (
    <View ref={surface} style={styles.fill} testID="own-map">
      <GestureDetector gesture={moves}>
        <View style={styles.fill} collapsable={false}>
          <GestureDetector gesture={taps}>
            <View
              style={styles.fill}
              collapsable={false}
              accessible
              role="img"
              aria-label="Map of the route"
            >
              <Backdrop camera={camera} around={wanted} mapStyle={mapStyle} />
              <Following camera={camera} drawn={view}>
                <Drawing {...{ view, tiles, trace, markers, mapStyle, insets }} />
              </Following>
            </View>
          </GestureDetector>
          <Markers
            {...{ camera, markers, draftPin, mapStyle }}
            drawn={view}
            onPinPress={pressPin}
            onPhotoPress={pressPhoto}
            onLegPress={onLegPress && pressLeg}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

OwnMap.propTypes = surfaceProps;
