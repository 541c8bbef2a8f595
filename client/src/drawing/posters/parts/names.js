import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { LINE_HEIGHT, measureEms } from '../lettering';
import { boxAround, line } from '../outlines';
import { stroke, words } from './basics';
import { holds, overlap } from './framing';

const MOST_NAMES = 12;
const MOST_TRIES = 80;
const LONGEST_EMS = 11;
// Where there are more stops than names, named stops keep this many ems apart.
const APART_EMS = 4.5;
const LONE_NAME_SCALE = 1.5;
// How many times further from its pin a name with a pointer stands.
const POINTER_GAPS = 2.6;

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

const measure = ([x, y], [toX, toY]) => Math.hypot(toX - x, toY - y);
const nearestIn = ([left, top, w, h], [x, y]) => [clamp(x, left, left + w), clamp(y, top, top + h)];
const boxBetween = ([x, y], [toX, toY]) =>
  boxAround((x + toX) / 2, (y + toY) / 2, Math.abs(toX - x), Math.abs(toY - y));

/** Whether a box is plainly nearer to `pin` than to any of `rivals`. */
function belongsTo(pin, box, rivals) {
  const reach = (point) => measure(point, nearestIn(box, point));
  const own = reach(pin);
  return rivals.every((rival) => reach(rival) - own >= Math.min(own / 2, measure(pin, rival) / 4));
}

const listSpots = ([x, y], [w, h], gap) =>
  SIDES.map(([east, south]) => ({
    box: boxAround(x + east * (w / 2 + gap), y + south * (h / 2 + gap), w, h),
    align: (1 - Math.sign(east)) / 2,
  }));

/** Right beside a pin where no other pin could be meant, or else further off with a `pointer`. */
function findRoom(pin, extent, { rivals, named, taken, course, bounds, gap }) {
  const isClearOf = (boxes, box) => !boxes.some((other) => overlap(other, box));
  const isFree = ({ box }) => holds(bounds, box) && isClearOf(taken, box) && isClearOf(named, box);
  const best = (options) =>
    minBy(options.filter(isFree), ({ box }) => course.filter((cell) => overlap(cell, box)).length);
  const beside = listSpots(pin, extent, gap).filter(({ box }) => belongsTo(pin, box, rivals));
  const otherPins = rivals
    .filter((rival) => measure(rival, pin) > gap / 2)
    .map((rival) => boxAround(...rival, 0.7 * gap));
  const apart = listSpots(pin, extent, POINTER_GAPS * gap)
    .map((option) => ({ ...option, pointer: [pin, nearestIn(option.box, pin)] }))
    .filter(({ pointer }) => isClearOf(named, boxBetween(...pointer)))
    .filter(({ pointer }) => isClearOf(otherPins, boxBetween(...pointer)));
  return best(beside) ?? best(apart);
}

/**
 * `{ text, box, parts }` for the names that fit in the `room`: inside its `bounds`, clear of what is
 * `taken`, and off the `course` where they can be.
 */
export function stopNames(stops, at, room, style) {
  const size = style.size * (stops.length === 1 ? LONE_NAME_SCALE : 1);
  const apart = stops.length > MOST_NAMES ? APART_EMS * size : 0;
  const labels = [];
  let tries = 0;

  for (const stop of byImportance(stops)) {
    const [text, pin] = [stop.name, at(stop)];
    if (labels.some((other) => measure(other.pin, pin) < apart)) continue;
    if (labels.length === MOST_NAMES || ++tries > MOST_TRIES) break;

    const ems = measureEms(style.isUpperCase ? text.toUpperCase() : text, style);
    const option = findRoom(pin, [Math.min(LONGEST_EMS, ems) * size, LINE_HEIGHT * size], {
      ...room,
      rivals: stops.filter(({ name }) => name !== text).map(at),
      named: labels.flatMap(({ box, pointer }) =>
        pointer ? [box, boxBetween(...pointer)] : [box],
      ),
    });
    if (option) labels.push({ ...option, pin, text });
  }
  return labels.map(({ text, box, align, pointer }) => ({
    text,
    box,
    parts: [
      pointer && stroke(line(...pointer), style.color, 1.1),
      words(text, box, { ...style, size, align, minSize: 0.6 * size }),
    ],
  }));
}
