import { DAY_MS, dateOfDay } from '../time/index.js';
import { listMoments } from './entries.js';
import { passesThrough } from './places.js';
import { tripsIn } from './trips.js';

// A single photo far from home is often a friend's or a bad GPS fix, and not a trip.
const MIN_UNASKED_PHOTOS = 2;
// It takes months of photos to tell home from away.
const UNSETTLED_MS = 90 * DAY_MS;

const dayOfDate = (date) => Date.parse(date) / DAY_MS;

function makeCandidate(moments, isAllDates = false) {
  let [first, last] = [Infinity, -Infinity];
  for (const { day } of moments) [first, last] = [Math.min(first, day), Math.max(last, day)];
  return {
    id: `${isAllDates ? 'dates' : 'trip'} ${moments[0].entry.id}`,
    isAllDates,
    startDate: dateOfDay(first),
    endDate: dateOfDay(last),
    moments,
  };
}

const surveys = new WeakMap();

/** Finds all trips in a library. This is slow and the same for every search, so it is cached. */
function surveyLibrary(entries) {
  if (!surveys.has(entries)) {
    const timeline = listMoments(entries);
    surveys.set(entries, { timeline, allTrips: tripsIn(timeline) });
  }
  return surveys.get(entries);
}

function rangeFilter(range) {
  if (!range) return (moments) => moments;
  const [first, last] = [dayOfDate(range.startDate), dayOfDate(range.endDate)];
  return (moments) => moments.filter(({ day }) => day >= first && day <= last);
}

/**
 * The trips in a photo library, newest first, as `{ id, startDate, endDate, moments }`.
 * @param {object[]} entries From `createEntry`.
 * @param {object} [search]
 * @param {object} [search.place] A search result. Keeps the whole trips that pass through it.
 * @param {{ startDate, endDate }} [search.range] Cuts trips to these local dates. If some photos of
 *   those dates are in no trip, a last candidate, marked `isAllDates`, has all photos of the dates.
 * @param {number} [search.readBackTo] During a scan, the oldest instant read so far. Trips that
 *   older photos could still change are left out.
 * @param {object} [search.gazetteer] Needed with `place`.
 */
export function findCandidates(entries, { place, range, readBackTo, gazetteer } = {}) {
  const { timeline, allTrips } = surveyLibrary(entries);
  const inRange = rangeFilter(range);
  const fewestFixes = place || range ? 1 : MIN_UNASKED_PHOTOS;
  const trips = allTrips
    .map(inRange)
    .filter((moments) => moments.filter(({ position }) => position).length >= fewestFixes)
    .filter((moments) => !place || passesThrough(moments, place, gazetteer))
    .filter((moments) => !readBackTo || moments[0].takenAt - readBackTo >= UNSETTLED_MS)
    .reverse();

  const all = range && !readBackTo ? inRange(timeline) : [];
  const hasLeftovers = all.length > trips.reduce((count, trip) => count + trip.length, 0);
  return [
    ...trips.map((moments) => makeCandidate(moments)),
    ...(hasLeftovers ? [makeCandidate(all, true)] : []),
  ];
}
