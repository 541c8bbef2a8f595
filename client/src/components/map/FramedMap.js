import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { foldTrace, MAP_CREDIT, traceRoute, withTrails } from '#core/map';
import { insetsShape, mapStyleShape } from '../../drawing/map/shapes';
import { clusterView, findMapMiddle, paddingFor } from './framing';
import { useGoogleMap } from './google/useGoogleMap';
import { MapControls } from './MapControls';
import { OwnMap } from './own/OwnMap';
import { useCamera } from './useCamera';
import { useOfflinePacks } from './useOfflinePacks';

/** What both maps share once the size is known: the camera, the controls and what a tap does. */
export function FramedMap(props) {
  const { route, size, mapStyle, selectedStopId, draftPin } = props;
  const { onStopPress, onPhotoPress, onLegPress, onMapPress } = props;
  const { top = 0, bottom = 0 } = props.insets;
  const trace = useMemo(() => foldTrace(traceRoute(withTrails(route))), [route]);
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  const padding = useMemo(() => paddingFor(insets), [insets]);
  const { camera, showRoute } = useCamera({ trace, size, padding, selectedStopId, draftPin });
  useOfflinePacks(trace.points);
  const GoogleMap = useGoogleMap();
  const Surface = GoogleMap ?? OwnMap;

  function pressPin(pin) {
    const { view, flyTo } = camera.getState();
    const apart = pin.isOvernight ? null : clusterView(view, pin, padding);
    if (apart) {
      flyTo(apart);
      return;
    }
    const next = pin.stops.findIndex(({ id }) => id === selectedStopId) + 1;
    onStopPress?.(pin.stops[next % pin.stops.length].id);
  }

  const pressLeg = ({ id }) => onLegPress(route.legs.find((leg) => leg.id === id));

  return (
    <>
      <Surface
        insets={insets}
        camera={camera}
        route={route}
        trace={trace}
        mapStyle={mapStyle}
        selectedStopId={selectedStopId}
        draftPin={draftPin}
        onPinPress={pressPin}
        onPhotoPress={onPhotoPress}
        onLegPress={onLegPress && pressLeg}
        onMapPress={onMapPress}
      />
      <MapControls
        camera={camera}
        mapStyle={mapStyle}
        insets={insets}
        credit={GoogleMap ? null : MAP_CREDIT}
        onZoom={(by) => camera.getState().flyCloser(by, findMapMiddle(size, insets))}
        onShowRoute={showRoute}
      />
    </>
  );
}

FramedMap.propTypes = {
  route: PropTypes.shape({ stops: PropTypes.array, legs: PropTypes.array }).isRequired,
  size: PropTypes.shape({ width: PropTypes.number, height: PropTypes.number }).isRequired,
  mapStyle: mapStyleShape.isRequired,
  insets: insetsShape.isRequired,
  selectedStopId: PropTypes.string,
  draftPin: PropTypes.shape({ lat: PropTypes.number, lon: PropTypes.number }),
  onStopPress: PropTypes.func,
  onPhotoPress: PropTypes.func,
  onLegPress: PropTypes.func,
  onMapPress: PropTypes.func,
};
