import { clipPolygon, clipPolyline } from 'lineclip';
import reject from 'lodash/reject.js';
import { pathData } from '../paths.js';
import { project } from '../projection.js';
import { DATA_LEVELS, DATA_MARGIN } from './grid.js';
import { AREA_LAYERS, decodeTile, LINE_LAYERS } from './pack.js';

/** The side of a drawn tile, in the units of its paths. */
export const PATH_EXTENT = 4096;

// Neighbours overlap by this share of their side, so no hairline shows between them.
const OVERLAP = 1 / 256;
// Corners are rounded over so short a stretch that both sides of a data tile's edge agree.
const ROUNDING = DATA_MARGIN / 4;

const ANTARCTIC_Y = project({ lat: -60, lon: 0 }).y;
// A trip round the world shows more than the projection has, so Antarctica runs on below its edge.
const FAR_SOUTH = 4 * PATH_EXTENT;

/** The data has Antarctica's ice shelves as bare land. */
function withIceShelves(shapes, { y: row, z, extent }) {
  const isAntarctic = (ring) => ring.every(([, y]) => (row + y / extent) / 2 ** z > ANTARCTIC_Y);
  return {
    ...shapes,
    glacier: [...reject(shapes.glacier, isAntarctic), ...shapes.land.filter(isAntarctic)],
  };
}

function isNear(shape, [left, top, right, bottom]) {
  let sides = 0b1111;
  for (let at = 0; at < shape.length && sides; at++) {
    const x = shape[at][0];
    const y = shape[at][1];
    sides &= (x < left) | ((x > right) << 1) | ((y < top) << 2) | ((y > bottom) << 3);
  }
  return sides === 0;
}

/** Chaikin's corner cutting, taking at most `reach` off either end of a segment. */
function cutCorners(shape, reach, isRing) {
  const cut = isRing ? [] : [shape[0]];
  for (let at = 0; at < shape.length - (isRing ? 0 : 1); at++) {
    const [x, y] = shape[at];
    const [toX, toY] = shape[(at + 1) % shape.length];
    const share = Math.min(0.25, reach / Math.hypot(toX - x, toY - y));
    const [dx, dy] = [(toX - x) * share, (toY - y) * share];
    cut.push([x + dx, y + dy], [toX - dx, toY - dy]);
  }
  if (!isRing) cut.push(shape[shape.length - 1]);
  return cut;
}

function clipAll(shapes, box, isRing) {
  const near = shapes.filter((shape) => isNear(shape, box));
  return isRing
    ? near.map((ring) => clipPolygon(ring, box)).filter((ring) => ring.length > 2)
    : near.flatMap((line) => clipPolyline(line, box));
}

/**
 * Cuts the tile at `address` out of a data tile's bytes: `{ paths, labels }`, with labels at
 * points of the world. Data that is much enlarged gets round corners.
 */
export function cutTile(address, source, bytes) {
  const depth = address.z - source.z;
  const side = source.extent / 2 ** depth;
  const left = address.x * side - source.x * source.extent;
  const top = address.y * side - source.y * source.extent;
  const boxWith = (by) => [left - by, top - by, left + side + by, top + side + by];
  const box = boxWith(side * OVERLAP);
  const surroundings = boxWith(source.extent * DATA_MARGIN);
  // Decoded anew for each cut: keeping all those points makes garbage collection stall the screen.
  const { shapes: stored, labels } = decodeTile(bytes, (shape) => isNear(shape, surroundings));
  const shapes = withIceShelves(stored, source);
  const isFinest = source.z === DATA_LEVELS[DATA_LEVELS.length - 1].z;
  const roundings = depth < (isFinest ? 1 : 2) ? 0 : Math.min(depth, 3);

  function rounded(layer, isRing) {
    if (roundings === 0) return shapes[layer];
    let near = clipAll(shapes[layer], surroundings, isRing);
    for (let pass = 0; pass < roundings; pass++) {
      const reach = (source.extent * ROUNDING) / 2 ** pass;
      near = near.map((shape) => cutCorners(shape, reach, isRing));
    }
    return near;
  }

  const paths = {};
  const scale = PATH_EXTENT / side;
  const southEdge = (2 ** source.z - source.y) * source.extent;
  const toPath = (point) => [
    Math.round((point[0] - left) * scale),
    point[1] >= southEdge ? FAR_SOUTH : Math.round((point[1] - top) * scale),
  ];
  function add(layer, lines, isRing) {
    const data = pathData(clipAll(lines, box, isRing).map((line) => line.map(toPath)));
    if (data) paths[layer] = data;
  }

  for (const layer of AREA_LAYERS) {
    const rings = rounded(layer, true);
    add(layer, rings, true);
    if (layer === 'land')
      add(
        'coast',
        rings.map((ring) => [...ring, ring[0]]),
        false,
      );
  }
  for (const layer of LINE_LAYERS) add(layer, rounded(layer, false), false);

  const liesWithin = ({ x, y }) =>
    Math.floor((x * source.extent - left) / side) === 0 &&
    Math.floor((y * source.extent - top) / side) === 0;
  const inWorld = (label) => ({
    ...label,
    x: (source.x + label.x) / 2 ** source.z,
    y: (source.y + label.y) / 2 ** source.z,
  });
  return { paths, labels: labels.filter(liesWithin).map(inWorld) };
}
