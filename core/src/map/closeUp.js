// What a map shows of the stops' trails. The stops here are those of `traceRoute`.
import sortBy from 'lodash/sortBy.js';
import { clusterPins } from './pins.js';
import { toScreen, worldPixels, zoomForKm } from './projection.js';
import { findBounds } from './views.js';

/** A view of a trail is at least this wide. Any closer, it would show only GPS's error. */
export const CLOSEST_VIEW_KM = 0.4;
/** The most pictures that a view shows. */
export const MAX_MAP_PHOTOS = 40;

// A shorter trail would only be a smudge round its pin.
const LEAST_TRAIL_PX = 36;
const PHOTO_SPACING_PX = 46;
const WALK = { spots: 4, apartKm: 0.05 };

/**
 * Whether a stop's photos are from enough spots to fill a video's frame or a poster by themselves.
 * @param {object} stop
 */
export const isWalk = ({ trail, y }) =>
  clusterPins({ zoom: zoomForKm(WALK.apartKm, 1, y) }, trail, 1).length >= WALK.spots;

function isTrailShown(view, { trail }) {
  if (trail.length === 0) return false;
  const { left, top, right, bottom } = findBounds(trail);
  const [first, last] = [
    { x: left, y: top },
    { x: right, y: bottom },
  ].map((corner) => toScreen(view, corner));
  const isInView = last.x >= 0 && last.y >= 0 && first.x <= view.width && first.y <= view.height;
  return (
    isInView && Math.max(right - left, bottom - top) * worldPixels(view.zoom) >= LEAST_TRAIL_PX
  );
}

/**
 * The stops whose trails are in the view, and large enough to draw.
 * @param {View} view
 * @param {object[]} stops
 */
export const stopsUpClose = (view, stops) => stops.filter((stop) => isTrailShown(view, stop));

/**
 * The photos to show along the trails: `[{ id, x, y, stop }]`. None touches another or a marker,
 * and where two would, one of its stop's best wins.
 * @param {View} view
 * @param {object[]} stops
 * @param {Point[]} markers
 */
export function placePhotos(view, stops, markers) {
  const photos = stopsUpClose(view, stops).flatMap((stop) =>
    stop.trail.map(({ id, x, y }) => ({ id, x, y, stop })),
  );
  if (photos.length === 0) return [];
  const ranked = sortBy(photos, ({ id, stop }) => !stop.bestIds.includes(id));
  const isInView = (point) => {
    const { x, y } = toScreen(view, point);
    return x >= 0 && y >= 0 && x <= view.width && y <= view.height;
  };
  const gap = PHOTO_SPACING_PX / worldPixels(view.zoom);
  const isClear = (photo) =>
    markers.every(({ x, y }) => Math.hypot(x - photo.x, y - photo.y) >= gap);
  // Thinned before the view is applied, so that panning does not change which photos are chosen.
  return clusterPins(view, ranked, PHOTO_SPACING_PX)
    .map((cluster) => cluster.stops[0])
    .filter((photo) => isInView(photo) && isClear(photo))
    .slice(0, MAX_MAP_PHOTOS);
}
