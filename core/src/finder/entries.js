import { createItem } from '../route/items.js';
import { orderMoments } from '../route/moments.js';
import { createTrip } from '../route/trip.js';
import { DAY_MS, localDay } from '../time/index.js';

/**
 * What the Finder keeps of a reading: a trip's item, and `flaw` ('screenshot' or 'undated') for
 * what is no travel photo. Without a capture time, `savedAt` lets it be shown among its days.
 */
export function createEntry(reading, { savedAt, now, zoneAt }) {
  const { deviceId, ...item } = createItem(reading, { id: reading.localAssetId, now, zoneAt });
  const isDated = item.wallClock !== null || item.utc !== null;
  return {
    ...item,
    utc: isDated ? item.utc : savedAt,
    flaw: (reading.isScreenshot && 'screenshot') || (isDated ? null : 'undated'),
  };
}

/**
 * Entries in time order as moments: `{ entry, takenAt, day, position }`. Their instants, and which
 * fixes to believe, follow the route's own rules.
 */
export function listMoments(entries) {
  // An asset's id is any text, so positions serve as keys.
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
