// The few ways in which the video sets type and shapes. All sizes are in points.
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, fonts } from '../../../../theme';
import { inOwnDirection } from '../../../../utils/direction';

const ICON_FONT = Object.keys(Ionicons.font)[0];
const LINE_HEIGHT = 1.2;
const SHRINK_STEP = 0.94;
/** A word is broken only when it is still too wide at this share of its size. */
const WHOLE_WORD_SHRINK = 0.4;
/** Words with the space after them. Chinese and Japanese have no spaces, and break anywhere. */
const WORDS = /[^\s\u2e80-\u9fff]+\s*|\S\s*/gu;

const fontOf = (family, size) => `${size}px "${family}", sans-serif`;

/** Until a font has loaded, a canvas silently draws with a fallback font. */
export const loadFonts = () =>
  Promise.all(
    [...Object.values(fonts), ICON_FONT].map((family) => document.fonts.load(fontOf(family, 12))),
  );

export function createLayer(width, height, options) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return canvas.getContext('2d', options);
}

/** WebKit counts a canvas's memory until it is emptied. */
export const releaseLayer = ({ canvas }) => Object.assign(canvas, { width: 0, height: 0 });

/** Draws, then restores the context's state. Skips the drawing if it would be invisible. */
export function withOpacity(ctx, opacity, draw) {
  if (opacity <= 0) return;
  ctx.save();
  ctx.globalAlpha *= opacity;
  draw();
  ctx.restore();
}

function wrap(pieces, fits) {
  const lines = [];
  for (const piece of pieces) {
    const isRoom = lines.length > 0 && fits(lines.at(-1) + piece);
    lines.push((isRoom ? lines.pop() : '') + piece);
  }
  return lines.map((line) => line.trim());
}

/** Text wrapped and set as large as fits a box, up to `size`. Nothing is cut off. */
export function fitText(ctx, text, { font, size, maxWidth, maxHeight = size * LINE_HEIGHT }) {
  const measure = (words) => ctx.measureText(words.trim()).width;
  const fits = (words) => measure(words) <= maxWidth;
  for (let fitted = size; ; fitted *= SHRINK_STEP) {
    ctx.font = fontOf(font, fitted);
    const mayBreak = fitted < size * WHOLE_WORD_SHRINK;
    const pieces = (text.match(WORDS) ?? []).flatMap((word) =>
      mayBreak && !fits(word) ? Array.from(word) : word,
    );
    const lines = wrap(pieces, fits);
    const width = Math.max(0, ...lines.map(measure));
    const height = lines.length * fitted * LINE_HEIGHT;
    if (width <= maxWidth && height <= maxHeight)
      return { lines, font, size: fitted, width, height };
  }
}

/** Draws one `text`, or the `lines` of `fitText`, with their middle at `y`. */
export function drawText(ctx, { text, lines = [text], font, size }, place) {
  const { x, y, color, halo, align = 'center' } = place;
  Object.assign(ctx, { font: fontOf(font, size), textAlign: align, textBaseline: 'middle' });
  lines.map(inOwnDirection).forEach((line, at) => {
    const lineY = y + (at - (lines.length - 1) / 2) * size * LINE_HEIGHT;
    if (halo) {
      Object.assign(ctx, { strokeStyle: halo, lineWidth: 3, lineJoin: 'round' });
      ctx.strokeText(line, x, lineY);
    }
    ctx.fillStyle = color;
    ctx.fillText(line, x, lineY);
  });
}

export function drawIcon(ctx, name, size, place) {
  drawText(
    ctx,
    { text: String.fromCodePoint(Ionicons.glyphMap[name]), font: ICON_FONT, size },
    place,
  );
}

export function drawDot(ctx, { x, y }, radius, color) {
  ctx.beginPath();
  ctx.arc(x, y, radius, 0, 2 * Math.PI);
  ctx.fillStyle = color;
  ctx.fill();
}

/** A white card. Its shadow is two plain rims, since a blur would cost more than the map. */
export function drawCard(ctx, { left, top, right, bottom }, radius) {
  const fill = (color, grow, drop) => {
    ctx.beginPath();
    const [width, height] = [right - left + 2 * grow, bottom - top + 2 * grow];
    ctx.roundRect(left - grow, top - grow + drop, width, height, radius + grow);
    ctx.fillStyle = color;
    ctx.fill();
  };
  withOpacity(ctx, 0.4, () => [2, 0.8].forEach((grow) => fill(colors.shadow, grow, grow * 0.7)));
  fill(colors.surface, 0, 0);
}

export const boxAround = ({ x, y }, width, height = width) => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const findMiddle = ({ left, top, right, bottom }) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});
