import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { wallClockAt } from '#core/time';

export const formatNumber = (number) => Math.round(number).toLocaleString('en-US');

/** "1 photo", "2,000 photos". */
export const formatCount = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const formatKm = (km) => `${km < 10 ? Number(km.toFixed(1)) : formatNumber(km)} km`;

/** A "2026-04-03" date as "Fri 3 Apr", or by another date-fns pattern. */
export const formatDate = (date, pattern = 'EEE d MMM') => format(parseISO(date), pattern);

/** "3 Apr 2026", "3 – 9 Apr 2026", "28 Dec 2025 – 2 Jan 2026"; "Since …" without an end. */
export function formatDateRange(start, end) {
  const full = (date) => formatDate(date, 'd MMM yyyy');
  if (!start) return 'No dates yet';
  if (!end) return `Since ${full(start)}`;
  if (start === end) return full(start);
  const share = (length) => start.slice(0, length) === end.slice(0, length);
  const pattern = (share(7) && 'd') || (share(4) && 'd MMM') || 'd MMM yyyy';
  return `${formatDate(start, pattern)} – ${full(end)}`;
}

/** The `{ date, time }` that clocks in a zone showed at an instant, whatever zone the phone is in. */
export function localClock(instant, timeZone) {
  const iso = new Date(wallClockAt(instant, timeZone)).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}
