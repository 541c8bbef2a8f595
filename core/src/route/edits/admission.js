// What lets an item into a trip, whether it is added or an Undo brings it back.
import { MAX_TRIP_ITEMS } from '../rules.js';
import { Refusal } from './refusal.js';
import { write } from './tables.js';

// Android numbers assets per phone, so an asset's id is only telling together with its time.
export const identifyAsset = (item) => `${item.localAssetId}/${item.wallClock ?? item.utc}`;

const assetKey = (item) => `${item.addedBy}/${identifyAsset(item)}`;

/** The trip with those of the items whose assets it lacks. */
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
