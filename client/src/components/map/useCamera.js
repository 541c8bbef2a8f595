import { useEffect, useMemo, useRef, useState } from 'react';
import { centreView, nearestCopy, project } from '#core/map';
import { createCamera } from './camera';
import { isInSight, limitsFor, routeView, stopView } from './framing';

/** The same object for as long as the view's numbers stay the same. */
function useSteadyView({ x, y, zoom, width, height }) {
  return useMemo(() => ({ x, y, zoom, width, height }), [x, y, zoom, width, height]);
}

function bringIntoSight(camera, point, padding) {
  const { view, destination, flyTo } = camera.getState();
  const next = destination ?? view;
  if (!isInSight(next, point, padding)) flyTo(centreView(next, point, padding));
}

/**
 * A camera that starts on the whole route and keeps it framed until the user moves the map. It
 * flies to a stop when that is selected, and keeps that and a draft pin out from under the insets.
 * When the selected stop is removed, it goes back to the whole route.
 */
export function useCamera({ trace, size, padding, selectedStopId, draftPin }) {
  const fitted = useSteadyView(
    useMemo(() => routeView(trace, size, padding), [trace, size, padding]),
  );
  const [camera] = useState(() => createCamera(fitted));
  const latest = useRef();
  useEffect(() => {
    const selected = latest.current?.selectedStopId;
    const isGone = selected && !trace.stops.some(({ id }) => id === selected);
    if (isGone && !selectedStopId) camera.getState().flyTo(fitted, true);
    latest.current = { trace, padding, selectedStopId };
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

  useEffect(() => {
    const stop = latest.current.trace.stops.find(({ id }) => id === latest.current.selectedStopId);
    if (stop) bringIntoSight(camera, stop, padding);
  }, [camera, padding]);

  const { lat, lon } = draftPin ?? {};
  useEffect(() => {
    if (lat === undefined) return;
    const { x, y } = project({ lat, lon });
    bringIntoSight(
      camera,
      { x: nearestCopy(x, camera.getState().view.x), y },
      latest.current.padding,
    );
  }, [camera, lat, lon]);

  return { camera, showRoute: () => camera.getState().flyTo(fitted, true) };
}
