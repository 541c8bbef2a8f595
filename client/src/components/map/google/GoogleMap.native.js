import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useStore } from 'zustand';
import { TRANSPORT_MODES } from '../../../data/transportModes';
import { surfaceProps } from '../../../drawing/map/shapes';
import { toGoogleCamera, viewOfRegion } from './conversions';
import { GoogleRoute } from './GoogleRoute';
import { toGoogleStyle } from './googleStyle';
import { listTrails } from './GoogleTrails';

function MountedMap(props) {
  const { camera, mapStyle, insets, onMapPress } = props;
  const map = useRef();
  const [isReady, setReady] = useState(false);
  const [initialCamera] = useState(() => toGoogleCamera(camera.getState().view, insets));
  const customMapStyle = useMemo(() => toGoogleStyle(mapStyle), [mapStyle]);
  const destination = useStore(camera, (state) => state.destination);

  useEffect(() => {
    if (isReady && destination) map.current.animateCamera(toGoogleCamera(destination, insets));
  }, [isReady, destination, insets]);

  function follow(region, { isGesture }) {
    const { view, moveTo } = camera.getState();
    const shown = viewOfRegion(region, view, insets);
    if (!Number.isFinite(shown.zoom)) return;
    if (isGesture) moveTo(shown);
    else if (isReady) camera.setState({ view: shown, destination: null });
  }

  const press = ({ nativeEvent: { coordinate } }) =>
    onMapPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });

  return (
    <MapView
      ref={map}
      testID="google-map"
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={customMapStyle}
      initialCamera={initialCamera}
      mapPadding={{ left: 0, right: 0, ...insets }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={follow}
      onPress={press}
      onPoiClick={press}
    >
      <GoogleRoute {...props} onGroundPress={press} />
    </MapView>
  );
}

MountedMap.propTypes = surfaceProps;

/**
 * The route on Google's map. That can crash when markers or lines come and go, and never takes a
 * dash off a line, so for either change the map is mounted anew, where the camera is.
 */
export function GoogleMap(props) {
  const { stops, legs } = props.trace;
  const dashes = legs.map(({ mode }) => (TRANSPORT_MODES[mode].line.dash ? 1 : 0)).join('');
  const key = [stops.length, listTrails(props.trace).length, dashes].join();
  return <MountedMap key={key} {...props} />;
}

GoogleMap.propTypes = surfaceProps;
