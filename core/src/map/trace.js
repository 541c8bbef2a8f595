import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import sum from 'lodash/sum.js';
import { distanceKm } from '../geo/index.js';
import { drawLeg } from '../paths/line.js';
import { nearestCopy, project, unproject } from './projection.js';

/** A leg's line as points, which go on from the point of the stop that it leaves. */
function projectLeg(leg, from, to) {
  const points = [{ x: from.x, y: from.y }];
  for (const { x, y } of drawLeg(leg, from, to).slice(1).map(project)) {
    points.push({ x: nearestCopy(x, points[points.length - 1].x), y });
  }
  return points;
}

/** A stop at `point`, with its trail, if it has one, on the same copy of the world. */
function placeStop(stop, point) {
  const trail = (stop.trail ?? []).map((photo) => {
    const { x, y } = project(photo);
    return { id: photo.id, x: nearestCopy(x, point.x), y };
  });
  return { ...stop, ...point, trail };
}

/** The point that is half of a line's kilometres along it. */
function findMiddle(points) {
  const positions = points.map(unproject);
  const steps = positions.slice(1).map((position, at) => distanceKm(positions[at], position));
  let left = sum(steps) / 2;
  let at = 0;
  while (left > steps[at]) left -= steps[at++];
  const [from, to, share] = [points[at], points[at + 1], left / steps[at] || 0];
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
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
      stops.push(placeStop(stop, project(stop)));
      return;
    }
    const [from, leg] = [stops[order - 1], route.legs[order - 1]];
    const bed = { x: from.x, y: from.y };
    const points = leg.isOvernight ? [bed, bed, bed] : projectLeg(leg, from, stop);
    stops.push(placeStop(stop, points[points.length - 1]));
    legs.push({ ...leg, points, middle: findMiddle(points) });
  });
  const course = legs.length > 0 ? legs.flatMap((leg) => leg.points) : stops;
  return { stops, legs, points: course.concat(stops.flatMap((stop) => stop.trail)) };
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
  const stops = trace.stops.map((stop) => ({
    ...fold(stop),
    trail: stop.trail.map((photo) => fold(photo, stop)),
  }));
  const legs = trace.legs.map((leg, order) => {
    const [from, to] = trace.stops.slice(order, order + 2);
    const lineBy = (end) => leg.points.map((point) => fold(point, end));
    const echo = turnsOf(from) === turnsOf(to) ? [] : lineBy(to);
    return { ...leg, points: lineBy(from), echo, middle: fold(leg.middle) };
  });
  return { stops, legs, points: trace.points.map((point) => fold(point)) };
}
