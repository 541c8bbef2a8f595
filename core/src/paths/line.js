import polyline from '@mapbox/polyline';
import dropRightWhile from 'lodash/dropRightWhile.js';
import dropWhile from 'lodash/dropWhile.js';
import range from 'lodash/range.js';
import { distanceKm, EARTH_RADIUS_KM, RADIANS } from '../geo/index.js';

const STEP_KM = 100;

/** The position `fraction` of the way along the great circle between two positions. */
function along(from, to, fraction) {
  const [lat, toLat, east] = [from.lat, to.lat, to.lon - from.lon].map((deg) => deg * RADIANS);
  const { sin, cos } = Math;
  const bearing = Math.atan2(
    sin(east) * cos(toLat),
    cos(lat) * sin(toLat) - sin(lat) * cos(toLat) * cos(east),
  );
  const arc = (distanceKm(from, to) / EARTH_RADIUS_KM) * fraction;
  const x = cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing);
  const y = sin(arc) * sin(bearing);
  const z = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing);
  const lon = from.lon + Math.atan2(y, x) / RADIANS;
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: lon - 360 * Math.round(lon / 360) };
}

/** The positions between two others on their great circle. One of them is the middle. */
function onGreatCircle(from, to) {
  const steps = 2 * Math.max(1, Math.ceil(distanceKm(from, to) / STEP_KM / 2));
  return range(1, steps).map((step) => along(from, to, step / steps));
}

/**
 * The positions of a path between two stops. It was found between rounded positions, so its ends
 * are cut back far enough to lead to the stops without a hook.
 */
function onPath(path, from, to) {
  const positions = polyline.decode(path).map(([lat, lon]) => ({ lat, lon }));
  const isBeside = (end, stop) => (position) =>
    distanceKm(end, position) <= 1.5 * distanceKm(end, stop);
  const fromStart = dropWhile(positions, isBeside(positions[0], from));
  return dropRightWhile(fromStart, isBeside(positions[positions.length - 1], to));
}

/**
 * A leg's line, as positions from one stop to the next: along its path if it has one, and otherwise
 * along the great circle. Every map, video, poster and export draws this line.
 * @param {{ path?: ?string }} leg
 * @param {{ lat: number, lon: number }} from
 * @param {{ lat: number, lon: number }} to
 */
export function drawLeg({ path }, from, to) {
  const between = path ? onPath(path, from, to) : onGreatCircle(from, to);
  return [from, ...between, to].map(({ lat, lon }) => ({ lat, lon }));
}

/**
 * A line in Google's encoded polyline format, to five decimals.
 * @param {{ lat: number, lon: number }[]} positions
 */
export const encodePath = (positions) => polyline.encode(positions.map((it) => [it.lat, it.lon]));
