import { EARTH_RADIUS_KM, RADIANS } from '../geo/index.js';

export const UNITS_PER_DEGREE = 1e5;
const KM_PER_UNIT = (EARTH_RADIUS_KM * RADIANS) / UNITS_PER_DEGREE;

/** Which of `bandCount` bands of latitude, counted from the South Pole, contains `y`. */
export function findBand(y, bandCount) {
  const band = Math.floor(((y / UNITS_PER_DEGREE + 90) / 180) * bandCount);
  return Math.max(0, Math.min(bandCount - 1, band));
}

function distanceFromOrigin(x1, y1, x2, y2) {
  const dx = x2 - x1;
  const dy = y2 - y1;
  const along = Math.max(0, Math.min(1, -(x1 * dx + y1 * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x1 + along * dx, y1 + along * dy);
}

/**
 * Numbered regions (countries, landmasses) given by their outlines. Edge `n` runs from vertex `n`
 * to the next. Each band of latitude lists the edges that cross it, region by region, so a lookup
 * checks a few hundred edges however long the coast is.
 */
export function openOutlines({ xs, ys, regions, bandStarts, bandEdges }) {
  const bandCount = bandStarts.length - 1;

  /** The x at which an edge passes `y`. */
  const findCrossing = (edge, y) =>
    xs[edge] + (y - ys[edge]) * ((xs[edge + 1] - xs[edge]) / (ys[edge + 1] - ys[edge]));

  /** The region that contains a position, or null. */
  function regionAt({ lat, lon }) {
    // Outlines are cut at the 180th meridian, so a position right on it is taken on one side.
    const x = (lon === 180 ? -180 : lon) * UNITS_PER_DEGREE;
    const y = Math.min(lat, 90 - 1e-9) * UNITS_PER_DEGREE;
    const band = findBand(y, bandCount);
    let inside = null;
    for (let at = bandStarts[band], end = bandStarts[band + 1]; at < end; at++) {
      const edge = bandEdges[at];
      if (inside !== null && regions[edge] !== inside) break;
      if (ys[edge] > y === ys[edge + 1] > y) continue;
      if (x < findCrossing(edge, y)) inside = inside === null ? regions[edge] : null;
    }
    return inside;
  }

  /** The region whose outline passes closest to a position, or null if none is within reach. */
  function regionNear({ lat, lon }, withinKm, isWanted = () => true) {
    const x = lon * UNITS_PER_DEGREE;
    const y = lat * UNITS_PER_DEGREE;
    const squeeze = Math.cos(lat * RADIANS);
    let reach = withinKm / KM_PER_UNIT;
    let nearest = null;
    const end = bandStarts[findBand(y + reach, bandCount) + 1];
    for (let at = bandStarts[findBand(y - reach, bandCount)]; at < end; at++) {
      const edge = bandEdges[at];
      const x1 = (xs[edge] - x) * squeeze;
      const x2 = (xs[edge + 1] - x) * squeeze;
      if (Math.min(x1, x2) > reach || Math.max(x1, x2) < -reach) continue;
      const distance = distanceFromOrigin(x1, ys[edge] - y, x2, ys[edge + 1] - y);
      if (distance < reach && isWanted(regions[edge])) [reach, nearest] = [distance, regions[edge]];
    }
    return nearest;
  }

  /** The stretches of a parallel that lie in a region, each as its `[west, east]` longitudes. */
  function listSpans(lat) {
    const y = lat * UNITS_PER_DEGREE;
    const band = findBand(y, bandCount);
    const crossings = [];
    for (let at = bandStarts[band], end = bandStarts[band + 1]; at < end; at++) {
      const edge = bandEdges[at];
      if (ys[edge] > y === ys[edge + 1] > y) continue;
      crossings.push({ region: regions[edge], lon: findCrossing(edge, y) / UNITS_PER_DEGREE });
    }
    crossings.sort((a, b) => a.region - b.region || a.lon - b.lon);
    const spans = [];
    for (let at = 0; at < crossings.length; at += 2) {
      spans.push([crossings[at].lon, crossings[at + 1].lon]);
    }
    return spans;
  }

  return { regionAt, regionNear, listSpans };
}
