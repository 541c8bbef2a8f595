import { clipPolyline } from 'lineclip';
import { pixelLines } from './paths.js';
import { toScreen } from './projection.js';

/** How each kind of label is set, and the zoom past which it is too vague to show. */
export const LABEL_KINDS = {
  country: { size: 11, isBold: true, isUpperCase: true, color: 'minorLabel', maxZoom: 6.5 },
  region: { size: 10, isUpperCase: true, color: 'minorLabel', maxZoom: 7.5 },
  water: { size: 11, color: 'waterLabel', maxZoom: 11 },
  city: { size: 13, isBold: true, hasDot: true, color: 'label', maxZoom: 13 },
  town: { size: 11, hasDot: true, color: 'label' },
  district: { size: 10, isUpperCase: true, color: 'minorLabel' },
  landmark: { size: 10.5, hasDot: true, color: 'route' },
};

export const labelColor = (style, kind) => style.colors[LABEL_KINDS[kind].color];

// Inter's mean advance in ems: fonts cannot be measured here.
const LETTER_WIDTH = { upper: 0.7, mixed: 0.58 };
const CLEARANCE_PX = 5;
const DOT_GAP_PX = 6;
const PIN_GAP_PX = 22;

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const boxAround = ({ x, y }, width, height) => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

/** Where a name may stand: around its dot, then clear of a pin that covers the dot. */
function spotsAround({ x, y }, width, height, gap) {
  const [across, down] = [width / 2 + gap, height / 2 + gap];
  return [
    { x, y: y - down },
    { x, y: y + down },
    { x: x + across, y },
    { x: x - across, y },
  ];
}

/**
 * Chooses and places the tiles' labels, the most important first, so that none touches another,
 * a box in `avoid` or the view's edge. Only a city, or a place under a box, may lie across one of `lines`.
 */
export function placeLabels(view, tiles, { avoid = [], lines = [] } = {}) {
  const candidates = tiles
    .flatMap(({ labels, copy }) =>
      labels
        .filter(
          ({ kind, minZoom }) => minZoom <= view.zoom && !(view.zoom > LABEL_KINDS[kind].maxZoom),
        )
        .map((label) => ({ ...label, point: { x: label.x + copy, y: label.y } })),
    )
    .sort((a, b) => a.minZoom - b.minZoom || a.x - b.x);
  const taken = [];
  const placed = [];
  const isInView = (box) =>
    box.left >= 0 && box.top >= 0 && box.right <= view.width && box.bottom <= view.height;
  const strokes = lines.flatMap((points) => pixelLines(view, points));
const isCrossed = ({ left, top, right, bottom }) => strokes.some((stroke) => clipPolyline(stroke, [left, top, right, bottom]).length > 0);
const hits = (boxes, box) => boxes.some((other) => overlap(box, other));

  for (const { kind, point, text: name } of candidates) {
    const { size, isBold = false, isUpperCase, hasDot } = LABEL_KINDS[kind];
    const at = toScreen(view, point);
    const dotBox = boxAround(at, DOT_GAP_PX, DOT_GAP_PX);
    if (!isInView(dotBox) || hits(taken, dotBox)) continue;

    const text = isUpperCase ? name.toUpperCase() : name;
    const width = text.length * size * LETTER_WIDTH[isUpperCase ? 'upper' : 'mixed'];
    const isCovered = hits(avoid, dotBox);
    const spots = hasDot ? spotsAround(at, width, size, isCovered ? PIN_GAP_PX : DOT_GAP_PX) : [at];
    const free = spots.filter((it) => {
      const box = boxAround(it, width, size);
      return isInView(box) && !hits(taken, box) && !hits(avoid, box);
    });
    const spot = free.find((it) => !isCrossed(boxAround(it, width + 2 * CLEARANCE_PX, size + CLEARANCE_PX))) ?? (isCovered || kind === 'city' ? free[0] : null);
if (!spot) continue;

    taken.push(boxAround(spot, width + 2 * CLEARANCE_PX, size + 2 * CLEARANCE_PX), dotBox);
    const dot = hasDot && !isCovered ? at : null;
    placed.push({
      id: `${point.x},${point.y},${kind}`,
      text,
      kind,
      ...spot,
      size,
      isBold,
      dot,
      point,
    });
  }
  return placed;
}
