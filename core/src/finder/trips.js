import difference from 'lodash/difference.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import { distanceKm } from '../geo/index.js';
import { learnHomes } from './homes.js';
import { eachInSlices } from '../slices/index.js';

const ENDING_SILENCE_DAYS = 3;
// A trip outlasts this long without GPS, if it goes on in one region or a camera takes photos.
const MAX_DAYS_BETWEEN_FIXES = 14;
const REGION_KM = 200;

function goesOn(lastFix, fix, hasBeenSilent) {
  if (fix.day - lastFix.day > MAX_DAYS_BETWEEN_FIXES) return false;
  return !hasBeenSilent || distanceKm(lastFix.position, fix.position) <= REGION_KM;
}

/** Runs of GPS photos away from home, each as its `first` and `last` index in the timeline. */
function* findRunsAway(timeline, isHome) {
  const runs = [];
  let run = null;
  let lastPhotoDay = -Infinity;
  let hasBeenSilent = false;
  yield* eachInSlices(timeline, (moment, at) => {
    if (moment.entry.flaw) return;
    hasBeenSilent ||= moment.day - lastPhotoDay > ENDING_SILENCE_DAYS;
    lastPhotoDay = moment.day;
    if (!moment.position) return;
    if (isHome(moment)) run = null;
    else if (run && goesOn(timeline[run.last], moment, hasBeenSilent)) run.last = at;
    else runs.push((run = { first: at, last: at }));
    hasBeenSilent = false;
  });
  return runs;
}

/** A run's own days, as those of its earliest and latest fix. */
function measureDays(moments) {
  const days = moments.filter(({ position }) => position).map(({ day }) => day);
  return { firstDay: min(days), lastDay: max(days) };
}

/**
 * The trips in a timeline, oldest first. Each has its `moments`, and those without GPS from the day
 * `before` and the day `after`. `isHome` tests a moment that has a position.
 */
export function* findTrips(timeline) {
  const isHome = yield* learnHomes(timeline);
  const runs = yield* findRunsAway(timeline, isHome);
  const trips = [];
  let taken = 0;
  for (const [index, { first, last }] of runs.entries()) {
    const { firstDay, lastDay } = measureDays(timeline.slice(first, last + 1));
    const isOnItsDays = ({ day }) => day >= firstDay && day <= lastDay;
    const joins = (at) => timeline[at] && !timeline[at].position && isOnItsDays(timeline[at]);
    let [start, end] = [first, last + 1];
    while (start > taken && joins(start - 1)) start -= 1;
    while (joins(end)) end += 1;

    const limit = runs[index + 1]?.first ?? timeline.length;
    let [from, to] = [start, end];
    while (from > taken && timeline[from - 1].day >= firstDay - 1) from -= 1;
    while (to < limit && timeline[to].day <= lastDay + 1) to += 1;
    const moments = timeline.slice(start, end).filter(isOnItsDays);
    const around = difference(timeline.slice(from, to), moments).filter((each) => !each.position);
    const [before, after] = partition(around, ({ takenAt }) => takenAt < moments[0].takenAt);
    trips.push({ moments, before, after });
    taken = end;
    yield;
  }
  return { trips, isHome };
}
