// SVG path data on the poster's sheet. A box is `[left, top, width, height]`.
import range from 'lodash/range';

export const SHEET = [0, 0, 600, 800];
const TURN = 2 * Math.PI;

export const inset = ([x, y, w, h], by) => [x + by, y + by, w - 2 * by, h - 2 * by];
export const shifted = ([x, y, w, h], right, down) => [x + right, y + down, w, h];
export const findMiddle = ([x, y, w, h]) => [x + w / 2, y + h / 2];
export const boxAround = (x, y, w, h = w) => [x - w / 2, y - h / 2, w, h];

/** A box cut into equal cells, row by row. */
export function splitIntoCells([x, y, w, h], columns, rows, gap = 0) {
  const [across, down] = [(w + gap) / columns, (h + gap) / rows];
  return range(columns * rows).map((at) => [
    x + (at % columns) * across,
    y + Math.floor(at / columns) * down,
    across - gap,
    down - gap,
  ]);
}

/** A number from 0 to 1 that looks random and is the same each time, so previews match exports. */
export const noise = (seed) => Math.abs(Math.sin(seed * 12.9898 + 4.1) * 43758.5453) % 1;

const tenths = (value) => Math.round(value * 10) / 10;
export const line = (...points) =>
  `M${points.map(([x, y]) => `${tenths(x)} ${tenths(y)}`).join('L')}`;
export const polygon = (...points) => `${line(...points)}Z`;
export const rule = (x, y, length) => line([x, y], [x + length, y]);

export function rect([x, y, w, h], r = 0) {
  if (r === 0) return `M${x} ${y}h${w}v${h}h${-w}Z`;
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [w - 2 * r, h - 2 * r];
  const right = `h${across}${corner(r, r)}v${down}${corner(-r, r)}`;
  return `M${x + r} ${y}${right}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`;
}

export const oval = ([x, y, w, h]) =>
  `M${x} ${y + h / 2}a${w / 2} ${h / 2} 0 0 1 ${w} 0a${w / 2} ${h / 2} 0 0 1 ${-w} 0Z`;

export const circle = (x, y, r) => oval(boxAround(x, y, 2 * r));

export const arch = ([x, y, w, h]) =>
  `M${x} ${y + h}V${y + w / 2}a${w / 2} ${w / 2} 0 0 1 ${w} 0V${y + h}Z`;

export const onCircle = (x, y, r, turns) => [
  x + r * Math.sin(turns * TURN),
  y - r * Math.cos(turns * TURN),
];

export const spokes = (x, y, from, to, count) =>
  range(count)
    .map((at) => line(onCircle(x, y, from, at / count), onCircle(x, y, to, at / count)))
    .join('');

export const star = (x, y, outer, inner, tips, turns = 0) =>
  polygon(
    ...range(2 * tips).map((at) => onCircle(x, y, at % 2 ? inner : outer, turns + at / tips / 2)),
  );

export const rows = ([x, y, w, h], step) =>
  range(y, y + h + 1, step)
    .map((top) => rule(x, top, w))
    .join('');

export const columns = ([x, y, w, h], step) =>
  range(x, x + w + 1, step)
    .map((left) => line([left, y], [left, y + h]))
    .join('');

export const waves = (x, y, count, size) =>
  `M${x} ${y}q${size / 2} ${-size / 2} ${size} 0${`t${size} 0`.repeat(count - 1)}`;

export const barcode = ([x, y, w, h]) =>
  range(0, w - 4, 5)
    .map((at) => rect([x + at, y, 1 + Math.floor(noise(at) * 3.4), h]))
    .join('');

/** Points about `step` apart, clockwise round a box. */
function around([x, y, w, h], step) {
  const side = (length, pointAt) =>
    range(Math.round(length / step)).map((at, _, all) => pointAt(at / all.length));
  return [
    ...side(w, (part) => [x + part * w, y]),
    ...side(h, (part) => [x + w, y + part * h]),
    ...side(w, (part) => [x + w - part * w, y + h]),
    ...side(h, (part) => [x, y + h - part * h]),
  ];
}

/** The edge of a postage stamp. */
export function perforated(box, step) {
  const points = around(box, step);
  const bites = points.map(([x, y], at) => {
    const [toX, toY] = points[(at + 1) % points.length];
    const along = (part) => `${x + (toX - x) * part} ${y + (toY - y) * part}`;
    return `L${along(0.22)}A${step * 0.28} ${step * 0.28} 0 0 0 ${along(0.78)}L${along(1)}`;
  });
  return `${line(points[0])}${bites.join('')}Z`;
}

/** An edge that was brushed or torn. */
export function ragged(box, depth, seed = 0) {
  const drift = (at, phase) => Math.sin(at / 7 + phase) + 0.6 * Math.sin(at / 2.7 + 2 * phase);
  const sway = (at, phase) => depth * (0.5 * drift(at, phase) + 0.4 * noise(at + phase));
  return polygon(
    ...around(box, 7).map(([x, y], at) => [x + sway(at, seed), y + sway(at, seed + 2)]),
  );
}
