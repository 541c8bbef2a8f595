import { useEffect } from 'react';

const PIXELS_PER_ZOOM = 240;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PIXELS_PER_PINCH_ZOOM = 80;
const PIXELS_PER_LINE = 40;

/** Zooms about the pointer when the wheel turns over the view in `ref`. */
export function useWheel(ref, camera) {
  useEffect(() => {
    const element = ref.current;
    function zoom(event) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      const by = -pixels / (event.ctrlKey ? PIXELS_PER_PINCH_ZOOM : PIXELS_PER_ZOOM);
      camera.getState().zoomBy(by, { x: event.clientX - left, y: event.clientY - top });
    }
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [ref, camera]);
}
