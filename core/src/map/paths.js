import { clipPolyline } from 'lineclip';
import { toScreen } from './projection.js';

// Beyond the widest stroke, so that the cut end of a line never shows.
const BLEED_PX = 16;

/** SVG path data for lines of `[x, y]`. A fill closes each line by itself. */
export function pathData(lines) {
  let data = '';
  for (const line of lines) {
    for (let at = 0; at < line.length; at++) {
      data += `${at === 0 ? 'M' : 'L'}${line[at][0]} ${line[at][1]}`;
    }
  }
  return data;
}

/**
 * The lines of a tile's path data, each as x, y, x, y…
 * @param {string} [data]
 * @param {boolean} [isRing] Whether to end each line at its start, as a fill does.
 */
export const parsePathData = (data = '', isRing = false) =>
  data
    .split('M')
    .slice(1)
    .map((line) => (isRing ? `${line}L${line.split('L', 1)}` : line).split(/[L ]/).map(Number));

/** The parts of a line of points that the view shows, as lines of `[x, y]` in its pixels. */
export function pixelLines(view, points) {
  if (points.length < 2) return [];
  const pixels = points.map((point) => toScreen(view, point)).map(({ x, y }) => [x, y]);
  const box = [-BLEED_PX, -BLEED_PX, view.width + BLEED_PX, view.height + BLEED_PX];
  const toTenths = (pixel) => pixel.map((value) => Math.round(value * 10) / 10);
  return clipPolyline(pixels, box).map((line) => line.map(toTenths));
}

/**
 * SVG path data, in the view's pixels, for the visible part of a line.
 * @param {View} view
 * @param {Point[]} points
 */
export const linePath = (view, points) => pathData(pixelLines(view, points));
