import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import { distanceKm, EARTH_RADIUS_KM, RADIANS } from '../geo/index.js';
import { nearestCopy, project } from './projection.js';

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
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lon: from.lon + Math.atan2(y, x) / RADIANS,
  };
}

/** An odd number of points along a great circle, so that one of them is its middle. */
function greatCircle(from, to) {
  const steps = 2 * Math.max(1, Math.ceil(distanceKm(from, to) / STEP_KM / 2));
  const points = [{ x: from.x, y: from.y }];
  for (let step = 1; step <= steps; step++) {
    const { x, y } = project(step === steps ? to : along(from, to, step / steps));
    points.push({ x: nearestCopy(x, points[step - 1].x), y });
  }
  return points;
}

/**
 * Projects a route onto the map, as a trace: `{ stops, legs, points }`. Legs take the short way
 * round, and x runs on past the date line, so that the line is unbroken. The two stops of an
 * overnight share one point.
 * @param {Route} route
 */
export function traceRoute(route) {
  const stops = [];
  const legs = [];
  route.stops.forEach((stop, order) => {
    if (order === 0) {
      stops.push({ ...stop, ...project(stop) });
      return;
    }
    const [from, leg] = [stops[order - 1], route.legs[order - 1]];
    const bed = { x: from.x, y: from.y };
    const points = leg.isOvernight ? [bed, bed, bed] : greatCircle(from, stop);
    stops.push({ ...stop, ...points[points.length - 1] });
    legs.push({ ...leg, points, middle: points[(points.length - 1) / 2] });
  });
  return { stops, legs, points: legs.length > 0 ? legs.flatMap((leg) => leg.points) : stops };
}

// A trip once round the world is not folded: it looks best with home at both ends.
const MOST_WORLDS = 1.1;

/** The x in the middle of the widest stretch of the world that has no stop. */
function emptiestMeridian(stops) {
  const xs = stops.map(({ x }) => x - Math.floor(x)).sort((a, b) => a - b);
  const gaps = xs.map((x, at) => ({ x, width: (xs[at + 1] ?? xs[0] + 1) - x }));
  const { x, width } = maxBy(gaps, 'width');
  return x + width / 2;
}

/**
 * Folds a trace that circles the world more than once into a single world. A leg that leaves by one
 * edge gets an `echo`: the same line, coming in by the other edge.
 * @param {object} trace From `traceRoute`.
 */
export function foldTrace(trace) {
  const xs = trace.stops.map(({ x }) => x);
  if (xs.length === 0 || max(xs) - min(xs) <= MOST_WORLDS) return trace;
  const west = emptiestMeridian(trace.stops);
  const turnsOf = ({ x }) => Math.floor(x - west);
  const fold = (point, by = point) => ({ ...point, x: point.x - turnsOf(by) });
  const stops = trace.stops.map((stop) => fold(stop));
  const legs = trace.legs.map((leg, order) => {
    const [from, to] = trace.stops.slice(order, order + 2);
    const lineBy = (end) => leg.points.map((point) => fold(point, end));
    const echo = turnsOf(from) === turnsOf(to) ? [] : lineBy(to);
    return { ...leg, points: lineBy(from), echo, middle: fold(leg.middle) };
  });
  return { stops, legs, points: trace.points.map((point) => fold(point)) };
}
