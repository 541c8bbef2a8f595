import { ALIGNMENT, COLUMNS_FORMAT } from '../../../core/src/places/columns.js';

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
