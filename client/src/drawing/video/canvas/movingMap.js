import { toScreen } from '#core/map';
import { coverViews, MAX_COVER_SIZE } from '#core/video';
import { drawBasemap } from './parts/basemap';
import { createLayer, releaseLayer } from './parts/ink';

/** Fewer frames than this are quicker to draw one by one. */
const LEAST_FRAMES = 3;

/**
 * The base map under a moving camera. Its shapes are slow to draw, so they are drawn once for a run
 * of frames, and each frame copies its part. `viewsFrom(number)` gives the views from a frame on.
 */
export function createMovingMap({ atlas, style, frame, scale, viewsFrom }) {
  const sides = [frame.width, frame.height].map((side) => Math.ceil(side * scale * MAX_COVER_SIZE));
  const layer = createLayer(...sides, { alpha: false });
  layer.scale(scale, scale);
  let run = { first: 0, count: 0 };

  return {
    async draw(ctx, view, number) {
      if (number < run.first || number >= run.first + run.count) {
        run = { first: number, ...coverViews(viewsFrom(number)) };
        if (run.count >= LEAST_FRAMES) await drawBasemap(layer, run.cover, atlas, style);
      }
      if (run.count < LEAST_FRAMES) return drawBasemap(ctx, view, atlas, style);
      const { cover } = run;
      const { x, y } = toScreen(view, cover);
      const shrink = 2 ** (view.zoom - cover.zoom);
      const corner = [x - (cover.width * shrink) / 2, y - (cover.height * shrink) / 2];
      return ctx.drawImage(
        layer.canvas,
        ...corner,
        ...sides.map((side) => (side * shrink) / scale),
      );
    },
    release: () => releaseLayer(layer),
  };
}
