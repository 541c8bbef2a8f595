import { VIDEO_FORMATS } from './options.js';

/** Everything is laid out in points, of which the frame's short side has this many. */
const SHORT_SIDE = 400;

const box = (left, top, right, bottom) => ({ left, top, right, bottom });

// `focus` is where a stop's pin rests, with its name below. The tall format keeps clear of the
// strips at the top and bottom that short-video apps cover with their own controls.
const LAYOUTS = {
  '9:16': {
    focus: { x: 200, y: 512 },
    photos: box(12, 76, 388, 488),
    figures: box(24, 468, 376, 596),
    overviews: [box(52, 110, 348, 430)],
    nameWidth: 340,
    topLine: 96,
  },
  '4:5': {
    focus: { x: 200, y: 388 },
    photos: box(12, 14, 388, 368),
    figures: box(24, 350, 376, 474),
    overviews: [box(52, 50, 348, 314)],
    nameWidth: 340,
    topLine: 40,
  },
  '1:1': {
    focus: { x: 200, y: 300 },
    photos: box(12, 12, 388, 282),
    figures: box(24, 258, 376, 378),
    overviews: [box(52, 40, 348, 228)],
    nameWidth: 340,
    topLine: 34,
  },
  '16:9': {
    focus: { x: 146, y: 190 },
    photos: box(280, 16, 698, 384),
    figures: box(24, 248, 330, 372),
    overviews: [box(376, 52, 656, 348), box(64, 44, 648, 220)],
    nameWidth: 250,
    topLine: 34,
  },
};

/**
 * A format's size in points, and where things stand in it.
 * @param {string} aspect A key of `VIDEO_FORMATS`.
 */
export function layOutFrame(aspect) {
  const { width, height } = VIDEO_FORMATS[aspect];
  const scale = SHORT_SIDE / Math.min(width, height);
  return { width: width * scale, height: height * scale, ...LAYOUTS[aspect] };
}
