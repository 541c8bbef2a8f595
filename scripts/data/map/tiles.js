import Clipper from 'clipper-lib';
import GeoJSONVT from 'geojson-vt';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import simplify from 'simplify-js';
import {
  AREA_LAYERS,
  DATA_LEVELS,
  DATA_MARGIN,
  LABEL_KINDS,
  LINE_LAYERS,
  tileAt,
  tileKey,
} from '#core/map';

const { ClipType, PolyFillType, PolyType } = Clipper;
const FINEST = DATA_LEVELS.at(-1);

// A level is on screen from half a zoom above its own to half a zoom above the next level's.
const zoomsOf = ({ z }) => [z + 0.5, z === FINEST.z ? Infinity : z + 2.5];

const toClipper = (shapes) => shapes.map((shape) => shape.map(([X, Y]) => ({ X, Y })));
const fromClipper = (shapes) => shapes.map((shape) => shape.map(({ X, Y }) => [X, Y]));

function combine(operation, subject, other, { areLines = false, otherFill } = {}) {
  if (subject.length === 0) return [];
  const clipper = new Clipper.Clipper();
  clipper.AddPaths(toClipper(subject), PolyType.ptSubject, !areLines);
  clipper.AddPaths(toClipper(other), PolyType.ptClip, true);
  const result = areLines ? new Clipper.PolyTree() : [];
  clipper.Execute(operation, result, PolyFillType.pftNonZero, otherFill ?? PolyFillType.pftNonZero);
  return fromClipper(areLines ? Clipper.Clipper.OpenPathsFromPolyTree(result) : result);
}

/** How far, in tile units, a shore may be moved. Bytes go where travellers zoom in. */
function shoreTolerance(level, labels) {
  const isSettled = labels.some(({ kind }) => kind === 'town' || kind === 'city');
  if (level !== FINEST) return isSettled || level.z < 6 ? 0.8 : 1.6;
  if (labels.some(({ kind }) => kind === 'landmark' || kind === 'city')) return 2;
  return isSettled ? 6 : 24;
}

function thin(shapes, tolerance, leastArea) {
  return shapes
    .filter(
      (shape) => !leastArea || Math.abs(Clipper.Clipper.Area(toClipper([shape])[0])) >= leastArea,
    )
    .map((shape) =>
      simplify(
        shape.map(([x, y]) => ({ x, y })),
        tolerance,
        true,
      ),
    )
    .map((shape) => shape.map(({ x, y }) => [x, y]));
}

function shapesOf(level, raw, labels) {
  const shore = shoreTolerance(level, labels);
  const loose = level === FINEST ? Math.max(shore, 4) : 1;
  const lakes = thin(raw.lake, loose, 40 * loose ** 2);
  const land = combine(ClipType.ctDifference, thin(raw.land, shore, 4 * shore ** 2), lakes, {
    otherFill: PolyFillType.pftEvenOdd,
  });
  // Natural Earth's shapes are coarser than the shore, and would spill into the sea.
  const onLand = (shapes, areLines) => combine(ClipType.ctIntersection, shapes, land, { areLines });
  const shapes = { land };
  for (const layer of AREA_LAYERS)
    shapes[layer] ??= onLand(thin(raw[layer], 1.5 * loose, 8 * loose ** 2));
  for (const layer of LINE_LAYERS) shapes[layer] = thin(raw[layer], loose);
  return { ...shapes, river: onLand(shapes.river, true) };
}

/** Every tile of a level that is not open sea: `{ address, shapes, labels }`. */
export function tilesOf(level, layers, allLabels) {
  const { z, extent } = level;
  const options = { maxZoom: z + 1, extent, buffer: extent * DATA_MARGIN, tolerance: 0.3 };
  const slicers = mapValues(
    layers,
    (features) => new GeoJSONVT({ type: 'FeatureCollection', features }, options),
  );
  const [fromZoom, toZoom] = zoomsOf(level);
  const labelsByTile = groupBy(allLabels, (label) => tileKey(tileAt(label, z)));
  const tiles = [];
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const address = { z, x, y };
      const here = labelsByTile[tileKey(address)] ?? [];
      const raw = mapValues(
        slicers,
        (slicer) => slicer.getTile(z, x, y)?.features.flatMap((it) => it.geometry) ?? [],
      );
      const shapes = shapesOf(level, raw, here);
      const labels = here
        .filter(({ kind, minZoom }) => minZoom < toZoom && !(LABEL_KINDS[kind].maxZoom < fromZoom))
        .map((label) => ({ ...label, x: (label.x % 1) * 2 ** z - x, y: label.y * 2 ** z - y }));
      if (shapes.land.length + labels.length > 0) tiles.push({ address, shapes, labels });
    }
  }
  return tiles;
}
