import fc from 'fast-check';
import { toScreen, toWorld } from '#core/map';
import { coverViews, MAX_COVER_SIZE, MAX_COVER_ZOOM_OUT } from '#core/video';

const START = { x: 0.99, y: 0.4, zoom: 9, width: 400, height: 700 };

/** The views of a camera that moves by `[east, south, zoom]` in each frame. */
function follow(steps) {
  const views = [START];
  for (const [east, south, closer] of steps) {
    const last = views[views.length - 1];
    views.push({
      ...last,
      ...toWorld(last, { x: 200 + east, y: 350 + south }),
      zoom: last.zoom + closer,
    });
  }
  return views;
}

test('a cover holds each of its views whole, is never enlarged, and keeps to its limits', () => {
  const pixels = fc.integer({ min: -90, max: 90 });
  const step = fc.tuple(
    pixels,
    pixels,
    pixels.map((n) => n / 500),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }).map(follow), (views) => {
      const { cover, count } = coverViews(views);
      expect(count).toBeGreaterThan(0);
      expect(Math.max(cover.width / 400, cover.height / 700)).toBeLessThanOrEqual(MAX_COVER_SIZE);
      for (const view of views.slice(0, count)) {
        const first = toScreen(cover, toWorld(view, { x: 0, y: 0 }));
        const last = toScreen(cover, toWorld(view, { x: 400, y: 700 }));
        const margins = [first.x, first.y, cover.width - last.x, cover.height - last.y];
        expect(Math.min(...margins)).toBeGreaterThan(-0.001);
        expect(cover.zoom).toBeGreaterThanOrEqual(view.zoom);
        expect(cover.zoom - view.zoom).toBeLessThanOrEqual(MAX_COVER_ZOOM_OUT);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a slow pan shares one cover for many frames, and a jump for none', () => {
  expect(coverViews(follow(Array(99).fill([3, 0, 0]))).count).toBe(54);
  expect(coverViews(follow([[300, 0, 0]])).count).toBe(1);
});
