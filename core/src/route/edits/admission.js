// Decides which items may enter a trip, whether they are added or brought back by Undo.
import { isNumberedPerPhone } from '../assets.js';
import { MAX_TRIP_ITEMS } from '../rules.js';
import { Refusal } from './refusal.js';
import { write } from './tables.js';

/**
 * A key that tells one photo or video from another. The time counts only where two phones can use
 * the same asset id, since a file's time can be found later, in its name or in a sidecar.
 * @param {Item} item
 */
export const identifyAsset = ({ localAssetId, wallClock, utc }) =>
  isNumberedPerPhone(localAssetId) ? `${localAssetId}/${wallClock ?? utc}` : localAssetId;

export const assetKey = (item) => `${item.addedBy}/${identifyAsset(item)}`;

/** The trip with `items` added, except those that it has already. Refuses to go over the limit. */
export function admit(trip, items) {
  const assets = new Set(Object.values(trip.items).map(assetKey));
  const added = [];
  for (const item of items) {
    const asset = assetKey(item);
    if (!assets.has(asset) && !trip.items[item.id]) added.push([item.id, item]);
    assets.add(asset);
  }
  const total = Object.keys(trip.items).length + added.length;
  if (total > MAX_TRIP_ITEMS) {
    const [limit, asked] = [MAX_TRIP_ITEMS, total].map((count) => count.toLocaleString('en-US'));
    const message = `A trip holds up to ${limit} photos and videos, and this would make ${asked}.`;
    throw new Refusal('TOO_MANY_ITEMS', message);
  }
  return write(trip, 'items', added);
}
