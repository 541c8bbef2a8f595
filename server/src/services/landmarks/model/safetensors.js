import { open, realpath } from 'node:fs/promises';
import path from 'node:path';

const HEADER_LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 1e7;

async function readBytes(file, position, length) {
  const handle = await open(file);
  try {
    return (await handle.read(Buffer.alloc(length), { position })).buffer;
  } finally {
    await handle.close();
  }
}

/** Says where in a safetensors file each tensor lies, without reading the weights. */
export async function indexWeights(link) {
  // The runtime refuses links that leave the folder, and the hub's own tools make such links.
  const file = await realpath(link);
  const headerLength = Number((await readBytes(file, 0, HEADER_LENGTH_BYTES)).readBigUInt64LE());
  if (headerLength > MAX_HEADER_BYTES) throw new Error(`${link} is not a safetensors file.`);
  const header = JSON.parse(await readBytes(file, HEADER_LENGTH_BYTES, headerLength));

  function locate(name) {
    if (header[name]?.dtype !== 'F32') throw new Error(`${link} has no 32-bit "${name}".`);
    const [start, end] = header[name].data_offsets;
    const offset = HEADER_LENGTH_BYTES + headerLength + start;
    return { file: path.basename(file), offset, length: end - start, shape: header[name].shape };
  }

  return {
    folder: path.dirname(file),
    has: (name) => name in header,
    locate,
    read: (name) => readBytes(file, locate(name).offset, locate(name).length),
  };
}
