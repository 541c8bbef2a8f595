import { parseISO } from 'date-fns/parseISO';

// ISO 8601 and its common variants: "2024:04:06 09:15:26", "2024/4/6 9:15 +0200".
const TIMESTAMP =
  /^(\d{4})[-:/.](\d\d?)[-:/.](\d\d?)[t\s]+(\d\d?):(\d\d(?::\d\d(?:[.,]\d+)?)?)\s*(\S*)$/i;
const OFFSET = /^(?:z|(?:utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?)$/i;
const MAX_OFFSET_MINUTES = 14 * 60;

const twoDigits = (digits) => digits.padStart(2, '0');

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
  const [, year, month, day, hour, rest, offset] = match;
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const wallClock = parseISO(`${date}T${twoDigits(hour)}:${rest}Z`).getTime();
  const offsetMinutes = parseOffset(offset);
  if (Number.isNaN(wallClock) || (offset && offsetMinutes === null)) return null;
  return { wallClock, offsetMinutes };
}
