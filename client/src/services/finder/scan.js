import { createEntry } from '#core/finder';
import { DAY_MS, HOUR_MS } from '#core/time';
import { listAssets, readAssets } from '../device/library';
import { loadDevicePlaces } from '../places';
import { openCache } from './cache';

const PAGE_SIZE = 200;
// Each report goes over all entries so far. Ever longer gaps between them keep the total linear.
const REPORT_GROWTH = 1.5;
// A range is in the local dates of the trip, and the library's times are instants.
const WIDEST_ZONE_MS = 14 * HOUR_MS;

const toInstants = (range) =>
  range && {
    from: Date.parse(range.startDate) - WIDEST_ZONE_MS,
    to: Date.parse(range.endDate) + DAY_MS + WIDEST_ZONE_MS,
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

/** What earlier scans read outside a range: it is never shown, but tells where home is. */
function entriesAround(range, cache) {
  const { from, to } = toInstants(range);
  const isOutside = (time) => time < from - DAY_MS || time > to + DAY_MS;
  return cache.entries().filter((entry) => isOutside(entry.wallClock ?? entry.utc));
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

  function report() {
    const listed = [...assets.values()].map(cache.entryOf).filter(Boolean);
    const around = range ? entriesAround(range, cache).filter(({ id }) => !assets.has(id)) : [];
    onFound({ entries: [...listed, ...around], assets, skipped: [...skipped], readBackTo });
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
