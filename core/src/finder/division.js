import { nearestBy } from '../route/sorted.js';
import { DAY_MS } from '../time/index.js';
import { searchLibrary } from './candidates.js';
import { roughTime } from './timeline.js';

// A photo without GPS that is further than this from every trip was not taken on one.
const JOINS_WITHIN_MS = 3 * DAY_MS;
// Trips nearer together than this may well be the parts of one long journey.
const SEPARATE_AFTER_MS = 30 * DAY_MS;

/**
 * Divides picked photos into the trips that they hold, as a generator like `searchLibrary`. Each
 * entry ends up in exactly one place. Returns `trips` (candidates, oldest first, each with its
 * `entries`), the `rest`, whether that `hasHome` photos, and whether the trips `areFarApart`.
 * @param {object[]} entries From `createEntry`.
 */
export function* dividePick(entries) {
  const candidates = yield* searchLibrary(entries);
  const trips = candidates
    .filter(({ kind }) => kind === 'trip')
    .map((trip) => ({ ...trip, entries: trip.moments.map(({ entry }) => entry) }))
    .reverse();
  const edges = trips.flatMap((trip) =>
    [trip.moments[0], trip.moments.at(-1)].map(({ takenAt }) => ({ takenAt, trip })),
  );
  const strays = new Map(
    candidates.flatMap(({ offered }) => offered.map(({ entry, reason }) => [entry, reason])),
  );
  for (const trip of trips) for (const entry of trip.entries) strays.delete(entry);
  const rest = [];
  for (const entry of strays.keys()) {
    const time = entry.lat === null ? roughTime(entry) : null;
    const edge = time !== null && nearestBy(edges, 'takenAt', time);
    const joins = edge && Math.abs(edge.takenAt - time) <= JOINS_WITHIN_MS;
    (joins ? edge.trip.entries : rest).push(entry);
  }
  const gapBefore = (at) => trips[at].moments[0].takenAt - trips[at - 1].moments.at(-1).takenAt;
  return {
    trips,
    rest,
    hasHome: [...strays.values()].includes('home'),
    areFarApart: trips.some((_, at) => at > 0 && gapBefore(at) > SEPARATE_AFTER_MS),
  };
}
