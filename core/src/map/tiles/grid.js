import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import { toScreen, toWorld, worldPixels } from '../projection.js';

// A tile's address is `{ z, x, y }`, with 2^z tiles each way. Data exists on the levels below.
// A view draws tiles of its own zoom, which are cut from the data.

/** `extent` is the side of a tile in the whole units in which its shapes are stored. */
export const DATA_LEVELS = [
  { z: 0, extent: 1024 },
  { z: 2, extent: 1024 },
  { z: 4, extent: 1024 },
  { z: 6, extent: 1024 },
  { z: 8, extent: 4096 },
];

/** How far a data tile's shapes run past its edges, as a share of its side. */
export const DATA_MARGIN = 1 / 64;

const TILES_ACROSS_PACK = 16;

/** @ {{ z, x, y }} address */
export const tileKey = ({ z, x, y }) => `${z}-${x}-${y}`;

/**
 * The name of the pack (the file) that contains a data tile.
 * @param {{ z, x, y }} address
 */
export const findPack = ({ z, x, y }) =>
  tileKey({ z, x: Math.floor(x / TILES_ACROSS_PACK), y: Math.floor(y / TILES_ACROSS_PACK) });

/**
 * The tile that contains a point.
 * @param {Point} point
 * @param {number} z The tile's level.
 */
export function tileAt({ x, y }, z) {
  const count = 2 ** z;
  const row = clamp(Math.floor(y * count), 0, count - 1);
  return { z, x: Math.floor((x - Math.floor(x)) * count), y: row };
}

/**
 * The data tiles that a tile can be cut from, the finest first.
 * @param {{ z, x, y }} address
 */
export const listSources = ({ z, x, y }) =>
  DATA_LEVELS.filter((level) => level.z <= z)
    .map((level) => ({ ...level, x: x >> (z - level.z), y: y >> (z - level.z) }))
    .reverse();

/**
 * The tiles that cover a view, about 512 px each. `copy` tells the world's repeats apart.
 * @param {View} view
 */
export function tilesCovering(view) {
  const z = Math.max(0, Math.round(view.zoom) - 1);
  const count = 2 ** z;
  const first = toWorld(view, { x: 0, y: 0 });
  const last = toWorld(view, { x: view.width, y: view.height });
  const between = (from, to) => range(Math.floor(from * count), Math.ceil(to * count), 1);
  return between(Math.max(0, first.y), Math.min(1, last.y)).flatMap((y) =>
    between(first.x, last.x).map((column) => {
      const copy = Math.floor(column / count);
      const corner = toScreen(view, { x: column / count, y: y / count });
      const size = worldPixels(view.zoom) / count;
      return { z, x: column - copy * count, y, copy, left: corner.x, top: corner.y, size };
    }),
  );
}

/**
 * The packs that cover the points and a tile's width around them, the coarsest first.
 * @param {Point[]} points
 */
export function packsAround(points) {
  // A long route has thousands of points, and those of one tile need the same packs.
  const count = 2 ** DATA_LEVELS.at(-1).z;
  const apart = uniqBy(points, ({ x, y }) => Math.floor(x * count) * count + Math.floor(y * count));
  const names = new Set();
  for (const { z } of DATA_LEVELS) {
    const steps = [-1 / 2 ** z, 1 / 2 ** z];
    for (const { x, y } of apart) {
      for (const east of steps) {
        for (const south of steps) names.add(findPack(tileAt({ x: x + east, y: y + south }, z)));
      }
    }
  }
  return [...names];
}
