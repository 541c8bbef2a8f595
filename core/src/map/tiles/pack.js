import { PbfReader, PbfWriter } from 'pbf';
import { LABEL_KINDS } from '../labels.js';

// A pack is its format, then a list of tiles: a key and the tile's bytes. A tile is a list of
// shapes for each layer, then a list of labels. Lists start with their length, numbers are
// varints, and each point of a shape is the step from the point before.

const FORMAT = 2;
const LABEL_EXTENT = 2 ** 14;
const KINDS = Object.keys(LABEL_KINDS);

export const AREA_LAYERS = ['land', 'desert', 'highland', 'glacier', 'shade', 'deepShade', 'urban'];
export const LINE_LAYERS = ['river', 'region', 'rail', 'road', 'highway', 'border'];
const LAYERS = [...AREA_LAYERS, ...LINE_LAYERS];

function writeList(writer, list, writeOne) {
  writer.writeVarint(list.length);
  list.forEach(writeOne);
}

function readList(reader, readOne) {
  const list = [];
  for (let left = reader.readVarint(); left > 0; left--) list.push(readOne());
  return list;
}

/** Labels lie at `x`, `y` from 0 to 1 in the tile. Shapes are lists of `[x, y]` in its units. */
function encodeTile({ shapes, labels }) {
  const writer = new PbfWriter();
  let last = [0, 0];
  const writePoint = (point) => {
    writer.writeSVarint(point[0] - last[0]);
    writer.writeSVarint(point[1] - last[1]);
    last = point;
  };
  for (const layer of LAYERS) {
    writeList(writer, shapes[layer] ?? [], (shape) => writeList(writer, shape, writePoint));
  }
  writeList(writer, labels, ({ kind, minZoom, x, y, text, sightKind }) => {
    writer.writeVarint(KINDS.indexOf(kind));
    writer.writeVarint(Math.round(minZoom * 8));
    writer.writeVarint(Math.floor(x * LABEL_EXTENT));
    writer.writeVarint(Math.floor(y * LABEL_EXTENT));
    writer.writeString(text);
    writer.writeString(sightKind ?? '');
  });
  return writer.finish();
}

/**
 * A tile's `{ shapes, labels }`.
 * @param {Uint8Array} bytes From `openPack`.
 * @param {Function} [isWanted] Which shapes to keep.
 */
export function decodeTile(bytes, isWanted = () => true) {
  const reader = new PbfReader(bytes);
  let [x, y] = [0, 0];
  const readPoint = () => [(x += reader.readSVarint()), (y += reader.readSVarint())];
  function readShape() {
    const shape = readList(reader, readPoint);
    return isWanted(shape) && shape;
  }
  const readShapes = () => readList(reader, readShape).filter(Boolean);
  return {
    shapes: Object.fromEntries(LAYERS.map((layer) => [layer, readShapes()])),
    labels: readList(reader, () => ({
      kind: KINDS[reader.readVarint()],
      minZoom: reader.readVarint() / 8,
      x: reader.readVarint() / LABEL_EXTENT,
      y: reader.readVarint() / LABEL_EXTENT,
      text: reader.readString(),
      sightKind: reader.readString() || undefined,
    })),
  };
}

/**
 * The bytes of a pack.
 * @param {Array} tiles Pairs of `[key, { shapes, labels }]`.
 */
export function encodePack(tiles) {
  const writer = new PbfWriter();
  writer.writeVarint(FORMAT);
  writeList(writer, tiles, ([key, tile]) => {
    writer.writeString(key);
    writer.writeBytes(encodeTile(tile));
  });
  return writer.finish();
}

/**
 * A map from each tile's key to its bytes, which stay undecoded until they are drawn.
 * @param {Uint8Array} bytes
 */
export function openPack(bytes) {
  const reader = new PbfReader(bytes);
  const format = reader.readVarint();
  if (format !== FORMAT) throw new Error(`This map data has format ${format}, not ${FORMAT}.`);
  return new Map(readList(reader, () => [reader.readString(), reader.readBytes()]));
}
