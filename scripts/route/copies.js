import { createHash } from 'node:crypto';
import fs from 'node:fs';
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';

// The tags at a file's start can differ in one byte. Pixels that differ do so throughout.
const SAMPLES = [
  { share: 0, bytes: new Uint8Array(16 * 1024) },
  { share: 0.5, bytes: new Uint8Array(4 * 1024) },
  { share: 1, bytes: new Uint8Array(4 * 1024) },
];

function sampleHash({ path, size }) {
  const descriptor = fs.openSync(path);
  const hash = createHash('sha1');
  for (const { share, bytes } of SAMPLES) {
    const position = Math.floor(Math.max(0, size - bytes.length) * share);
    hash.update(bytes.subarray(0, fs.readSync(descriptor, bytes, { position })));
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
  const ordered = [...dated, ...undated];
  const firstBySize = new Map(ordered.toReversed().map((file) => [file.size, file]));
  const looseSizes = new Set(
    undated.filter((file) => firstBySize.get(file.size) !== file).map(({ size }) => size),
  );

  const firsts = new Map();
  const originals = new Map();
  for (const file of ordered) {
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
