import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import { toScreen } from '#core/map';

/**
 * How far the drawing reaches past each edge. Android keeps an Svg as one bitmap and refuses any
 * over 100 MB; with this margin a 1440 × 3120 screen needs 38 MB.
 */
export const MARGIN_PX = 128;
const REST_MS = 90;
const REDRAW_MS = 180;
const MOST_ZOOM_DRIFT = 0.6;

const withMargin = (view) => ({
  ...view,
  width: view.width + 2 * MARGIN_PX,
  height: view.height + 2 * MARGIN_PX,
});

function hasOutrun(view, drawn) {
  const { x, y } = toScreen(view, drawn);
  const drift = Math.max(Math.abs(x - view.width / 2), Math.abs(y - view.height / 2));
  return drift > MARGIN_PX / 2 || Math.abs(view.zoom - drawn.zoom) > MOST_ZOOM_DRIFT;
}

/**
 * The view to draw. It updates now and then during a flight, and when the camera stops. It waits
 * while a finger holds the map, because drawing and gestures share one thread.
 */
export function useDrawnView(camera) {
  const [drawnView, setDrawnView] = useState(() => withMargin(camera.getState().view));

  useEffect(() => {
    let drawn = camera.getState().view;
    function redraw() {
      const { view, isHeld } = camera.getState();
      if (isHeld) return;
      if (view !== drawn) setDrawnView(withMargin(view));
      drawn = view;
    }
    const atRest = debounce(redraw, REST_MS);
    const onTheWay = throttle(redraw, REDRAW_MS, { trailing: false });
    const unsubscribe = camera.subscribe(({ view, isHeld }) => {
      if (isHeld) return;
      if (hasOutrun(view, drawn)) onTheWay();
      atRest();
    });
    return () => {
      unsubscribe();
      atRest.cancel();
    };
  }, [camera]);

  return drawnView;
}
