import { open, stat } from 'node:fs/promises';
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
export async function indexWeights(file) {
  const headerLength = Number((await readBytes(file, 0, HEADER_LENGTH_BYTES)).readBigUInt64LE());
  if (headerLength > MAX_HEADER_BYTES) throw new SyntaxError('It is not a safetensors file.');
  const header = JSON.parse(await readBytes(file, HEADER_LENGTH_BYTES, headerLength));
  const dataStart = HEADER_LENGTH_BYTES + headerLength;
  const dataLength = Math.max(...Object.values(header).map((it) => it.data_offsets?.[1] ?? 0));
  if ((await stat(file)).size !== dataStart + dataLength) {
    throw new SyntaxError('It is not as long as its header says.');
  }

  function locate(name) {
    if (header[name]?.dtype !== 'F32') throw new Error(`${file} has no 32-bit "${name}".`);
    const [start, end] = header[name].data_offsets;
    const offset = dataStart + start;
    return { file: path.basename(file), offset, length: end - start, shape: header[name].shape };
  }

  return {
    has: (name) => name in header,
    locate,
    read: (name) => readBytes(file, locate(name).offset, locate(name).length),
  };
}
