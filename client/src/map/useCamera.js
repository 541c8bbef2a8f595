import { useEffect, useMemo, useRef, useState } from 'react';
import { centreView, nearestCopy, project } from '#core/map';
import { createCamera } from './camera';
import { isInSight, limitsFor, routeView, stopView } from './framing';
import { useSteadyView } from './useSteadyView';

/**
 * A camera that starts on the whole route and keeps it framed until the user moves the map. It
 * flies to a stop when that is selected, and to a draft pin that is out of sight.
 */
export function useCamera({ trace, size, padding, selectedStopId, draftPin }) {
  const fitted = useSteadyView(
    useMemo(() => routeView(trace, size, padding), [trace, size, padding]),
  );
  const [camera] = useState(() => createCamera(fitted));
  const latest = useRef();
  useEffect(() => {
    latest.current = { trace, padding };
  });

  useEffect(() => {
    const { view, destination, isOnRoute, flyTo } = camera.getState();
    camera.setState({
      view: { ...view, ...size },
      destination: destination && { ...destination, ...size },
      limits: limitsFor(latest.current.trace, fitted),
    });
    if (isOnRoute && view !== fitted) flyTo(fitted, true);
  }, [camera, fitted, size]);

  useEffect(() => {
    const { stops } = latest.current.trace;
    const stop = stops.find(({ id }) => id === selectedStopId);
    const { view, flyTo } = camera.getState();
    if (stop) flyTo(stopView(view, stop, stops, latest.current.padding));
  }, [camera, selectedStopId]);

  const { lat, lon } = draftPin ?? {};
  useEffect(() => {
    if (lat === undefined) return;
    const { view, flyTo } = camera.getState();
    const { x, y } = project({ lat, lon });
    const point = { x: nearestCopy(x, view.x), y };
    const { padding: clear } = latest.current;
    if (!isInSight(view, point, clear)) flyTo(centreView(view, point, clear));
  }, [camera, lat, lon]);

  return { camera, showRoute: () => camera.getState().flyTo(fitted, true) };
}
