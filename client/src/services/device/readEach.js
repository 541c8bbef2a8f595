import pLimit from 'p-limit';
import { whileAwake } from './awake';

/**
 * Reads files or assets a few at a time. One that cannot be read is listed with its cause and stops
 * nothing; `signal` stops everything.
 */
export async function readEach(sources, read, { concurrency, onProgress, signal }) {
  const limit = pLimit(concurrency);
  const skipped = [];
  let done = 0;

  async function readOne(source) {
    if (signal?.aborted) return [];
    try {
      return [await read(source)];
    } catch (error) {
      skipped.push({ file: source.name, reason: error.message });
      return [];
    } finally {
      done += 1;
      if (!signal?.aborted) onProgress?.(done, sources.length);
    }
  }

  const results = await whileAwake(() =>
    Promise.all(sources.map((source) => limit(readOne, source))),
  );
  if (signal?.aborted) throw Object.assign(new Error('Cancelled.'), { name: 'AbortError' });
  return { results: results.flat(), skipped };
}
