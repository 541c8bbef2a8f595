import { createHash } from 'node:crypto';
import fs from 'node:fs';
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';

const SAMPLE_BYTES = 16 * 1024;
const sample = new Uint8Array(SAMPLE_BYTES);

function sampleHash({ path, size }) {
  const descriptor = fs.openSync(path);
  const hash = createHash('sha1');
  for (const share of [0, 0.5, 1]) {
    const position = Math.floor(Math.max(0, size - SAMPLE_BYTES) * share);
    hash.update(sample.subarray(0, fs.readSync(descriptor, sample, { position })));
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
