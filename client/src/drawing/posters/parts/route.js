import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { boxAround, circle, line } from '../outlines';
import { fill, stroke } from './basics';
import { stopNames } from './names';

const BOWED_BELOW_KM = 2500;
const BOW = 0.1;
const BOW_STEPS = 16;
const CELL = 7;
const MANY_STOPS = 40;

/** Bends short legs without a path, which would look too straight. A return leg bends the other way. */
function plotCourse({ points, path, distanceKm }, at, isDense) {
  if (path || isDense || distanceKm >= BOWED_BELOW_KM) return points.map(at);
  const [[x, y], [toX, toY]] = [points[0], points[points.length - 1]].map(at);
  return range(BOW_STEPS + 1).map((step) => {
    const along = step / BOW_STEPS;
    const aside = 4 * BOW * along * (1 - along);
    return [x + (toX - x) * along + (toY - y) * aside, y + (toY - y) * along - (toX - x) * aside];
  });
}

/** The cells of a coarse grid that the line runs through, for other things to keep clear of. */
function findFootprint(courses) {
  const cells = courses.flatMap((points) =>
    points.slice(1).flatMap(([toX, toY], at) => {
      const [x, y] = points[at];
      const steps = Math.ceil(Math.hypot(toX - x, toY - y) / CELL);
      const cellAt = (along) =>
        [x + (toX - x) * along, y + (toY - y) * along].map((it) => CELL * Math.round(it / CELL));
      return range(steps).map((step) => cellAt(step / steps));
    }),
  );
  return uniqBy(cells, String).map(([x, y]) => boxAround(x, y, CELL));
}

/** The walks inside stops: a finer line, with a dot for each photo. */
function drawWalks(walks, { line: color, casing, weight }) {
  const course = walks.map((points) => line(...points)).join('');
  const dots = (radius) =>
    walks.flatMap((points) => points.map(([x, y]) => circle(x, y, radius))).join('');
  return [
    stroke(course, casing, 1.5 * weight),
    stroke(course, color, 0.7 * weight, { dash: [1.2 * weight, 1.5 * weight] }),
    fill(dots(1.4 * weight), casing),
    fill(dots(weight), color),
  ];
}

function drawMarks({ stops, points }, at, { pin, casing, weight }) {
  const radius = weight * (stops.length > 12 ? 1.1 : 1.6);
  const ends = [stops[0], stops[stops.length - 1]].map(at);
  const dots = (centres, r) => centres.map(([x, y]) => circle(x, y, r)).join('');
  const all = (more) => dots(stops.map(at), radius + more) + dots(ends, 2.2 * weight + more);
  const halo =
    points.length === 1 && [5, 9].map((size) => fill(dots([ends[0]], size * weight), pin, 0.14));
  return [
    halo,
    fill(all(weight / 2), casing),
    fill(all(0), pin),
    fill(dots(ends, 0.8 * weight), casing),
  ];
}

/**
 * The route through `at`: its line (flights dashed), any `trails`, its pins, and the names that fit
 * in `bounds` clear of `avoid`. `taken` are the boxes that it covers.
 */
export function routeDrawing(trace, at, options) {
  const { bounds, avoid = [], trails = [], names, isDashed, isSolid, ...look } = options;
  const isDense = trace.stops.length > MANY_STOPS;
  const weight = look.weight * (isDense ? 0.6 : 1);
  const courses = trace.legs.map((leg) => plotCourse(leg, at, isDense));
  const joinPaths = (isWanted) =>
    courses
      .flatMap((points, index) => (isWanted(trace.legs[index]) ? line(...points) : []))
      .join('');
  const hasDashes = ({ mode }) => isDashed || (mode === 'plane' && !isSolid);
  const dash = [1.8 * weight, 2.2 * weight];
  const walks = trails.map((trail) => trail.map(at));
  const course = findFootprint([...courses, ...walks]);
  const pins = uniqBy(trace.stops.map(at), (point) =>
    point.map((it) => Math.round(it / weight)).join(),
  );
  const taken = [...avoid, ...pins.map(([x, y]) => boxAround(x, y, 3.6 * weight))];
  const gap = 2.7 * weight + 3;
  const labels = names ? stopNames(trace.stops, at, { taken, course, bounds, gap }, names) : [];

  const parts = [
    drawWalks(walks, { ...look, weight }),
    look.glow &&
      [7, 4].map((size) => stroke(joinPaths(Boolean), look.line, size * weight, { opacity: 0.13 })),
    stroke(
      joinPaths((leg) => !hasDashes(leg)),
      look.casing,
      1.8 * weight,
    ),
    stroke(
      joinPaths((leg) => !hasDashes(leg)),
      look.line,
      weight,
    ),
    stroke(joinPaths(hasDashes), look.casing, 1.4 * weight, { dash }),
    stroke(joinPaths(hasDashes), look.line, 0.85 * weight, { dash }),
    drawMarks(trace, at, { ...look, weight }),
    labels.map((label) => label.parts),
  ];
  const covered = [...taken, ...course, ...labels.map(({ box }) => box)];
  return { parts, taken: covered, names: labels.map(({ text }) => text) };
}
