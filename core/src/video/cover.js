import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { findBounds, toWorld, worldPixels } from '../map/index.js';

/** A cover is at most this many times as wide and as high as a view. */
export const MAX_COVER_SIZE = 1.4;
/** A cover shrinks by at most this much zoom. Any more, and its lines would visibly thin. */
export const MAX_COVER_ZOOM_OUT = 0.3;

function enclose(views) {
  const zoom = max(views.map((view) => view.zoom));
  const { left, top, right, bottom } = findBounds(
    views.flatMap((view) => [
      toWorld(view, { x: 0, y: 0 }),
      toWorld(view, { x: view.width, y: view.height }),
    ]),
  );
  const [width, height] = [right - left, bottom - top].map((side) => side * worldPixels(zoom));
  return { x: (left + right) / 2, y: (top + bottom) / 2, zoom, width, height };
}

/**
 * One view, the `cover`, that holds the first `count` of a moving camera's views. A map drawn once
 * for it serves them all, and is never enlarged.
 * @param {Iterable<View>} views At least one, all of one size. They are read only as far as needed.
 */
export function coverViews(views) {
  const held = [];
  for (const view of views) {
    const all = [...held, view];
    const { zoom, width, height } = enclose(all);
    const isTooLarge = Math.max(width / view.width, height / view.height) > MAX_COVER_SIZE;
    if (isTooLarge || zoom - min(all.map((it) => it.zoom)) > MAX_COVER_ZOOM_OUT) break;
    held.push(view);
  }
  return { cover: enclose(held), count: held.length };
}
