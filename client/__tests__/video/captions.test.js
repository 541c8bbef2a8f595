import { layOutFrame, VIDEO_FORMATS } from '#core/video';
import { drawFigures, drawOpening } from '../../src/drawing/video/canvas/parts/captions';
import { sizePrint } from '../../src/drawing/video/canvas/parts/prints';

jest.mock('@expo/vector-icons/Ionicons', () => ({ font: { ionicons: 1 } }));

const FRAMES = Object.keys(VIDEO_FORMATS).map(layOutFrame);

/** The lines that `draw` sets, on a canvas whose letters are all 0.6 of their size wide. */
function recordLines(draw) {
  const lines = [];
  const nothing = () => {};
  const ctx = {
    ...{ beginPath: nothing, roundRect: nothing, fill: nothing, save: nothing, restore: nothing },
    measureText: (text) => ({ width: text.length * 0.6 * parseFloat(ctx.font) }),
    fillText: (text, x, y) => lines.push({ text, x, y, ...ctx.measureText(text) }),
  };
  draw(ctx);
  return lines;
}

describe.each([
  ['Our unforgettable honeymoon through the south of France and the north of Italy', ' '],
  ['Donaudampfschifffahrtsgesellschaft', ' '],
  ['東京から京都へ、そして大阪と神戸と広島をめぐる家族みんなの長い長い春休みの旅', ''],
  ['W'.repeat(80), ''],
])('the title %s', (title, betweenLines) => {
  const storyboard = { title, dates: '', figures: [] };

  function expectWhole(lines, { left, right, top, bottom }) {
    expect(lines.map(({ text }) => text).join(betweenLines)).toBe(title);
    const juts = ({ x, y, width }) =>
      x - width / 2 < left || x + width / 2 > right || y < top || y > bottom;
    expect(lines.filter(juts)).toEqual([]);
  }

  test('fits the closing card', () => {
    for (const { figures } of FRAMES) {
      const lines = recordLines((ctx) => drawFigures(ctx, storyboard, figures, 1));
      expectWhole(lines, figures);
    }
  });

  test('fits the sky', () => {
    for (const frame of FRAMES) {
      const lines = recordLines((ctx) => drawOpening(ctx, storyboard, frame, 170));
      expectWhole(lines, { left: 0, right: frame.width, top: 0, bottom: 170 });
    }
  });
});

test.each([
  [4, 3],
  [3, 2],
  [3, 4],
])('a photo of %i to %i takes a third of the frame or more', (width, height) => {
  for (const frame of FRAMES) {
    const print = sizePrint({ width, height }, frame.photos);
    expect((print.width * print.height) / (frame.width * frame.height)).toBeGreaterThan(1 / 3);
  }
});
