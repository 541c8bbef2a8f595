/* global TextDecoder */
import KDBush from 'kdbush';

export const COLUMNS_FORMAT = 1;
export const ALIGNMENT = 8;
const ARRAY_TYPES = { Uint8Array, Uint16Array, Uint32Array, Int32Array };

/**
 * Opens a packed table without copying or parsing its rows. The file has the length of a JSON
 * header, that header, and then one typed array for each column.
 */
export function openColumns(packed) {
  const { buffer, byteOffset } = packed.byteOffset % ALIGNMENT ? Uint8Array.from(packed) : packed;
  const [headerLength] = new Uint32Array(buffer, byteOffset, 1);
  const header = new TextDecoder().decode(new Uint8Array(buffer, byteOffset + 4, headerLength));
  const { format, layout, values } = JSON.parse(header);
  if (format !== COLUMNS_FORMAT) throw new Error(`This place data has unknown format ${format}.`);

  const columnsStart = byteOffset + 4 + headerLength;
  const columns = layout.map(({ name, type, offset, length }) => [
    name,
    new ARRAY_TYPES[type](buffer, columnsStart + offset, length),
  ]);
  return { ...values, ...Object.fromEntries(columns) };
}

/** Returns a function that reads the nth of many texts, stored back to back as UTF-8. */
export function textReader(bytes, starts) {
  const decoder = new TextDecoder();
  return (at) => decoder.decode(bytes.subarray(starts[at], starts[at + 1]));
}

const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Opens a ready-made spatial index. Its table's rows lie in its order, and it holds their positions. */
export function openSpatialIndex(bytes) {
  const index = KDBush.from(new Uint8Array(bytes).buffer);
  const positionAt = (row) => ({
    lat: toMetre(index.coords[2 * row + 1]),
    lon: toMetre(index.coords[2 * row]),
  });
  return { index, positionAt };
}
