// Three very different trips, with the names that a device gives their stops.
import { applyEdit, buildRoute, withPlaces } from '#core/route';
import { loadDevicePlaces } from './devicePlaces';
import { itemOf } from './trips';

/** Each visit is `[lat, lon, photos, mode by which it is reached]`, `hours` after the last. */
export async function travel(start, hours, visits) {
  const items = visits.flatMap(([lat, lon, photoCount], at) =>
    Array.from({ length: photoCount }, (_, photo) => {
      const time = Date.parse(start) + (at * hours * 60 + photo) * 60_000;
      return itemOf({ lat, lon, utcTime: new Date(time).toISOString() });
    }),
  );
  const empty = applyEdit(null, { type: 'createTrip', tripId: 'trip', status: 'draft' }, 'ana');
  let trip = applyEdit(empty, { type: 'addItems', items }, 'ana');
  for (const { lat, order, ref } of buildRoute(trip).stops.slice(1)) {
    const mode = visits.find((visit) => Math.abs(visit[0] - lat) < 1e-6)?.[3];
    const from = buildRoute(trip).stops[order - 1].ref;
    if (mode) trip = applyEdit(trip, { type: 'setMode', from, to: ref, mode }, 'ana');
  }
  return buildRoute(withPlaces(trip, (await loadDevicePlaces()).describe));
}

export const JOURNEYS = {
  'a city walk': () =>
    travel('2025-05-03T07:00:00Z', 1.5, [
      [48.8584, 2.2945, 3],
      [48.8606, 2.3376, 4, 'walking'],
      [48.8532, 2.3691, 2, 'walking'],
      [48.8809, 2.3828, 1, 'walking'],
      [48.8867, 2.3431, 3, 'walking'],
    ]),
  'a road trip': () =>
    travel('2025-09-26T18:00:00Z', 24, [
      [37.7793, -122.4192, 2],
      [36.6002, -121.8947, 1],
      [35.2828, -120.6596, 1],
      [34.4208, -119.6982, 2],
      [34.0537, -118.2428, 3],
      [33.8303, -116.5453, 1],
      [36.1699, -115.1398, 3],
      [37.2982, -113.0263, 2],
      [37.6283, -112.1677, 1],
      [36.9147, -111.4558, 2],
      [36.0579, -112.1431, 5],
      [35.1983, -111.6513, 1],
      [34.8697, -111.761, 2],
      [33.4484, -112.074, 1],
    ]),
  // The most photographed places are reached from a little-photographed one nearby.
  'a trip round the world': () =>
    travel('2025-11-20T12:00:00Z', 72, [
      [51.5072, -0.1276, 2],
      [40.7357, -74.1724, 1],
      [40.758, -73.9855, 4, 'walking'],
      [19.4326, -99.1332, 2],
      [-12.0464, -77.0428, 1],
      [-13.532, -71.9675, 4, 'bus'],
      [-33.4489, -70.6693, 1],
      [-36.8485, 174.7633, 1],
      [-38.1368, 176.2497, 3],
      [-33.8688, 151.2093, 2],
      [35.6762, 139.6503, 1],
      [35.0116, 135.7681, 5, 'train'],
      [13.7563, 100.5018, 2],
      [28.6139, 77.209, 1],
      [27.1751, 78.0421, 3, 'train'],
      [30.0444, 31.2357, 2],
      [41.9028, 12.4964, 1],
      [48.8566, 2.3522, 2],
      [51.5073, -0.1276, 1, 'train'],
    ]),
};
