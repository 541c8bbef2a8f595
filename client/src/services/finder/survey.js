// What Confirm tells about a pick, all of it worked out on this device.
import { createEntry, dividePick, eachInSlices, placesVisited } from '#core/finder';
import { applyEdit, buildRoute, createItem, createTrip } from '#core/route';
import { runInTurns } from '../../utils/runInTurns';
import { loadDeviceId } from '../device/deviceId';
import { readAssets } from '../device/library';
import { loadDevicePlaces } from '../places';

function* divideAssets(assets, gazetteer, deviceId) {
  const { zoneAt } = gazetteer;
  const now = Date.now();
  const entries = [];
  const byId = new Map();
  yield* eachInSlices(assets, (asset) => {
    const { localAssetId: id, reading, createdAt } = asset;
    const item = reading && createItem(reading, { id: `picked ${id}`, deviceId, now, zoneAt });
    byId.set(id, { ...asset, item });
    if (reading) entries.push(createEntry(reading, { savedAt: createdAt, zoneAt }));
  });
  const all = [...byId.values()];
  const toAssets = (some) => some.map(({ id }) => byId.get(id));
  const division = yield* dividePick(entries);
  const trips = [];
  for (const trip of division.trips) {
    const { id, startDate, endDate } = trip;
    const { title } = placesVisited(trip, gazetteer);
    trips.push({ id, title, startDate, endDate, assets: toAssets(trip.entries) });
    yield;
  }
  const unreadable = all.filter(({ item }) => !item);
  return { ...division, all, trips, rest: toAssets(division.rest), unreadable };
}

/**
 * Reads picked assets and finds the `trips` among them, as `dividePick` does. The assets come back
 * with their `reading`, so that Building need not read them again, and the `item` that each would be.
 */
export async function surveyPick(assets, { onProgress, signal }) {
  const unread = assets.filter(({ reading }) => !reading);
  const [gazetteer, deviceId, { readings }] = await Promise.all([
    loadDevicePlaces(),
    loadDeviceId(),
    readAssets(unread, { onProgress, signal }),
  ]);
  const fresh = new Map(readings.map((reading) => [reading.localAssetId, reading]));
  const read = assets.map((asset) => ({ reading: fresh.get(asset.localAssetId), ...asset }));
  return runInTurns(divideAssets(read, gazetteer, deviceId), signal);
}

/**
 * What would become of surveyed assets in a trip, or without one in a new trip: those that it lacks
 * (`added`), how many of them would wait in the tray, and the `route`. Throws the edit's `Refusal`.
 */
export function forecastTrip(assets, userId, trip = createTrip({ ownerId: userId })) {
  const readable = assets.filter(({ item }) => item);
  const items = readable.map(({ item }) => item);
  const route = buildRoute(applyEdit(trip, { type: 'addItems', items }, userId));
  const added = readable.filter(({ item }) => route.items[item.id]);
  const waitingCount = added.filter(({ item }) => !route.items[item.id].stopId).length;
  return { added, repeatCount: items.length - added.length, waitingCount, route };
}
