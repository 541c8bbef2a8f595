// A thread that reads files while the route's rules load. Reads are small and it has nothing
// else to do, so blocking ones are the quickest.
import fs from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { openSidecars, readMedia } from '#core/media';
import { describeCause } from './inputError.js';

// Files are read one by one, and most only at their head, so one buffer serves them all.
const head = new Uint8Array(128 * 1024);

/** Resolves to what `use` makes of the open file, which has a `size` and `read(offset, length)`. */
async function withFile(path, use) {
  const descriptor = fs.openSync(path);
  function read(offset, length) {
    const bytes = offset === 0 && length <= head.length ? head : new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  }
  try {
    return await use({ size: fs.fstatSync(descriptor).size, read });
  } finally {
    fs.closeSync(descriptor);
  }
}

async function readText({ name }, maxBytes) {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const decode = ({ size, read }) => legacyHookDecode(read(0, Math.min(maxBytes, size)));
  return withFile(name, decode).catch((cause) => {
    throw new Error(describeCause(cause), { cause });
  });
}

const sidecars = openSidecars(workerData.sidecars, readText);
const [read, unread] = [[], []];
for (const { name, path } of workerData.files) {
  await withFile(path, async (file) => {
    const reading = await sidecars.complete(path, await readMedia({ ...file, name }));
    read.push({ name, path, size: file.size, reading });
  }).catch((error) => unread.push({ file: name, reason: describeCause(error) }));
}
parentPort.postMessage({ read, unread, unreadSidecars: sidecars.skipped });
