// Hermes has no dependable Intl, so offsets come from a library with its own zone data.
import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './units.js';

const zoneNamed = memoize((name) => moment.tz.zone(name));

/** @ {string} name Such as "Europe/Paris". */
export const isTimeZone = (name) => moment.tz.zone(name) !== null;

/**
 * What clocks in the zone show at an instant. A wall clock is in ms, as if it were UTC.
 * @param {number} instant In ms.
 * @param {string} timeZone
 */
export function wallClockAt(instant, timeZone) {
  return instant - zoneNamed(timeZone).utcOffset(instant) * MINUTE_MS;
}

/**
 * The instant at which clocks in the zone show `wallClock`.
 * @param {number} wallClock
 * @param {string} timeZone
 * @param {?number} [roughInstant] A GPS time, say. When clocks go back and an hour comes twice, it
 *   tells which of the two is meant.
 */
export function instantAt(wallClock, timeZone, roughInstant = null) {
  const zone = zoneNamed(timeZone);
  if (roughInstant !== null) {
    const hinted = wallClock + zone.utcOffset(roughInstant) * MINUTE_MS;
    if (wallClockAt(hinted, timeZone) === wallClock) return hinted;
  }
  return wallClock + zone.parse(wallClock) * MINUTE_MS;
}

/**
 * The local calendar day of an instant, counted from 1970-01-01.
 * @param {number} instant In ms.
 * @param {string} timeZone
 */
export const localDay = (instant, timeZone) => Math.floor(wallClockAt(instant, timeZone) / DAY_MS);

/**
 * A calendar day as "2026-04-03".
 * @param {number} day Counted from 1970-01-01.
 */
export const dateOfDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
