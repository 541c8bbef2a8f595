import { instantAt, MINUTE_MS, wallClockAt } from '../time/index.js';
import { byInstant, byWallClock, nearestBy, putInOrder } from './sorted.js';
import { cameraKey } from './trip.js';

const GPS_AGREES_MS = 15_000;
// The offsets in use that are no whole hours, in minutes.
const ODD_OFFSETS = [-570, -210, -150, 210, 270, 330, 345, 390, 525, 570, 630, 765, 825];

const isRealOffset = (minutes) =>
  minutes % 60 === 0 ? minutes >= -12 * 60 && minutes <= 14 * 60 : ODD_OFFSETS.includes(minutes);

/**
 * The zone that a camera's clock is set to, in minutes, where its GPS time shows that. A GPS time
 * that fits no zone is that of an earlier fix.
 */
function offsetByGps({ wallClock, utc }) {
  if (wallClock === null || utc === null) return null;
  const minutes = Math.round((wallClock - utc) / MINUTE_MS);
  const agrees = Math.abs(wallClock - utc - minutes * MINUTE_MS) <= GPS_AGREES_MS;
  return agrees && isRealOffset(minutes) ? minutes : null;
}

/** A moment's instant from its own data, or null if it has no time or no known time zone. */
export function ownInstant(moment) {
  const { wallClock, utc, item, position } = moment;
  if (wallClock === null) return utc;
  const offsetMinutes = item.offsetMinutes ?? offsetByGps(moment);
  if (offsetMinutes !== null) return wallClock - offsetMinutes * MINUTE_MS;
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

function borrowInstant({ wallClock, item }, witness) {
  if (!witness.position) return wallClock - witness.item.offsetMinutes * MINUTE_MS;
  // A camera that is left on home time is so for its photos without a fix too.
  const isSameCamera = item.camera !== null && cameraKey(item) === cameraKey(witness.item);
  const offsetMinutes = isSameCamera ? offsetByGps(witness) : null;
  if (offsetMinutes !== null) return wallClock - offsetMinutes * MINUTE_MS;
  return instantAt(wallClock, witness.position.timeZone, witness.takenAt);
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
    moment.takenAt = witness ? borrowInstant(moment, witness) : moment.wallClock;
  }
}
