import {
  centreView,
  fitView,
  partingZooms,
  PIN_SPACING_PX,
  project,
  toScreen,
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

export function routeView({ points, stops }, { width, height }, padding) {
  if (stops.length === 0) return worldView({ width, height }, padding);
  const isLone = partingZooms(stops[0], stops).length === 0;
  return fitView(points, { width, height, padding, minKm: isLone ? LONE_PLACE_KM : ROUTE_MIN_KM });
}

/** The view moved onto a stop, and closer where its pin is lost among others. */
export function stopView(view, stop, stops, padding) {
  const apart = Math.min(Math.max(...partingZooms(stop, stops)), SELECTION_MAX_ZOOM);
  return centreView({ ...view, zoom: Math.max(view.zoom, apart) }, stop, padding);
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
