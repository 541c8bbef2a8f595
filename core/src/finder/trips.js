import { learnHomes } from './homes.js';

const ENDING_SILENCE_DAYS = 3;
// A camera without GPS can carry a trip across a silence of the phone's, but not for ever.
const MAX_DAYS_BETWEEN_FIXES = 14;

/** Runs of fixes away from home, as the places in the timeline of their `first` and `last`. */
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

/** The trips in a timeline, each a list of moments. What has no GPS joins on the trip's days. */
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
