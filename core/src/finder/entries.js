import { createItem } from '../route/items.js';
import { orderMoments } from '../route/moments.js';
import { createTrip } from '../route/trip.js';
import { DAY_MS, localDay } from '../time/index.js';

/**
 * What the Finder keeps of a photo or video: an Item with a `flaw`, which is 'screenshot',
 * 'undated' or null.
 * @param {object} reading What the file or the photo library says.
 * @param {{ savedAt: ?number, zoneAt: Function }} context `savedAt` stands in for a
 *   missing capture time, so that the entry is listed with the days around it.
 */
export function createEntry(reading, { savedAt, zoneAt }) {
  // Entries are kept for good, so the device's clock, which may be slow, has no say in them.
  const context = { id: reading.localAssetId, now: Infinity, zoneAt };
  const { deviceId, ...item } = createItem(reading, context);
  const isDated = item.wallClock !== null || item.utc !== null;
  return {
    ...item,
    utc: isDated ? item.utc : savedAt,
    flaw: (reading.isScreenshot && 'screenshot') || (isDated ? null : 'undated'),
  };
}

/**
 * Entries in time order as moments: `{ entry, takenAt, day, position }`. Instants are worked out,
 * and bad GPS fixes dropped, by the same rules as in a route.
 */
export function listMoments(entries) {
  // An asset's id can be any text, so the entries are keyed by their index in the list.
  const moments = orderMoments({ ...createTrip({}), items: entries }).filter(
    (s) => s.takenAt !== null,
  );
  let timeZone = moments.find((moment) => moment.position)?.position.timeZone ?? 'UTC';
  return moments.map(({ item, takenAt, wallClock, position }) => {
    timeZone = position?.timeZone ?? timeZone;
    const isOwnClock = wallClock !== null && (!position || item.offsetMinutes === null);
    const day = isOwnClock ? Math.floor(wallClock / DAY_MS) : localDay(takenAt, timeZone);
    return { entry: item, takenAt, day, position: item.flaw ? null : position };
  });
}
