import fs from 'node:fs';
import { crc32 } from 'node:zlib';
import KDBush from 'kdbush';
import sortBy from 'lodash/sortBy.js';
import { ALIGNMENT, COLUMNS_FORMAT } from '../../../core/src/places/columns.js';
import { MATCH_BITS } from '../../../core/src/places/nameKeys.js';

const INDEX_NODE_SIZE = 32;

const padding = (length) => (ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT;

/** The bytes that `openColumns` reads. Typed arrays become columns, and all else is JSON. */
export function packColumns(table) {
  const layout = [];
  const values = {};
  const chunks = [];
  let offset = 0;
  for (const [name, value] of Object.entries(table)) {
    if (!ArrayBuffer.isView(value)) {
      values[name] = value;
      continue;
    }
    const { buffer, byteOffset, byteLength, length } = value;
    layout.push({ name, type: value.constructor.name, offset, length });
    chunks.push(Buffer.from(buffer, byteOffset, byteLength), Buffer.alloc(padding(byteLength)));
    offset += byteLength + padding(byteLength);
  }
  const header = Buffer.from(JSON.stringify({ format: COLUMNS_FORMAT, layout, values }));
  const spaces = Buffer.alloc(padding(4 + header.length), ' ');
  const headerLength = Buffer.from(Uint32Array.of(header.length + spaces.length).buffer);
  return Buffer.concat([headerLength, header, spaces, ...chunks]);
}

/** Where each of many lists begins when they are stored back to back, and where the last ends. */
export function listStarts(lists) {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, at) => (starts[at + 1] = starts[at] + list.length));
  return starts;
}

/** The two columns that `textReader` reads. */
export function textColumns(texts) {
  const encoded = texts.map((text) => Buffer.from(text));
  return [new Uint8Array(Buffer.concat(encoded)), listStarts(encoded)];
}

/** Sorts rows as their spatial index does, so that the index's coordinates serve as theirs. */
export function indexRows(places) {
  const index = new KDBush(places.length, INDEX_NODE_SIZE, Float32Array);
  for (const { lat, lon } of places) index.add(lon, lat);
  index.finish();
  const rows = Array.from(index.ids, (at) => places[at]);
  index.ids.set([...rows.keys()]);
  return { rows, spatialIndex: new Uint8Array(index.data) };
}

/** The columns that `openNameKeys` reads, from each row's list of `[key, match]`. */
export function keyColumns(keysByRow) {
  const unsorted = keysByRow.flatMap((own, row) =>
    own.map(([key, match]) => ({ key, target: (row << MATCH_BITS) + match })),
  );
  const entries = sortBy(unsorted, 'key');
  const [keys, keyStarts] = textColumns(entries.map(({ key }) => key));
  return { keys, keyStarts, keyTargets: Uint32Array.from(entries, ({ target }) => target) };
}

/** Packs a table with a `checksum`, by which stored trips learn that their names are out of date. */
export const packWithChecksum = (table) =>
  packColumns({ ...table, checksum: crc32(packColumns(table)).toString(36) });

const inProject = (file) => new URL(`../../../${file}`, import.meta.url);

export const readPacked = (file) => fs.readFileSync(inProject(file));

export function writePacked(file, table) {
  const bytes = packWithChecksum(table);
  fs.writeFileSync(inProject(file), bytes);
  console.log(`${file}: ${(bytes.length / 1e6).toFixed(1)} MB`);
}
