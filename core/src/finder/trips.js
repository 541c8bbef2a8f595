import { learnHomes } from './homes.js';

const ENDING_SILENCE_DAYS = 3;
// Photos without GPS keep a trip going between two photos with GPS, but only for this long.
const MAX_DAYS_BETWEEN_FIXES = 14;

/** Runs of GPS photos away from home, each as its `first` and `last` index in the timeline. */
function runsAway(timeline) {
  const isHome = learnHomes(timeline);
  const runs = [];
  let run = null;
  let lastPhotoDay = -Infinity;
  timeline.forEach((moment, at) => {
    if (moment.entry.flaw) return;
    const hasEnded =
      moment.day - lastPhotoDay > ENDING_SILENCE_DAYS ||
      (run && moment.day - timeline[run.last].day > MAX_DAYS_BETWEEN_FIXES);
    lastPhotoDay = moment.day;
    if (hasEnded) run = null;
    if (!moment.position) return;
    if (isHome(moment)) run = null;
    else if (run) run.last = at;
    else runs.push((run = { first: at, last: at }));
  });
  return runs;
}

/** The trips in a timeline, as lists of moments. Photos without GPS join the trip of their day. */
export function tripsIn(timeline) {
  let taken = 0;
  return runsAway(timeline).map(({ first, last }) => {
    const joins = (at, edge) => timeline[at]?.day === timeline[edge].day && !timeline[at].position;
    let [start, end] = [first, last + 1];
    while (start > taken && joins(start - 1, first)) start -= 1;
    while (joins(end, last)) end += 1;
    taken = end;
    return timeline.slice(start, end);
  });
}
