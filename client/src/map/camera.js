import clamp from 'lodash/clamp';
import { createStore } from 'zustand';
import { zoomView } from '#core/map';

/**
 * Where the map looks. `view` is what is on screen now. Setting a `destination` asks whichever
 * map is showing to fly there. `isOnRoute` holds until the user takes the view elsewhere.
 */
export function createCamera(view) {
  return createStore((set, get) => {
    function withinLimits(next) {
      const { west, east } = get().limits;
      return { ...next, x: clamp(next.x, west, east), y: clamp(next.y, 0, 1) };
    }
    const zoomed = (from, by, pixel) =>
      withinLimits(zoomView(from, from.zoom + by, pixel, get().limits.minZoom));

    return {
      view,
      destination: null,
      isOnRoute: true,
      limits: { minZoom: 0, west: -Infinity, east: Infinity },

      /** The user's hand takes over from any flight. */
      moveTo: (next) => set({ view: withinLimits(next), destination: null, isOnRoute: false }),
      zoomBy: (by, pixel) => get().moveTo(zoomed(get().view, by, pixel)),
      flyTo: (destination, isOnRoute = false) => set({ destination, isOnRoute }),
      glideTo: (next) => get().flyTo(withinLimits(next)),
      /** Quick repeats add up, because each starts from where the last was heading. */
      flyCloser: (by, pixel) => get().flyTo(zoomed(get().destination ?? get().view, by, pixel)),
    };
  });
}
