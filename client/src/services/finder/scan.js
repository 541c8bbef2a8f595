import { createEntry } from '#core/finder';
import { eachInSlices } from '#core/slices';
import { DAY_MS } from '#core/time';
import { runInTurns } from '../../utils/runInTurns';
import { listAssets, readAssets } from '../device/library';
import { loadDevicePlaces } from '../places';
import { openCache } from './cache';

const PAGE_SIZE = 200;
// Each report goes over all entries so far. Ever longer gaps between them keep the total linear.
const REPORT_GROWTH = 1.5;
// The weeks around a range show whether it cuts a trip short, and where home is.
const MARGIN_MS = 31 * DAY_MS;

const toInstants = (range) =>
  range && {
    from: Date.parse(range.startDate) - MARGIN_MS,
    to: Date.parse(range.endDate) + DAY_MS + MARGIN_MS,
  };

/** Reads a page's uncached assets into the cache, and resolves to those that were unreadable. */
async function readNew(page, cache, { signal, onRead }) {
  const { zoneAt } = await loadDevicePlaces();
  const fresh = new Map(page.filter((a) => !cache.entryOf(a)).map((a) => [a.localAssetId, a]));
  const { readings, skipped } = await readAssets([...fresh.values()], {
    signal,
    onProgress: (done) => onRead(page.length - fresh.size + done),
  });
  for (const reading of readings) {
    const asset = fresh.get(reading.localAssetId);
    cache.put(asset, createEntry(reading, { savedAt: asset.createdAt, zoneAt }));
  }
  return skipped;
}

/**
 * The entries of the listed assets. With a range, also what earlier scans read outside it, which is
 * never shown but tells where home is.
 */
function* collectEntries(assets, range, cache) {
  const entries = [];
  yield* eachInSlices([...assets.values()], (asset) => {
    const entry = cache.entryOf(asset);
    if (entry) entries.push(entry);
  });
  if (!range) return entries;
  const { from, to } = toInstants(range);
  const isOutside = (time) => time !== null && (time < from || time > to);
  yield* eachInSlices(cache.entries(), (entry) => {
    if (isOutside(entry.wallClock ?? entry.utc) && !assets.has(entry.id)) entries.push(entry);
  });
  return entries;
}

/**
 * Reads the photo library, or only a `range` of dates, newest first and on this device alone.
 * `onFound` gets `{ entries, assets (by id), skipped, readBackTo }` as the scan goes on and when it
 * ends, however it ends. `readBackTo` is null once everything is read.
 */
export async function scanLibrary({ range, signal, onProgress, onFound }) {
  const cache = await openCache();
  const assets = new Map();
  const skipped = [];
  let readBackTo = Date.now();
  let reportedCount = 0;

  async function report() {
    const entries = await runInTurns(collectEntries(assets, range, cache));
    onFound({ entries, assets, skipped: [...skipped], readBackTo });
    reportedCount = assets.size;
    return cache.save();
  }

  try {
    let after;
    do {
      const page = await listAssets({ after, limit: PAGE_SIZE, ...toInstants(range) });
      const onRead = (done) => onProgress({ done: assets.size + done, total: page.total });
      skipped.push(...(await readNew(page.assets, cache, { signal, onRead })));
      onRead(page.assets.length);
      for (const asset of page.assets) {
        assets.set(asset.localAssetId, asset);
        readBackTo = Math.min(readBackTo, asset.createdAt ?? Infinity);
      }
      after = page.next;
      if (after !== null && assets.size >= reportedCount * REPORT_GROWTH) await report();
    } while (after !== null);
    readBackTo = null;
    if (!range) cache.keepOnly(assets);
  } finally {
    await report();
  }
}
