import { instantAt, MINUTE_MS, wallClockAt } from '../time/index.js';
import { byInstant, byWallClock, nearestBy, putInOrder } from './sorted.js';

/** A moment's instant from its own data, or null if it has no time or no known time zone. */
export function ownInstant({ wallClock, utc, item, position }) {
  if (wallClock === null) return utc;
  if (item.offsetMinutes !== null) return wallClock - item.offsetMinutes * MINUTE_MS;
  return position ? instantAt(wallClock, position.timeZone, utc) : utc;
}

/** Moments that show which zone the traveller was in: located ones, else those with an offset. */
function zoneWitnesses(moments) {
  const dated = moments.filter((moment) => moment.takenAt !== null);
  const located = dated.filter((moment) => moment.position);
  const hasOffset = ({ wallClock, item }) => wallClock !== null && item.offsetMinutes !== null;
  const witnesses = located.length ? located : dated.filter(hasOffset);
  const clocks = putInOrder(witnesses, byInstant).map((moment) => ({
    moment,
    wallClock: moment.wallClock ?? wallClockAt(moment.takenAt, moment.position.timeZone),
  }));
  return putInOrder(clocks, byWallClock);
}

/**
 * Dates each moment that has only a wall clock, using the zone of the one nearest by wall clock.
 */
export function borrowZones(moments) {
  const zoneless = moments.filter((moment) => moment.takenAt === null && moment.wallClock !== null);
  if (zoneless.length === 0) return;
  const witnesses = zoneWitnesses(moments);
  for (const moment of zoneless) {
    const witness = nearestBy(witnesses, 'wallClock', moment.wallClock)?.moment;
    moment.takenAt = witness?.position
      ? instantAt(moment.wallClock, witness.position.timeZone, witness.takenAt)
      : moment.wallClock - (witness?.item.offsetMinutes ?? 0) * MINUTE_MS;
  }
}
