// Little pictures on a map, each where its ground is: peaks on highland, sails at sea.
import range from 'lodash/range';
import {
  boxAround,
  circle,
  inset,
  noise,
  onCircle,
  oval,
  polygon,
  rect,
  star,
  waves,
} from '../outlines';
import { fill, glow, placed, stroke, words } from './basics';
import { holds, overlap } from './framing';
import { groundFinder } from './ground';

const STEP = 36;
const SIZE = 24;

const peak = ({ rock, shade, light }) => [
  fill(polygon([0, 9], [9, -4], [17, 9]), shade),
  fill(polygon([-15, 9], [-2, -12], [11, 9]), rock),
  fill(polygon([-2, -12], [11, 9], [2, 9], [0, -1]), shade),
  fill(polygon([-2, -12], [3, -4], [0, -5], [-2, -2], [-4, -5], [-7, -4]), light),
];
const fir = ({ leaf, bark }) => [
  stroke('M0 6v4', bark, 1.6),
  fill('M0 -11l4.5 7h-2l4 6h-2l3 5h-15l3 -5h-2l4 -6h-2Z', leaf),
];
const grove = ({ leaf, sprout, bark }) => [
  fill(circle(6, 1, 4.5), leaf),
  fill(circle(-3, -2, 6.5), sprout),
  stroke('M-3 0v9M6 3v6', bark, 1.3),
];
const houses = ({ light, roof, bark }) => [
  fill(rect([-10, -1, 10, 9]) + rect([1, -4, 8, 12]), light),
  fill(polygon([-12, -1], [-5, -8], [2, -1]) + polygon([-0.5, -4], [5, -12], [10.5, -4]), roof),
  fill(rect([-6.5, 3, 3, 5]) + rect([4, -1, 2, 3]), bark),
];
const dunes = ({ sand }) => stroke('M-13 4q7 -9 15 0M-1 1q7 -7 14 1', sand, 1.6);
const ripples = ({ foam }) => stroke(waves(-10, -2, 4, 5) + waves(-5, 4, 3, 5), foam, 1.3);
const sailboat = ({ light, roof }) => [
  fill(polygon([1, -14], [1, 4], [11, 4]) + polygon([-1, -9], [-1, 4], [-9, 4]), light),
  fill('M-11 6h23l-5 5h-14Z', roof),
];
const nothing = () => null;

const DOODLES = {
  glacier: [peak, nothing, nothing],
  highland: [peak, peak, fir, nothing],
  urban: [houses, houses, grove, ...Array(5).fill(nothing)],
  desert: [dunes, dunes, nothing],
  land: [grove, fir, grove, nothing, nothing, nothing],
  water: [sailboat, ...Array(5).fill(ripples), ...Array(20).fill(nothing)],
};

/** Uneven pools of colour, as a wet brush leaves them. */
const pools = ([x, y, w, h], colors) =>
  range(colors.length * 9).map((at) => {
    const size = 130 + 170 * noise(at + 0.3);
    const box = boxAround(x + w * noise(at + 0.1), y + h * noise(at + 0.2), size, 0.7 * size);
    return glow(oval(box), colors[at % colors.length], 0.2);
  });

/** A map's `decorate`, in the colours of `paints`. */
export const doodles = (paints) => (frame, tiles, taken) => {
  const [left, top, width, height] = frame.box;
  const groundAt = groundFinder(frame, tiles, SIZE / 2);
  const across = Math.floor(width / STEP);
  const pictures = range(across * Math.floor(height / STEP)).map((at) => {
    const row = Math.floor(at / across);
    const x = left + STEP * ((at % across) + (row % 2) / 2 + 0.5 * noise(at));
    const y = top + STEP * row + (SIZE / 2) * Math.round(1 + noise(at + 0.5));
    const box = boxAround(x, y, SIZE);
    if (!holds(inset(frame.box, 14), box) || taken.some((other) => overlap(other, box)))
      return null;
    const choices = DOODLES[groundAt(x, y)] ?? [nothing];
    const doodle = choices[Math.floor(noise(at + 0.7) * choices.length)](paints);
    return doodle && placed(x, y, 0.8 + 0.35 * noise(at + 0.9), doodle);
  });
  return [pools(frame.box, paints.pools), pictures];
};

export const compass = (x, y, r, { ink, light }) => [
  stroke(circle(x, y, 0.72 * r) + circle(x, y, 0.62 * r), ink, 0.8),
  fill(star(x, y, 0.68 * r, 0.2 * r, 4, 1 / 8), ink),
  { ...stroke(star(x, y, r, 0.2 * r, 4), ink, 0.8), fill: light },
  range(4).map((at) =>
    fill(polygon([x, y], onCircle(x, y, r, at / 4), onCircle(x, y, 0.2 * r, at / 4 + 1 / 8)), ink),
  ),
  words('N', boxAround(x, y - r - 9, 20, 16), { font: 'serif', size: 13, color: ink }),
];
