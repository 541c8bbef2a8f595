import {
  centreView,
  CLOSEST_VIEW_KM,
  fitView,
  partingZooms,
  PIN_SPACING_PX,
  project,
  toScreen,
  zoomForKm,
  zoomForWorldPixels,
} from '#core/map';
import { space, TOUCH_SIZE } from '../../theme';

const WORLD_MIDDLE = { lat: 25, lon: 10 };
const ROUTE_MIN_KM = 4;
// A single place is shown with the country around it.
const LONE_PLACE_KM = 25;
const SELECTION_MAX_ZOOM = 13;

/** The pixel in the middle of what the insets leave free. */
export const findMapMiddle = ({ width, height }, { top, bottom }) => ({
  x: width / 2,
  y: (height + top - bottom) / 2,
});

/** What the route stays clear of: the insets, the buttons on the right and the scale bar. */
export const paddingFor = ({ top, bottom }) => ({
  top: top + space.xl,
  right: TOUCH_SIZE + space.md + space.xl,
  bottom: bottom + TOUCH_SIZE,
  left: PIN_SPACING_PX,
});

/** The world from top to bottom, since a strip of all of it is too small to drop a pin on. */
function worldView(size, padding) {
  const middle = project(WORLD_MIDDLE);
  return centreView(
    { ...size, ...middle, zoom: zoomForWorldPixels(size.height * 1.5) },
    middle,
    padding,
  );
}

/** The map has no streets, so only a trail gives it something to show from very close. */
function findLeastKm(stops) {
  if (stops.some(({ trail }) => trail.length > 0)) return CLOSEST_VIEW_KM;
  return partingZooms(stops[0], stops).length === 0 ? LONE_PLACE_KM : ROUTE_MIN_KM;
}

export function routeView({ points, stops }, { width, height }, padding) {
  if (stops.length === 0) return worldView({ width, height }, padding);
  return fitView(points, { width, height, padding, minKm: findLeastKm(stops) });
}

/**
 * The view of a stop's trail. Without one, the view moves onto the stop: closer where its pin is
 * lost among others, and further out where it comes from a close view of another place.
 */
export function stopView(view, stop, stops, padding) {
  if (stop.trail.length > 0)
    return routeView({ points: [stop, ...stop.trail], stops: [stop] }, view, padding);
  const apart = Math.min(Math.max(...partingZooms(stop, stops)), SELECTION_MAX_ZOOM);
  const loneZoom = zoomForKm(LONE_PLACE_KM, Math.min(view.width, view.height), stop.y);
  const kept = isInSight(view, stop, padding) ? view.zoom : Math.min(view.zoom, loneZoom);
  return centreView({ ...view, zoom: Math.max(kept, apart) }, stop, padding);
}

/** The view in which a cluster has come apart, or null when its stops are at one position. */
export function clusterView(view, cluster, padding) {
  const parting = Math.min(...partingZooms(cluster, cluster.stops));
  if (parting === Infinity) return null;
  const fitted = fitView(cluster.stops, { ...view, padding });
  return fitted.zoom >= parting ? fitted : centreView({ ...view, zoom: parting }, cluster, padding);
}

export function isInSight(view, point, { top, bottom }) {
  const { x, y } = toScreen(view, point);
  return x >= 0 && x <= view.width && y >= top - space.xl && y <= view.height - bottom + TOUCH_SIZE;
}

/** Panning stops half a world past the route, and zooming out once the world fits. */
export function limitsFor({ stops }, fitted) {
  const xs = [fitted.x, ...stops.map(({ x }) => x)];
  return {
    minZoom: Math.min(fitted.zoom, 1),
    west: Math.min(...xs) - 0.5,
    east: Math.max(...xs) + 0.5,
  };
}
