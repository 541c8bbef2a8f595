import { worldPixels, zoomForWorldPixels } from './projection.js';

/** Pins whose centres are closer than this would crowd each other and their touch targets. */
export const PIN_SPACING_PX = 40;

// Stops that part only when closer than this are at one address, as far as GPS can tell.
const MAX_PARTING_ZOOM = 15;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Groups stops whose pins would overlap. A cluster sits at its first stop, so it is on the route's
 * line. Only the zoom matters, so panning never regroups pins.
 * @param {View} view
 * @param {object[]} stops From `traceRoute`.
 * @param {number} [spacingPx]
 */
export function clusterPins({ zoom }, stops, spacingPx = PIN_SPACING_PX) {
  const reach = spacingPx / worldPixels(zoom);
  const clusters = [];
  const cells = new Map();
  for (const stop of stops) {
    const [column, row] = [Math.floor(stop.x / reach), Math.floor(stop.y / reach)];
    let nearest = null;
    for (let around = 0; around < 9; around++) {
      const key = `${column + (around % 3) - 1},${row + Math.floor(around / 3) - 1}`;
      for (const cluster of cells.get(key) ?? []) {
        if (gap(cluster, stop) < (nearest ? gap(nearest, stop) : reach)) nearest = cluster;
      }
    }
    if (nearest) {
      nearest.stops.push(stop);
    } else {
      const cluster = { x: stop.x, y: stop.y, stops: [stop] };
      clusters.push(cluster);
      cells.set(`${column},${row}`, [...(cells.get(`${column},${row}`) ?? []), cluster]);
    }
  }
  return clusters;
}

/**
 * For each stop, the lowest zoom at which its pin is clear of `point`. Stops that no zoom separates
 * are left out.
 * @param {Point} point
 * @param {object[]} stops From `traceRoute`.
 */
export const partingZooms = (point, stops) =>
  stops
    .map((stop) => zoomForWorldPixels((PIN_SPACING_PX + 1) / gap(point, stop)))
    .filter((zoom) => zoom <= MAX_PARTING_ZOOM);

/**
 * The legs whose middle has room for an icon beside the pins. Longer legs come first.
 * @param {View} view
 * @param {object[]} legs From `traceRoute`.
 * @param {object[]} clusters From `clusterPins`.
 */
export function legsWithRoom({ zoom }, legs, clusters) {
  const reach = (PIN_SPACING_PX * 0.8) / worldPixels(zoom);
  const taken = [...clusters];
  return [...legs]
    .sort((a, b) => b.distanceKm - a.distanceKm)
    .filter(({ middle, points }) => {
      const hasRoom =
        gap(middle, points[0]) >= reach && taken.every((it) => gap(it, middle) >= reach);
      if (hasRoom) taken.push(middle);
      return hasRoom;
    });
}
