import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { LINE_HEIGHT, measureEms } from '../lettering';
import { boxAround } from '../outlines';
import { words } from './basics';
import { holds, overlap } from './framing';

const MOST_NAMES = 12;
const MOST_TRIES = 80;
const LONGEST_EMS = 11;
// Where there are more stops than names, named stops keep this many ems apart.
const APART_EMS = 4.5;
const LONE_NAME_SCALE = 1.5;

// East and south of the pin, the best first.
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [0.8, -0.9],
  [-0.8, 0.9],
  [-0.8, -0.9],
  [0.8, 0.9],
];

/** The first and last stops, then those with the most photos. Stops in towns are preferred. */
function byImportance(stops) {
  const isEnd = ({ order }) => order === 0 || order === stops.length - 1;
  const ranked = sortBy(
    stops,
    (stop) => !isEnd(stop),
    (stop) => -stop.itemIds.length,
    (stop) => !stop.city,
  );
  return uniqBy(
    ranked.filter((stop) => !stop.isInFlight),
    'name',
  );
}

/** Names beside their pins: inside `bounds`, clear of `taken`, and off the `course` where they can be. */
export function stopNames(stops, at, { taken, course, bounds, gap }, style) {
  const size = style.size * (stops.length === 1 ? LONE_NAME_SCALE : 1);
  const apart = stops.length > MOST_NAMES ? APART_EMS * size : 0;
  const named = [];
  let tries = 0;

  for (const stop of byImportance(stops)) {
    const [x, y] = at(stop);
    if (named.some((other) => Math.hypot(other.x - x, other.y - y) < apart)) continue;
    if (named.length === MOST_NAMES || ++tries > MOST_TRIES) break;

    const ems = measureEms(style.isUpperCase ? stop.name.toUpperCase() : stop.name, style);
    const [w, h] = [Math.min(LONGEST_EMS, ems) * size, LINE_HEIGHT * size];
    const others = [...taken, ...named.map(({ box }) => box)];
    const free = SIDES.map(([east, south]) => ({
      box: boxAround(x + east * (w / 2 + gap), y + south * (h / 2 + gap), w, h),
      align: (1 - Math.sign(east)) / 2,
    })).filter(({ box }) => holds(bounds, box) && !others.some((other) => overlap(other, box)));
    const best = minBy(free, ({ box }) => course.filter((cell) => overlap(cell, box)).length);
    if (best) named.push({ ...best, x, y, text: stop.name });
  }
  return named.map(({ text, box, align }) =>
    words(text, box, { ...style, size, align, minSize: 0.6 * size }),
  );
}
