import { createItem } from '../route/items.js';

/**
 * What the Finder keeps of a photo or video: an Item with a `flaw`, which is 'screenshot',
 * 'undated' or null.
 * @param {object} reading What the file or the photo library says.
 * @param {{ savedAt: ?number, zoneAt: Function }} context The day in its name, or else
 *   `savedAt`, stands in for a missing capture time, so that the entry is listed with the days around it.
 */
export function createEntry(reading, { savedAt, zoneAt }) {
  // Entries are kept for good, so the device's clock, which may be slow, has no say in them.
  const context = { id: reading.localAssetId, now: Infinity, zoneAt };
  const { deviceId, ...item } = createItem(reading, context);
  const isDated = item.wallClock !== null || item.utc !== null;
  const standIn = item.namedDay
    ? { wallClock: Date.parse(`${item.namedDay}T12:00Z`) }
    : { utc: savedAt };
  return {
    ...item,
    ...(!isDated && standIn),
    flaw: (reading.isScreenshot && 'screenshot') || (isDated ? null : 'undated'),
  };
}
