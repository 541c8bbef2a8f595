import { findShiftToStop } from '#core/placing';
import { formatCount } from '../../utils/format';

export const HOUR = 60;
export const DAY = 24 * HOUR;
export const YEAR = 365 * DAY;

export const cameraName = ({ camera }) => camera ?? 'Unknown camera';

/** "1 h 15 min earlier", "2 years 3 days 7 h later". */
export function shiftWords(minutes) {
  if (minutes === 0) return 'Not shifted';
  const size = Math.abs(minutes);
  const parts = [
    [size / YEAR, (count) => formatCount(count, 'year')],
    [(size % YEAR) / DAY, (count) => formatCount(count, 'day')],
    [(size % DAY) / HOUR, (count) => `${count} h`],
    [size % HOUR, (count) => `${count} min`],
  ].flatMap(([count, say]) => (count >= 1 ? say(Math.floor(count)) : []));
  return `${parts.join(' ')} ${minutes < 0 ? 'earlier' : 'later'}`;
}

/** The edit that sets a camera's clock so that one of its photos was taken at a stop. */
export function shiftToStop({ trip, route }, itemId, stop) {
  const { addedBy, camera } = route.items[itemId];
  const minutes = findShiftToStop(trip, route, itemId, stop.id);
  return { type: 'shiftClock', addedBy, camera, minutes };
}
