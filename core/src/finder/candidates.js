import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { DAY_MS, dateOfDay } from '../time/index.js';
import { passesThrough } from './places.js';
import { eachInSlices, finish } from '../slices/index.js';
import { buildTimeline, roughTime } from './timeline.js';
import { findTrips } from './trips.js';

// One photo far from home is as often a friend's, or a bad fix, as a trip.
const MIN_UNASKED_PHOTOS = 2;
// It takes months of photos to tell home from away.
const UNSETTLED_MS = 90 * DAY_MS;

/**
 * @typedef {object} Candidate
 * @property {string} id
 * @property {'trip' | 'dates' | 'rest'} kind A trip, all photos of a range, or what is in neither.
 * @property {?string} startDate
 * @property {?string} endDate
 * @property {object[]} moments Its own photos, in time order.
 * @property {{ entry: object, reason: string }[]} offered Photos that the user may want with it.
 * @property {?{ startDate: string, endDate: string }} whole The trip's dates, if a range cuts it.
 */

const dayOfDate = (date) => Date.parse(date) / DAY_MS;

function measureDates(moments) {
  if (moments.length === 0) return { startDate: null, endDate: null };
  let [first, last] = [Infinity, -Infinity];
  for (const { day } of moments) {
    first = Math.min(first, day);
    last = Math.max(last, day);
  }
  return { startDate: dateOfDay(first), endDate: dateOfDay(last) };
}

const makeCandidate = (kind, moments, { offered = [], whole = null } = {}) => ({
  id: `${kind} ${moments[0]?.entry.id ?? ''}`,
  ...{ kind, moments, offered, whole },
  ...measureDates(moments),
});

const offer = (entry, reason) => ({ entry, reason: entry.flaw ?? reason });

/** A trip as a candidate, where `moments` are those of its own that the search asked for. */
function describeTrip(trip, moments) {
  const adjoining = (side, reason, edge) =>
    moments.at(edge) === trip.moments.at(edge) ? side.map(({ entry }) => offer(entry, reason)) : [];
  return makeCandidate('trip', moments, {
    offered: [...adjoining(trip.before, 'dayBefore', 0), ...adjoining(trip.after, 'dayAfter', -1)],
    whole: moments.length < trip.moments.length ? measureDates(trip.moments) : null,
  });
}

const surveys = new WeakMap();

/** Finds all trips in a library. This is slow and the same for every search, so it is cached. */
function* surveyLibrary(entries) {
  if (!surveys.has(entries)) {
    const timeline = yield* buildTimeline(entries);
    surveys.set(entries, { timeline, ...(yield* findTrips(timeline)) });
  }
  return surveys.get(entries);
}

function* keepInRange(moments, range) {
  if (!range) return moments;
  const [first, last] = [dayOfDate(range.startDate), dayOfDate(range.endDate)];
  const kept = [];
  yield* eachInSlices(moments, (each) => each.day >= first && each.day <= last && kept.push(each));
  return kept;
}

/** The moments that none of the trips holds or offers, each with why. Those at home come last. */
function* listStrays({ timeline, isHome }, trips) {
  const taken = new Set();
  for (const { moments, offered } of trips) {
    yield* eachInSlices([...moments, ...offered], ({ entry }) => taken.add(entry));
  }
  const [strays, atHome] = [[], []];
  yield* eachInSlices(timeline, (moment) => {
    if (taken.has(moment.entry)) return;
    if (moment.position && isHome(moment)) atHome.push(offer(moment.entry, 'home'));
    else strays.push(offer(moment.entry, moment.position ? 'lone' : 'placeless'));
  });
  return strays.concat(atHome);
}

/**
 * `findCandidates` as a generator, which yields wherever the screen may take a turn.
 * @param {object[]} entries
 * @param {object} [search]
 */
export function* searchLibrary(entries, { place, range, readBackTo, gazetteer } = {}) {
  const survey = yield* surveyLibrary(entries);
  const fewestFixes = place || range ? 1 : MIN_UNASKED_PHOTOS;
  const trips = [];
  for (const trip of survey.trips) {
    const moments = yield* keepInRange(trip.moments, range);
    const isWanted =
      moments.filter(({ position }) => position).length >= fewestFixes &&
      (!readBackTo || moments[0].takenAt - readBackTo >= UNSETTLED_MS) &&
      (!place || (yield* passesThrough(moments, place, gazetteer)));
    if (isWanted) trips.unshift(describeTrip(trip, moments));
    yield;
  }
  if (readBackTo) return trips;

  const all = range ? yield* keepInRange(survey.timeline, range) : [];
  const hasLeftovers = all.length > trips.reduce((count, trip) => count + trip.moments.length, 0);
  const rest = entries
    .filter((entry) => roughTime(entry) === null)
    .map((entry) => offer(entry))
    .concat(place || range ? [] : yield* listStrays(survey, trips));
  return [
    ...trips,
    ...(hasLeftovers ? [makeCandidate('dates', all)] : []),
    ...(rest.length > 0 ? [makeCandidate('rest', [], { offered: rest })] : []),
  ];
}

/**
 * The trips in a photo library, newest first, and then what they leave over.
 * @param {object[]} entries From `createEntry`.
 * @param {object} [search]
 * @param {object} [search.place] A search result. Keeps whole trips that pass through it.
 * @param {{ startDate: string, endDate: string }} [search.range] Cuts trips to these local dates.
 * @param {number} [search.readBackTo] During a scan, the oldest instant read so far. Holds back
 *   the trips that the rest could still change.
 * @param {object} [search.gazetteer] Needed with `place`.
 * @returns {Candidate[]}
 */
export const findCandidates = (entries, search) => finish(searchLibrary(entries, search));

/**
 * Several candidates as one, in which no photo comes twice.
 * @param {Candidate[]} candidates
 * @returns {Candidate}
 */
export function combineCandidates(candidates) {
  if (candidates.length === 1) return candidates[0];
  const moments = uniq(candidates.flatMap((each) => each.moments));
  const own = new Set(moments.map(({ entry }) => entry));
  const offered = candidates.flatMap((each) => each.offered).filter(({ entry }) => !own.has(entry));
  moments.sort((a, b) => a.takenAt - b.takenAt);
  return makeCandidate('trip', moments, { offered: uniqBy(offered, 'entry') });
}
