import { DAY_MS } from './units.js';

// ISO 8601 and its common variants: "2024:04:06 09:15:26", "2024/4/6 9:15 +0200".
const TIMESTAMP =
  /^(\d{4})[-:/.](\d\d?)[-:/.](\d\d?)[t\s]+(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?\s*(\S*)$/i;
const OFFSET = /^(?:z|(?:utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?)$/i;
const MAX_OFFSET_MINUTES = 14 * 60;

/**
 * A UTC offset in minutes east, or null if the text is not one.
 * @param {?string} text Such as "+05:45", "-0400" or "Z".
 */
export function parseOffset(text) {
  const match = text?.trim() ? OFFSET.exec(text.trim()) : null;
  if (!match) return null;
  const [, sign, hours = 0, minutes = 0] = match;
  const size = Number(hours) * 60 + Number(minutes);
  if (size > MAX_OFFSET_MINUTES) return null;
  return sign === '-' ? 0 - size : size;
}

/**
 * A date with a time as `{ wallClock, offsetMinutes }`, or null. The offset may be null.
 * @param {?string} text
 */
export function parseTimestamp(text) {
  const match = TIMESTAMP.exec(text?.trim() ?? '');
  if (!match) return null;
  // A date library would parse the text again, and this runs several times for every photo.
  const [, year, month, day, hour, minute, second = 0, fraction = '', offset] = match;
  const midnight = Date.UTC(year, month - 1, day);
  const ms = fraction.slice(0, 3).padEnd(3, '0');
  const clock = Date.UTC(1970, 0, 1, hour, minute, second, ms);
  const exists = new Date(midnight).getUTCMonth() === month - 1 && clock <= DAY_MS;
  const offsetMinutes = parseOffset(offset);
  if (!exists || (offset && offsetMinutes === null)) return null;
  return { wallClock: midnight + clock, offsetMinutes };
}
