import { distanceKm } from '../geo/index.js';
import { withTrails } from '../map/trails.js';
import { findHomesAt, hideHomes } from '../route/homes.js';

// Stops this close count as one place, even outside any town or park.
const ONE_PLACE_KM = 5;

const isSamePlace = (a, b) =>
  (Boolean(a.cityId) && a.cityId === b.cityId) ||
  (a.isPublic && b.isPublic && a.area === b.area) ||
  distanceKm(a, b) <= ONE_PLACE_KM;

/**
 * The route for a video or a poster, which anyone may see. A home stands where non-members see it,
 * and no trail passes it. A trip that stays in one place has nothing to show but its trails and
 * sights, so there those stay as they are.
 * @param {Route} route
 */
export function buildExportRoute(route) {
  const { stops } = withTrails(route);
  const isOnePlace = stops.every((stop) => isSamePlace(stop, stops[0]));
  const isAtHome = (position) => findHomesAt(position, stops).length > 0;
  const shown = hideHomes(stops).map((hidden, order) => {
    const stop = stops[order];
    if (isOnePlace && (stop.isPublic || stop.trail.length > 0)) return stop;
    return [stop, ...stop.trail].some(isAtHome) ? { ...hidden, trail: [] } : stop;
  });
  // Between two homes with one stand-in there is no way to draw.
  const legs = route.legs.map((leg, order) =>
    distanceKm(shown[order], shown[order + 1]) > 0 ? leg : { ...leg, distanceKm: 0, path: null },
  );
  return { ...route, stops: shown, legs };
}
