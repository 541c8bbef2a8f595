import { hash } from 'node:crypto';
import { constants, createWriteStream, statSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import pRetry from 'p-retry';
import { fitsOnDisk } from '../../disk.js';

// A download is given up as hung when it takes this long over its next STEP_BYTES.
const PATIENCE_MS = 60_000;
const STEP_BYTES = 100_000;
const RETRIES = { retries: 2, minTimeout: 200 };

const PARTIAL_CONTENT = 206;
// Never truncated, so that two servers which share the folder only write the same bytes twice.
const WRITE_IN_PLACE = constants.O_WRONLY | constants.O_CREAT;

async function request(url, { headers, ...options }) {
  // Lengths and ranges must count the bytes of the file itself.
  const response = await fetch(url, {
    ...options,
    headers: { ...headers, 'Accept-Encoding': 'identity' },
  });
  if (!response.ok) throw new Error(`status ${response.status}`);
  return response;
}

/** Fetches what an earlier try left missing, and resolves to the part that is now whole. */
async function completePart(url, file, signal, onProgress) {
  const { headers } = await request(url, { method: 'HEAD', signal });
  const version = headers.get('etag') ?? headers.get('last-modified');
  const size = Number(headers.get('content-length'));
  // Named by version, so that the start of one file never gets the end of another.
  const part = `${file}.${hash('sha1', `${version} ${size}`)}.part`;
  const kept = version ? (statSync(part, { throwIfNoEntry: false })?.size ?? 0) : 0;
  if (!(await fitsOnDisk(path.dirname(file), size - kept))) throw new Error('the disk is too full');
  const range = kept > 0 && kept < size ? { Range: `bytes=${kept}-` } : {};

  const response = await request(url, { headers: range, signal });
  const start = response.status === PARTIAL_CONTENT ? kept : 0;
  async function* count(chunks) {
    let [received, reported] = [start, start];
    for await (const chunk of chunks) {
      yield chunk;
      received += chunk.length;
      if (received - reported < STEP_BYTES) continue;
      reported = received;
      onProgress(size ? received / size : 0);
    }
  }
  await pipeline(response.body, count, createWriteStream(part, { flags: WRITE_IN_PLACE, start }));
  return part;
}

async function removeParts(file) {
  const folder = path.dirname(file);
  const isPart = (name) => name.startsWith(path.basename(file)) && name.endsWith('.part');
  for (const name of (await readdir(folder)).filter(isPart)) {
    await rm(path.join(folder, name), { force: true });
  }
}

/**
 * Downloads `url`, going on from where an earlier download broke off. `file` appears only when it
 * is complete. `onProgress` is given the share that has arrived.
 */
export async function download(url, file, { onProgress, patienceMs = PATIENCE_MS } = {}) {
  async function tryOnce() {
    const hung = new AbortController();
    const timer = setTimeout(() => hung.abort(new Error('the hub stopped answering')), patienceMs);
    try {
      return await completePart(url, file, hung.signal, (share) => {
        timer.refresh();
        onProgress?.(share);
      });
    } catch (error) {
      const { message, code } = error.cause ?? error;
      throw new Error(`Could not download ${url}: ${message || code}.`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  await mkdir(path.dirname(file), { recursive: true });
  const part = await pRetry(tryOnce, RETRIES);
  await rename(part, file);
  await removeParts(file);
}
