import { orderMoments } from '../route/moments.js';
import { byInstant, countUpTo, putInOrder } from '../route/sorted.js';
import { createTrip } from '../route/trip.js';
import { DAY_MS, localDay } from '../time/index.js';
import { eachInSlices, finish } from '../slices/index.js';

const BATCH = 1000;
// Clocks in two zones differ by up to 26 hours, so a photo's neighbours can be two dates away.
const CONTEXT_DAYS = 2;

export const roughTime = (entry) => entry.wallClock ?? entry.utc;

/** The dated entries as one list for each date that their clocks show, oldest first. */
function* groupByDate(entries) {
  const dates = new Map();
  yield* eachInSlices(entries, (entry) => {
    if (roughTime(entry) === null) return;
    const date = Math.floor(roughTime(entry) / DAY_MS);
    if (dates.has(date)) dates.get(date).push(entry);
    else dates.set(date, [entry]);
  });
  return [...dates.keys()].sort((a, b) => a - b).map((date) => dates.get(date));
}

/** Orders some dates' entries by the route's rules, which judge each photo by its neighbours. */
function orderBatch(dates, start, end) {
  const own = new Set(dates.slice(start, end).flat());
  const items = dates.slice(Math.max(0, start - CONTEXT_DAYS), end + CONTEXT_DAYS).flat();
  // An asset's id can be any text, so a list serves as the table.
  return finish(orderMoments({ ...createTrip({}), items })).filter(({ item }) => own.has(item));
}

function* orderEntries(entries) {
  const dates = yield* groupByDate(entries);
  const ordered = [];
  for (let start = 0, end = 0; start < dates.length; start = end) {
    for (let count = 0; count < BATCH && end < dates.length; end += 1) count += dates[end].length;
    const batch = orderBatch(dates, start, end);
    // Across zones, a later date can hold an earlier instant.
    const overlap = ordered.splice(countUpTo(ordered, 'takenAt', batch[0].takenAt));
    for (const moment of putInOrder([...overlap, ...batch], byInstant)) ordered.push(moment);
    yield;
  }
  return ordered;
}

/** The dated entries in time order, as moments: `{ entry, takenAt, day, position }`. */
export function* buildTimeline(entries) {
  const ordered = yield* orderEntries(entries);
  const timeline = [];
  let timeZone = ordered.find((moment) => moment.position)?.position.timeZone ?? 'UTC';
  yield* eachInSlices(ordered, ({ item, takenAt, wallClock, position }) => {
    timeZone = position?.timeZone ?? timeZone;
    const isOwnClock =
      wallClock !== null && (!position || (item.offsetMinutes ?? item.utc) === null);
    const day = isOwnClock ? Math.floor(wallClock / DAY_MS) : localDay(takenAt, timeZone);
    timeline.push({ entry: item, takenAt, day, position: item.flaw ? null : position });
  });
  return timeline;
}
