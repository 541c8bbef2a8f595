// What Confirm tells about a pick, all of it worked out on this device.
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import { createEntry, dividePick, placesVisited } from '#core/finder';
import { applyEdit, buildRouteInSlices, createItem, createTrip } from '#core/route';
import { eachInSlices } from '#core/slices';
import { runInTurns } from '../../utils/runInTurns';
import { readAssets } from '../device/library';
import { loadDevicePlaces } from '../places';

/** Moves each of the `rest` that is a copy of a trip's photo to that trip, and returns the others. */
function* reuniteCopies(trips, rest) {
  const placed = trips.flatMap((trip) => trip.assets.map(({ item }) => ({ item, trip })));
  const items = keyBy(
    [...placed, ...rest].map(({ item }) => item),
    'id',
  );
  const route = yield* buildRouteInSlices({ ...createTrip({}), items });
  const findShot = ({ id }) => route.items[id].sameShotAs ?? id;
  const tripsByShot = new Map(placed.map(({ item, trip }) => [findShot(item), trip]));
  const [copies, others] = partition(rest, ({ item }) => tripsByShot.has(findShot(item)));
  for (const copy of copies) tripsByShot.get(findShot(copy.item)).assets.push(copy);
  return others;
}

function* divideAssets(assets, gazetteer) {
  const { zoneAt } = gazetteer;
  const now = Date.now();
  const entries = [];
  const byId = new Map();
  yield* eachInSlices(assets, (asset) => {
    const { localAssetId: id, reading, createdAt } = asset;
    const item = reading && createItem(reading, { id: `picked ${id}`, now, zoneAt });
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
  const hasChoice = trips.length >= (division.hasHome ? 1 : 2);
  const rest = hasChoice ? yield* reuniteCopies(trips, toAssets(division.rest)) : [];
  return { ...division, hasChoice, all, trips, rest, unreadable };
}

/**
 * Reads picked assets and finds the `trips` among them, as `dividePick` does. It
 * `hasChoice` if there are several, or days at home beside one. The assets come back
 * with their `reading`, so that Building need not read them again, and the `item` that each would be.
 */
export async function surveyPick(assets, { onProgress, signal }) {
  const unread = assets.filter(({ reading }) => !reading);
  const [gazetteer, { readings }] = await Promise.all([
    loadDevicePlaces(),
    readAssets(unread, { onProgress, signal }),
  ]);
  const fresh = new Map(readings.map((reading) => [reading.localAssetId, reading]));
  const read = assets.map((asset) => ({ reading: fresh.get(asset.localAssetId), ...asset }));
  return runInTurns(divideAssets(read, gazetteer), signal);
}

/**
 * What would become of surveyed assets in a trip, or without one in a new trip: those that it lacks
 * (`added`), how many of them would wait in the tray, and the `route`. Throws the edit's `Refusal`.
 */
export function* forecastTrip(assets, userId, trip = createTrip({ ownerId: userId })) {
  const readable = assets.filter(({ item }) => item);
  const items = readable.map(({ item }) => item);
  const route = yield* buildRouteInSlices(applyEdit(trip, { type: 'addItems', items }, userId));
  const added = readable.filter(({ item }) => route.items[item.id]);
  // The tray shows one picture of a stack.
  const waits = ({ stopId, sameShotAs }) => !stopId && !sameShotAs;
  const waitingCount = added.filter(({ item }) => waits(route.items[item.id])).length;
  return { added, repeatCount: items.length - added.length, waitingCount, route };
}
