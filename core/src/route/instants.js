import { instantAt, MINUTE_MS, wallClockAt } from '../time/index.js';
import { byInstant, byWallClock, nearestBy, putInOrder } from './sorted.js';

/** The instant that a shot's own facts give, or null where it needs a neighbour's zone. */
export function ownInstant({ wallClock, utc, item, spot }) {
  if (wallClock === null) return utc;
  if (item.offsetMinutes !== null) return wallClock - item.offsetMinutes * MINUTE_MS;
  return spot ? instantAt(wallClock, spot.timeZone, utc) : utc;
}

/** Shots that show which zone the traveller was in: located ones, else those with an offset. */
function zoneWitnesses(shots) {
  const dated = shots.filter((shot) => shot.takenAt !== null);
  const located = dated.filter((shot) => shot.spot);
  const witnesses = located.length ? located : dated.filter((s) => s.item.offsetMinutes !== null);
  const clocks = putInOrder(witnesses, byInstant).map((shot) => ({
    shot,
    wallClock: shot.wallClock ?? wallClockAt(shot.takenAt, shot.spot.timeZone),
  }));
  return putInOrder(clocks, byWallClock);
}

/** Dates each shot that has only a wall clock, in the zone of the shot nearest by wall clock. */
export function borrowZones(shots) {
  const zoneless = shots.filter((shot) => shot.takenAt === null && shot.wallClock !== null);
  if (zoneless.length === 0) return;
  const witnesses = zoneWitnesses(shots);
  for (const shot of zoneless) {
    const witness = nearestBy(witnesses, 'wallClock', shot.wallClock)?.shot;
    shot.takenAt = witness?.spot
      ? instantAt(shot.wallClock, witness.spot.timeZone, witness.takenAt)
      : shot.wallClock - (witness?.item.offsetMinutes ?? 0) * MINUTE_MS;
  }
}
