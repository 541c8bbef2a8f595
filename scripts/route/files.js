import { createHash } from 'node:crypto';
import fs from 'node:fs';
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';
import { openSidecars, readMedia, withoutLiveClips } from '#core/media';
import { describeCause } from './inputError.js';

const SAMPLE_BYTES = 16 * 1024;

// Files are read one by one, and most only at their head, so one buffer serves them all.
const head = new Uint8Array(128 * 1024);

// Reads are small and the process has nothing else to do, so blocking ones are the quickest.
function readAt(descriptor, offset, length, bytes = new Uint8Array(length)) {
  return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
}

async function readText({ name }, maxBytes) {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  let descriptor;
  try {
    descriptor = fs.openSync(name);
    return legacyHookDecode(
      readAt(descriptor, 0, Math.min(maxBytes, fs.fstatSync(descriptor).size)),
    );
  } catch (cause) {
    throw new Error(describeCause(cause), { cause });
  } finally {
    if (descriptor !== undefined) fs.closeSync(descriptor);
  }
}

async function readFile(file, sidecars) {
  const descriptor = fs.openSync(file.path);
  try {
    const { size } = fs.fstatSync(descriptor);
    const findRoom = (offset, length) => (offset === 0 && length <= head.length ? head : undefined);
    const read = async (offset, length) =>
      readAt(descriptor, offset, length, findRoom(offset, length));
    const own = await readMedia({ name: file.name, size, read });
    return { ...file, size, reading: await sidecars.complete(file.path, own) };
  } finally {
    fs.closeSync(descriptor);
  }
}

/** The files that were `read`, each with its `reading`, and the `unread` with their reasons. */
export async function readFiles(files, sidecarFiles) {
  const sidecars = openSidecars(sidecarFiles, readText);
  const read = [];
  const unread = [];
  for (const file of files) {
    await readFile(file, sidecars).then(
      (result) => read.push(result),
      (error) => unread.push({ file: file.name, reason: describeCause(error) }),
    );
  }
  return { read: withoutLiveClips(read), unread: [...unread, ...sidecars.skipped] };
}

function sampleHash({ path, size }) {
  const descriptor = fs.openSync(path);
  const hash = createHash('sha1');
  for (const share of [0, 0.5, 1]) {
    const offset = Math.floor(Math.max(0, size - SAMPLE_BYTES) * share);
    hash.update(readAt(descriptor, offset, SAMPLE_BYTES));
  }
  fs.closeSync(descriptor);
  return hash.digest('hex');
}

const readTime = ({ reading }) => reading.localTime ?? reading.utcTime;

/**
 * Parts read files from their copies. Only those alike in size and time are opened again. A copy may
 * lack the sidecar that gives the time, so a file without one is compared with all of its size.
 */
export function withoutCopies(files) {
  const [dated, undated] = partition(files, readTime);
  const likeness = (file) => `${file.size} ${readTime(file)}`;
  const counts = countBy(dated, likeness);
  const sizeCounts = countBy(files, 'size');
  const looseSizes = new Set(
    undated.map(({ size }) => size).filter((size) => sizeCounts[size] > 1),
  );

  const firsts = new Map();
  const originals = new Map();
  for (const file of [...dated, ...undated]) {
    if (!(counts[likeness(file)] > 1) && !looseSizes.has(file.size)) continue;
    const content = `${file.size} ${sampleHash(file)}`;
    const original = firsts
      .get(content)
      ?.find((first) => [null, readTime(first)].includes(readTime(file)));
    if (original) originals.set(file, original);
    else firsts.set(content, [...(firsts.get(content) ?? []), file]);
  }
  return {
    originals: files.filter((file) => !originals.has(file)),
    copies: Array.from(originals, ([file, { name }]) => ({
      file: file.name,
      reason: `It is a copy of ${name}.`,
    })),
  };
}
