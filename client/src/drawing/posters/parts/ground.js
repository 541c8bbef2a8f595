import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { parsePathData } from '#core/map';

// Land layers, the most specific first.
const LAYERS = ['glacier', 'urban', 'highland', 'desert', 'land'];

/** Where a layer's edges cross a row of the view, and whether each runs up or down. */
function findCrossings(shapes, row) {
  const crossings = [];
  for (const { rings, left, top, scale } of shapes) {
    const y = (row - top) / scale;
    for (const ring of rings) {
      for (let at = 0; at + 3 < ring.length; at += 2) {
        if (ring[at + 1] <= y === ring[at + 3] <= y) continue;
        const rise = ring[at + 3] - ring[at + 1];
        const x = ring[at] + ((y - ring[at + 1]) / rise) * (ring[at + 2] - ring[at]);
        crossings.push({ x: left + x * scale, turn: Math.sign(rise) });
      }
    }
  }
  return crossings;
}

/**
 * A function that names what lies at a point of the sheet: a layer, "water", or null within `reach`
 * of a shore. Each new row costs a pass over the map, so ask about few.
 */
export function groundFinder({ box: [left, top], coarseness }, tiles, reach) {
  const covers = LAYERS.map((layer) => {
    const shapes = tiles.map((tile) => ({
      ...tile,
      rings: parsePathData(tile.paths[layer], true),
    }));
    const crossingsAt = memoize((y) => findCrossings(shapes, (y - top) / coarseness));
    return (x, y) =>
      sumBy(crossingsAt(y), (it) => (it.x > (x - left) / coarseness ? it.turn : 0)) !== 0;
  });
  const isLand = covers[LAYERS.indexOf('land')];

  return (x, y) => {
    const around = [
      isLand(x - reach, y),
      isLand(x + reach, y),
      isLand(x, y - reach),
      isLand(x, y + reach),
    ];
    if (around.includes(!isLand(x, y))) return null;
    return isLand(x, y) ? LAYERS.find((_, layer) => covers[layer](x, y)) : 'water';
  };
}
