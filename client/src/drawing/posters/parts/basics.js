// A part is a drawing (`{ type, … }`), a list of parts, or a function from the trip's facts to a part.
import { MAP_CREDIT } from '#core/map';
import { findMiddle, rect, SHEET, shifted } from '../outlines';

export const fill = (d, color, opacity) => ({ type: 'path', d, fill: color, opacity });

export const stroke = (d, color, width = 1, more) => ({
  type: 'path',
  d,
  stroke: color,
  width,
  ...more,
});

export const paper = (color) => fill(rect(SHEET), color);

/** Blends `[color, opacity]` stops from the top down, or from the middle out. */
export const blend = (d, stops, direction = 'down') => ({ type: 'blend', d, stops, direction });

export const glow = (d, color, opacity) =>
  blend(
    d,
    [
      [color, opacity],
      [color, 0],
    ],
    'out',
  );

export const group = (options, ...children) => ({ type: 'group', ...options, children });

export const tilted = (degrees, box, ...children) =>
  group({ transform: `rotate(${degrees} ${findMiddle(box).join(' ')})` }, children);

export const placed = (x, y, scale, ...children) =>
  group({ transform: `translate(${x} ${y}) scale(${scale})` }, children);

/** A shadow made of layers, since the phone's SVG blur is slow and only at screen resolution. */
export const shadow = (box, radius = 0) =>
  [1, 2, 3, 4, 5, 6].map((step) => ({
    ...stroke(rect(shifted(box, step / 3, step * 0.9), radius), '#000000', step * 1.6),
    fill: '#000000',
    opacity: 0.035,
  }));

export const card = (box, color, radius = 0) => [
  shadow(box, radius),
  fill(rect(box, radius), color),
];

/** Text fitted to a box, as `fitText` does it. `align` and `valign` are 0, 0.5 or 1. */
export const words = (text, box, style) => ({
  type: 'words',
  text,
  box,
  font: 'plain',
  size: 12,
  ...style,
});

/** The title is the one text that changes after a poster is prepared. */
export const title = (box, style) => ({
  ...words('', box, { maxLines: 3, ...style }),
  type: 'title',
});

/** One of the trip's lines of text, by its name in `gatherFacts`. */
export const fact = (name, box, style) => (trip) =>
  words(trip[name], box, { minSize: 8, ...style });

export const SPACED = { font: 'strong', size: 12, spacing: 0.18, isUpperCase: true };

export const credit = (color, box = [20, 785, 560, 10]) =>
  words(`Map: ${MAP_CREDIT}`, box, { size: 5.5, color, opacity: 0.7 });

/** The small print that names a field. With an `align` of 1 it ends at `x`. */
export const label = (text, x, y, color, align = 0) =>
  words(text, [x - 200 * align, y, 200, 14], { ...SPACED, size: 9, color, align });
