import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { readMedia, withoutLiveClips } from '#core/media';
import { describeCause } from './inputError.js';

const SAMPLE_BYTES = 16 * 1024;

// Reads are small and the process has nothing else to do, so blocking ones are the quickest.
function readAt(descriptor, offset, length) {
  const bytes = Buffer.allocUnsafe(length);
  return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
}

async function readFile(file) {
  const descriptor = fs.openSync(file.realPath);
  try {
    const { size } = fs.fstatSync(descriptor);
    const read = async (offset, length) => readAt(descriptor, offset, length);
    return { ...file, size, reading: await readMedia({ name: file.name, size, read }) };
  } finally {
    fs.closeSync(descriptor);
  }
}

/** The files that were `read`, each with its `reading`, and the `unread` with their reasons. */
export async function readFiles(files) {
  const read = [];
  const unread = [];
  for (const file of files) {
    await readFile(file).then(
      (result) => read.push(result),
      (error) => unread.push({ file: file.name, reason: describeCause(error) }),
    );
  }
  return { read: withoutLiveClips(read), unread };
}

function sampleHash({ realPath, size }) {
  const descriptor = fs.openSync(realPath);
  const hash = createHash('sha1');
  for (const share of [0, 0.5, 1]) {
    const offset = Math.floor(Math.max(0, size - SAMPLE_BYTES) * share);
    hash.update(readAt(descriptor, offset, SAMPLE_BYTES));
  }
  fs.closeSync(descriptor);
  return hash.digest('hex');
}

/** Parts read files from their copies. Only those alike in size and time are opened again. */
export function withoutCopies(files) {
  const likeness = ({ size, reading }) => `${size} ${reading.localTime} ${reading.utcTime}`;
  const counts = new Map();
  for (const file of files) counts.set(likeness(file), (counts.get(likeness(file)) ?? 0) + 1);

  const originals = new Map();
  const copies = [];
  for (const file of files) {
    const key = likeness(file) + (counts.get(likeness(file)) > 1 ? sampleHash(file) : '');
    const original = originals.get(key);
    if (original) copies.push({ file: file.name, reason: `It is a copy of ${original.name}.` });
    else originals.set(key, file);
  }
  return { originals: [...originals.values()], copies };
}
