import clamp from 'lodash/clamp.js';
import { EARTH_RADIUS_KM, RADIANS } from '../geo/index.js';

// A Point is `{ x, y }` in Web Mercator, from 0,0 in the north-west to 1,1. The world repeats
// along x. A View is `{ x, y, zoom, width, height }`: the point at its centre, and its pixels.

const EDGE_LATITUDE = 85.0511;
const PIXELS_AT_ZOOM_0 = 256;

/** @ {{ lat: number, lon: number }} position */
export function project({ lat, lon }) {
  const sine = Math.sin(clamp(lat, -EDGE_LATITUDE, EDGE_LATITUDE) * RADIANS);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

/** @ {Point} point */
export function unproject({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/**
 * Of all the copies of `x` in the repeating world, the one nearest to `near`.
 * @param {number} x
 * @param {number} near
 */
export const nearestCopy = (x, near) => x + Math.round(near - x);

/** @ {number} zoom */
export const worldPixels = (zoom) => PIXELS_AT_ZOOM_0 * 2 ** zoom;
/** @ {number} pixels The width of the whole world. */
export const zoomForWorldPixels = (pixels) => Math.log2(pixels / PIXELS_AT_ZOOM_0);

/**
 * @param {View} view
 * @param {Point} point
 */
export function toScreen(view, { x, y }) {
  const size = worldPixels(view.zoom);
  return { x: (x - view.x) * size + view.width / 2, y: (y - view.y) * size + view.height / 2 };
}

/**
 * @param {View} view
 * @param {{ x: number, y: number }} pixel
 */
export function toWorld(view, { x, y }) {
  const size = worldPixels(view.zoom);
  return { x: view.x + (x - view.width / 2) / size, y: view.y + (y - view.height / 2) / size };
}

const worldKm = (y) => (2 * Math.PI * EARTH_RADIUS_KM) / Math.cosh((0.5 - y) * 2 * Math.PI);

/** @ {View} view */
export const kmPerPixel = ({ y, zoom }) => worldKm(y) / worldPixels(zoom);

/**
 * The zoom at which `pixels` span `km`.
 * @param {number} km
 * @param {number} pixels
 * @param {number} y Where in the world, since the scale changes with latitude.
 */
export const zoomForKm = (km, pixels, y) => zoomForWorldPixels((worldKm(y) * pixels) / km);
