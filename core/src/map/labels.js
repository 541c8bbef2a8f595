import { clipPolyline } from 'lineclip';
import { pixelLines } from './paths.js';
import { toScreen } from './projection.js';

/** How each kind of label looks, and the zoom above which it is hidden. */
export const LABEL_KINDS = {
  country: { size: 11, isBold: true, isUpperCase: true, color: 'minorLabel', maxZoom: 6.5 },
  region: { size: 10, isUpperCase: true, color: 'minorLabel', maxZoom: 7.5 },
  water: { size: 11, color: 'waterLabel', maxZoom: 11 },
  city: { size: 13, isBold: true, hasDot: true, color: 'label', maxZoom: 13 },
  town: { size: 11, hasDot: true, color: 'label' },
  district: { size: 10, isUpperCase: true, color: 'minorLabel' },
  landmark: { size: 10.5, hasDot: true, color: 'minorLabel' },
  stop: { size: 12, isBold: true, hasDot: true, color: 'label' },
};

/**
 * @param {object} style A map style.
 * @param {string} kind A key of `LABEL_KINDS`.
 */
export const labelColor = (style, kind) => style.colors[LABEL_KINDS[kind].color];

// The mean width of a letter of Inter, in ems. Core cannot measure text.
const LETTER_WIDTH = { upper: 0.7, mixed: 0.58 };
const CLEARANCE_PX = 5;
const DOT_GAP_PX = 6;
const ICON_PX = 12;
const ICON_GAP_PX = 9;
const PIN_GAP_PX = 23;
const REPEAT_PX = 200;

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const boxAround = ({ x, y }, width, height) => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

/** Where a name may stand around its dot, the best first. */
function pointsAround({ x, y }, width, height, gap) {
  const [across, down] = [width / 2 + gap, height / 2 + gap];
  const aside = Math.max(0, width / 2 - gap);
  const offsets = [
    [0, -down],
    [0, down],
    [across, 0],
    [-across, 0],
    [aside, -down],
    [-aside, -down],
    [aside, down],
    [-aside, down],
  ];
  return offsets.map(([east, south]) => ({ x: x + east, y: y + south }));
}

const hits = (boxes, box) => boxes.some((other) => overlap(box, other));

const crosses = (strokes, { left, top, right, bottom }) =>
  strokes.some((stroke) => clipPolyline(stroke, [left, top, right, bottom]).length > 0);

const isWithin = ({ width, height }, box, margin = 0) =>
  Math.min(box.left, box.top, width - box.right, height - box.bottom) >= margin;

function candidatesIn({ zoom }, tiles) {
  const isDue = ({ kind, minZoom }) => minZoom <= zoom && !(zoom > LABEL_KINDS[kind].maxZoom);
  return tiles
    .flatMap(({ labels, copy }) =>
      labels.filter(isDue).map((label) => ({ ...label, point: { x: label.x + copy, y: label.y } })),
    )
    .sort((a, b) => a.minZoom - b.minZoom || a.x - b.x);
}

/**
 * Chooses and places the tiles' labels, the most important first, so that none touches another or
 * the view's edge.
 * @param {View} view
 * @param {object[]} tiles From the atlas.
 * @param {object} [options]
 * @param {object[]} [options.avoid] Boxes in pixels, such as pins, that no label may touch. A place
 *   under one is named beside it.
 * @param {object[]} [options.hidden] Boxes that stand for no place, such as a leg's icon or a button.
 *   A place under one is not named.
 * @param {Point[][]} [options.lines] Only the label of a city, or of a place under a box to avoid,
 *   may cross these.
 * @param {number} [options.margin] A label stays this far from the view's edge if it can.
 */
export function placeLabels(view, tiles, { avoid = [], hidden = [], lines = [], margin = 0 } = {}) {
  const strokes = lines.flatMap((points) => pixelLines(view, points));
  const taken = [...hidden];
  const placed = [];

  for (const { kind, sightKind, point, text: name } of candidatesIn(view, tiles)) {
    const { size, isBold = false, isUpperCase, hasDot } = LABEL_KINDS[kind];
    const at = toScreen(view, point);
    const [dotSide, dotGap] = sightKind ? [ICON_PX, ICON_GAP_PX] : [DOT_GAP_PX, DOT_GAP_PX];
    const dotBox = boxAround(at, dotSide, dotSide);
    if (!isWithin(view, dotBox) || hits(taken, dotBox)) continue;

    const text = isUpperCase ? name.toUpperCase() : name;
    const isRepeat = (other) =>
      other.text === text && Math.hypot(other.x - at.x, other.y - at.y) < REPEAT_PX;
    if (placed.some(isRepeat)) continue;

    const width = text.length * size * LETTER_WIDTH[isUpperCase ? 'upper' : 'mixed'];
    const boxAt = (centre, by = 0) => boxAround(centre, width + 2 * by, size + 2 * by);
    const isCovered = hits(avoid, dotBox);
    const options = hasDot ? pointsAround(at, width, size, isCovered ? PIN_GAP_PX : dotGap) : [at];
    const free = options.filter(
      (it) => isWithin(view, boxAt(it)) && !hits(taken, boxAt(it)) && !hits(avoid, boxAt(it)),
    );
    const inner = free.filter((it) => isWithin(view, boxAt(it), margin));
    const choices = inner.length > 0 ? inner : free;
    const clear = choices.find((it) => !crosses(strokes, boxAt(it, CLEARANCE_PX)));
    const centre = clear ?? (isCovered || kind === 'city' ? choices[0] : null);
    if (!centre) continue;

    taken.push(boxAt(centre, CLEARANCE_PX), dotBox);
    const dot = hasDot && !isCovered ? at : null;
    const id = `${point.x},${point.y},${kind}`;
    placed.push({ id, text, kind, sightKind, ...centre, size, isBold, dot, point });
  }
  return placed;
}
