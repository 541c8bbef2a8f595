import { layoutOf } from '../layout.js';
import { MAX_TRIP_ITEMS } from '../rules.js';
import { cameraKey } from '../trip.js';
import { dropEmptyStops, keepRemains } from './keeping.js';
import { Refusal } from './refusal.js';
import { erase, put, write } from './tables.js';
import { closeUndo } from './undo.js';

// Android numbers assets per phone, so an asset's id is only telling together with its time.
const assetKey = (item) => `${item.addedBy}/${item.localAssetId}/${item.wallClock ?? item.utc}`;

export function requireItem(trip, itemId) {
  if (!trip.items[itemId]) throw new Refusal('ITEM_GONE', 'That photo is no longer in the trip.');
}

export function addItems(trip, { items }, by) {
  const assets = new Set(Object.values(trip.items).map(assetKey));
  const added = [];
  for (const each of items) {
    // A spread would give each item a shape of its own in V8, which halves the route's speed.
    const item = Object.assign({}, each, { addedBy: by });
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
  // Undoing a removal after its photo was added again would double the photo.
  return closeUndo(write(trip, 'items', added), null, by);
}

export function removeItems(trip, { itemIds }) {
  const edited = layoutOf(trip).stops.filter((stop) => trip.keptStops[stop.id]);
  const removed = ['items', 'holds', 'favorites', 'landmarks'].reduce(
    (next, table) => erase(next, table, itemIds),
    keepRemains(trip, edited, itemIds),
  );
  return dropEmptyStops(removed);
}

export function setFavorite(trip, { itemId, isFavorite }) {
  requireItem(trip, itemId);
  return put(trip, 'favorites', itemId, isFavorite);
}

export function setCover(trip, { itemId }) {
  requireItem(trip, itemId);
  return put(trip, 'details', 'coverItemId', itemId);
}

export const shiftClock = (trip, edit) =>
  put(trip, 'clockShifts', cameraKey(edit), edit.minutes || undefined);
