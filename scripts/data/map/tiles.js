import GeoJSONVT from 'geojson-vt';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import {
  AREA_LAYERS,
  DATA_LEVELS,
  DATA_MARGIN,
  LABEL_KINDS,
  LINE_LAYERS,
  tileAt,
  tileKey,
} from '#core/map';
import { grown, linesWithin, nested, thinned, within, without } from './polygons.js';
import { NO_RELIEF } from './relief.js';
import { exactLand } from './shore.js';

const FINEST = DATA_LEVELS.at(-1);

// A level is on screen from half a zoom above its own to half a zoom above the next level's.
const zoomsOf = ({ z }) => [z + 0.5, z === FINEST.z ? Infinity : z + 2.5];

// Natural Earth's towns stop short of the true shore by about this many units of the finest tiles.
const URBAN_SHORTFALL = 24;

// A slope's outline may move this far, and a smaller patch of shade is dropped, in tile units.
const SHADE = { tolerance: 1.6, leastArea: 30 };

/** How far, in tile units, a shore may be moved. Bytes go where travellers zoom in. */
function shoreTolerance(level, labels) {
  const has = (...kinds) => labels.some(({ kind }) => kinds.includes(kind));
  if (level !== FINEST) return has('city', 'landmark') || level.z < 6 ? 1 : 2.5;
  if (has('city', 'landmark')) return 2;
  return has('town') ? 6 : 36;
}

function prepareShapes(level, raw, labels) {
  const shore = shoreTolerance(level, labels);
  const loose = level === FINEST ? Math.max(shore / 2, 9) : 1.4 * shore;
  const [rough, sea] = [raw.land, raw.sea].map((rings) => thinned(rings, shore, 6 * shore ** 2));
  const lakes = nested(thinned(raw.lake, level === FINEST ? 1.5 * shore : shore, 30 * loose ** 2));
  const land = without(level === FINEST ? exactLand(level, sea, rough) : rough, lakes);
  const urban = level === FINEST ? grown(thinned(raw.urban, loose), URBAN_SHORTFALL) : raw.urban;

  // Natural Earth's shapes are coarser than the shore, and would spill into the sea.
  const shapes = { land };
  for (const layer of ['shade', 'deepShade']) {
    shapes[layer] = within(thinned(raw[layer], SHADE.tolerance, SHADE.leastArea), land);
  }
  for (const layer of AREA_LAYERS) {
    const rings = layer === 'urban' ? urban : raw[layer];
    shapes[layer] ??= within(thinned(rings, 1.5 * loose, 10 * loose ** 2), land);
  }
  for (const layer of LINE_LAYERS) shapes[layer] = thinned(raw[layer], loose);
  return { ...shapes, river: linesWithin(shapes.river, land) };
}

/** A function that cuts one tile of a level: `{ shapes, labels }`, or null for open sea. */
export function createTileCutter(level, { layers, traceRelief, labels: allLabels }) {
  const { z, extent } = level;
  const options = { maxZoom: z + 1, extent, buffer: extent * DATA_MARGIN, tolerance: 0.3 };
  const slicers = mapValues(
    layers,
    (features) => new GeoJSONVT({ type: 'FeatureCollection', features }, options),
  );
  const [fromZoom, toZoom] = zoomsOf(level);
  const labelsByTile = groupBy(allLabels, (label) => tileKey(tileAt(label, z)));

  return function cutTile(address) {
    const { x, y } = address;
    const here = labelsByTile[tileKey(address)] ?? [];
    const raw = mapValues(
      slicers,
      (slicer) => slicer.getTile(z, x, y)?.features.flatMap((it) => it.geometry) ?? [],
    );
    const relief = raw.land.length > 0 ? traceRelief(address) : NO_RELIEF;
    const shapes = prepareShapes(level, { ...raw, ...relief }, here);
    const labels = here
      .filter(({ kind, minZoom }) => minZoom < toZoom && !(LABEL_KINDS[kind].maxZoom < fromZoom))
      .map((label) => ({ ...label, x: (label.x % 1) * 2 ** z - x, y: label.y * 2 ** z - y }));
    return shapes.land.length + labels.length > 0 ? { shapes, labels } : null;
  };
}
