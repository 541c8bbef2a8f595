import clamp from 'lodash/clamp';
import { createStore } from 'zustand';
import { worldPixels, zoomView } from '#core/map';

/**
 * Where the map looks. `view` is what is on screen now. Setting a `destination` asks whichever
 * map is showing to fly there. `isOnRoute` holds until the user takes the view elsewhere.
 * `isHeld` says that a finger is moving the own map.
 */
export function createCamera(view) {
  return createStore((set, get) => {
    function withinLimits(next) {
      const { west, east } = get().limits;
      // When zoomed far out, the map may be shifted up to clear a sheet that covers the middle.
      const slack = next.height / 3 / worldPixels(next.zoom);
      return { ...next, x: clamp(next.x, west, east), y: clamp(next.y, -slack, 1 + slack) };
    }
    const zoomed = (from, by, pixel) =>
      withinLimits(zoomView(from, from.zoom + by, pixel, get().limits.minZoom));

    return {
      view,
      destination: null,
      isOnRoute: true,
      isHeld: false,
      limits: { minZoom: 0, west: -Infinity, east: Infinity },

      /** A gesture cancels any camera flight that is under way. */
      moveTo: (next) => set({ view: withinLimits(next), destination: null, isOnRoute: false }),
      zoomBy: (by, pixel) => get().moveTo(zoomed(get().view, by, pixel)),
      flyTo: (destination, isOnRoute = false) => set({ destination, isOnRoute }),
      glideTo: (next) => get().flyTo(withinLimits(next)),
      /** Quick repeats add up, because each starts from where the last was heading. */
      flyCloser: (by, pixel) => get().flyTo(zoomed(get().destination ?? get().view, by, pixel)),
    };
  });
}
