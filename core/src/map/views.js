import { interpolateZoom } from 'd3-interpolate';
import clamp from 'lodash/clamp.js';
import {
  kmPerPixel,
  project,
  toWorld,
  worldPixels,
  zoomForKm,
  zoomForWorldPixels,
} from './projection.js';

export const MAX_ZOOM = 17;

const INHABITED_WORLD = [project({ lat: 70, lon: -130 }), project({ lat: -50, lon: 155 })];

const sidesOf = (padding) =>
  typeof padding === 'number'
    ? { top: padding, right: padding, bottom: padding, left: padding }
    : { top: 0, right: 0, bottom: 0, left: 0, ...padding };

/** @param {Point[]} points */
export function findBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/**
 * The view, moved so that `point` lies under `pixel`.
 * @param {View} view
 * @param {Point} point
 * @param {{ x: number, y: number }} pixel
 */
export function alignView(view, point, pixel) {
  const under = toWorld(view, pixel);
  return { ...view, x: view.x + point.x - under.x, y: view.y + point.y - under.y };
}

/**
 * The view with `point` in the middle of what its padding leaves free.
 * @param {View} view
 * @param {Point} point
 * @param {number | object} padding In pixels: one number, or any of `{ top, right, bottom, left }`.
 */
export function centreView(view, point, padding) {
  const { top, right, bottom, left } = sidesOf(padding);
  const middle = { x: (view.width + left - right) / 2, y: (view.height + top - bottom) / 2 };
  return alignView(view, point, middle);
}

/**
 * The closest view that has all points inside its padding and is at least `minKm` across.
 * @param {Point[]} points With none, the view shows the inhabited world.
 * @param {{ width, height, padding, minKm }} frame
 */
export function fitView(points, { width, height, padding = 0, minKm = 0 }) {
  const { top, right, bottom, left } = sidesOf(padding);
  const bounds = findBounds(points.length > 0 ? points : INHABITED_WORLD);
  const centre = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  const zoom = Math.min(
    zoomForWorldPixels(Math.max(1, width - left - right) / (bounds.right - bounds.left)),
    zoomForWorldPixels(Math.max(1, height - top - bottom) / (bounds.bottom - bounds.top)),
    zoomForKm(minKm, Math.min(width, height), centre.y),
    MAX_ZOOM,
  );
  return centreView({ ...centre, zoom, width, height }, centre, padding);
}

/**
 * The view at another zoom.
 * @param {View} view
 * @param {number} zoom
 * @param {{ x: number, y: number }} pixel The place under this pixel stays under it.
 * @param {number} minZoom
 */
export function zoomView(view, zoom, pixel, minZoom) {
  return alignView({ ...view, zoom: clamp(zoom, minZoom, MAX_ZOOM) }, toWorld(view, pixel), pixel);
}

/**
 * A smooth move between views, which zooms out, pans and zooms in: `{ length, at(progress) }`.
 * `length` is roughly how many seconds it should take.
 * @param {View} from
 * @param {View} to
 */
export function flightBetween(from, to) {
  const asCircle = ({ x, y, zoom, width }) => [x, y, width / worldPixels(zoom)];
  // Scaled to pixels at the closest zoom, because d3 treats distances under a millionth as zero.
  const unit = worldPixels(MAX_ZOOM);
  const path = interpolateZoom(...[from, to].map((view) => asCircle(view).map((n) => n * unit)));
  return {
    length: Math.abs(path.duration) / 1000,
    at(progress) {
      if (progress >= 1) return to;
      const [x, y, across] = path(progress).map((n) => n / unit);
      return { ...to, x, y, zoom: zoomForWorldPixels(to.width / across) };
    },
  };
}

/**
 * The longest round distance that spans at most `mostPixels` in the view.
 * @param {View} view
 * @param {number} mostPixels
 */
export function measureScaleBar(view, mostPixels) {
  const mostKm = kmPerPixel(view) * mostPixels;
  const power = 10 ** Math.floor(Math.log10(mostKm));
  const km = power * ([5, 2].find((step) => step * power <= mostKm) ?? 1);
  return { km, pixels: km / kmPerPixel(view) };
}
