// The few ways in which the video sets type and shapes. All sizes are in points.
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, fonts } from '../../../../theme';
import { inOwnDirection } from '../../../../utils/direction';

const ICON_FONT = Object.keys(Ionicons.font)[0];
const LEAST_SHRINK = 0.62;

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

/** Text that fits `maxWidth`: set smaller where that is enough, and else cut short. */
export function fitText(ctx, text, { font, size, maxWidth }) {
  const widthOf = (words) => ctx.measureText(words).width;
  ctx.font = fontOf(font, size);
  const fitted = size * Math.max(LEAST_SHRINK, Math.min(1, (maxWidth - 1) / widthOf(text)));
  ctx.font = fontOf(font, fitted);
  const letters = Array.from(text);
  let shown = text;
  while (widthOf(shown) > maxWidth && letters.pop()) shown = `${letters.join('').trimEnd()}…`;
  return { text: shown, font, size: fitted, width: widthOf(shown) };
}

export function drawText(ctx, { text, font, size }, { x, y, color, halo, align = 'center' }) {
  Object.assign(ctx, { font: fontOf(font, size), textAlign: align, textBaseline: 'middle' });
  if (halo) {
    Object.assign(ctx, { strokeStyle: halo, lineWidth: 3, lineJoin: 'round' });
    ctx.strokeText(inOwnDirection(text), x, y);
  }
  ctx.fillStyle = color;
  ctx.fillText(inOwnDirection(text), x, y);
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
