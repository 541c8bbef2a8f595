// A time more than a day in the future is no capture time, but the clock that says so may be the
// wrong one. So an item keeps all its times, and notes beside them the clock that doubts one.
import { DAY_MS, MINUTE_MS } from '../time/index.js';

const isAhead = (instant, now) => instant > now + DAY_MS;
const toInstant = (wallClock, { offsetMinutes }) => wallClock - (offsetMinutes ?? 0) * MINUTE_MS;

/**
 * The item with `doubtedAt: now` if one of its times lies in the future, and without it if not. The
 * device asks its own clock, and the server asks again when the item arrives.
 * @param {import('./types.js').Item} item
 * @param {number} now The current instant, in ms.
 */
export function checkAgainstClock(item, now) {
  const { wallClock, utc } = item;
  const instants = [wallClock && toInstant(wallClock, item), utc];
  if (instants.some((instant) => isAhead(instant, now))) return { ...item, doubtedAt: now };
  if (item.doubtedAt === undefined) return item;
  const { doubtedAt, ...believed } = item;
  return believed;
}

/** Takes from a moment the times that lie in the future, unless a clock shift has mended them. */
export function ignoreFutureTimes(moment) {
  const { wallClock, utc, item } = moment;
  if (isAhead(toInstant(wallClock, item), item.doubtedAt)) moment.wallClock = null;
  if (isAhead(utc, item.doubtedAt)) moment.utc = null;
}
