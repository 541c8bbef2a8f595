import { applyEdit, createItem, buildRoute, withPlaces } from '#core/route';
import { loadGazetteer } from '../../server/src/services/places.js';
import { describeSuggestions } from './suggestions.js';

const OWNER = 'owner';

const gazetteer = await loadGazetteer();

/** Ids in a list are any text, so the trip gets safe ones of its own, which sort as those do. */
function numbered(items) {
  return [...items]
    .sort((a, b) => (a.id > b.id) - (a.id < b.id))
    .map((item, at) => ({
      tripItemId: `i${String(at).padStart(5, '0')}`,
      localAssetId: item.id,
      name: item.id,
      ...item,
    }));
}

function assembleTrip(items, { zoneAt, describe }) {
  const now = Date.now();
  const byMember = new Map();
  for (const item of items) {
    const member = item.addedBy ?? OWNER;
    if (!byMember.has(member)) byMember.set(member, []);
    const context = { id: item.tripItemId, deviceId: member, now, zoneAt };
    byMember.get(member).push(createItem(item, context));
  }
  let trip = applyEdit(null, { type: 'createTrip', tripId: 'trip', status: 'draft' }, OWNER);
  for (const [member, added] of byMember) {
    trip = applyEdit(trip, { type: 'addItems', items: added }, member);
  }
  return withPlaces(trip, describe);
}

const iso = (instant) =>
  instant === null ? null : new Date(instant).toISOString().replace('.000Z', 'Z');

// What is printed of each part of the route. Its instants become ISO 8601.
const PRINTED = {
  trip: 'title startDate endDate distanceKm stopCount countryCount dayCount',
  stop: 'id name lat lon city countryCode timeZone arriveAt departAt dayIndex order',
  leg: 'fromStopId toStopId mode distanceKm',
  item: 'localAssetId kind takenAt lat lon placement stopId',
};

function printer(part) {
  const keys = PRINTED[part].split(' ');
  return (record) =>
    Object.fromEntries(
      keys.map((key) => [key, key.endsWith('At') ? iso(record[key]) : record[key]]),
    );
}

/**
 * The route of `--read` items as the command prints it, with the `repeats` that it left out and the
 * `route` that it printed from.
 */
export async function routeItems(items, { findsPaths }) {
  const given = numbered(items);
  const trip = assembleTrip(given, gazetteer);
  const { suggestions, likelyModes, likelyStopIds } = describeSuggestions(trip);
  const route = findsPaths
    ? (await import('./legPaths.js')).withFoundPaths(buildRoute(trip), likelyModes)
    : buildRoute(trip);
  const printItem = printer('item');
  return {
    trip: printer('trip')(route),
    stops: route.stops.map(printer('stop')),
    legs: route.legs.map((leg, at) => ({
      ...printer('leg')(leg),
      likelyMode: likelyModes[at],
      ...(findsPaths && { path: leg.path }),
    })),
    items: Object.values(route.items).map((item) => ({
      ...printItem(item),
      ...(item.sameShotAs && { sameShotAs: route.items[item.sameShotAs].localAssetId }),
      ...(likelyStopIds.has(item.id) && { likelyStopId: likelyStopIds.get(item.id) }),
    })),
    suggestions,
    route,
    repeats: given
      .filter(({ tripItemId }) => !route.items[tripItemId])
      .map(({ id }) => ({ file: id, reason: 'It is listed twice.' })),
  };
}
