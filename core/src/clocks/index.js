import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { nearestBy } from '../route/sorted.js';
import { HOUR_MS, MINUTE_MS } from '../time/index.js';

// A clock left on home time, or on winter time, is off by whole hours and by less than a day.
const SHIFTS = range(-23 * 60, 24 * 60, 60);
// Fewer photos fit somewhere by chance.
const MIN_PHOTOS = 20;
const CLEAR_LEAD = 0.8;

/**
 * The clock shift, in minutes, that best lines up a camera's photos with other cameras' GPS photos.
 * Null unless it is clearly better than every other shift, the current one included.
 * @param {Route} route
 * @param {{ itemIds: string[], shiftMinutes: number }} camera One of `listCameras`.
 */
export function likelyShift(route, { itemIds, shiftMinutes }) {
  const own = new Set(itemIds);
  const dated = Object.values(route.items).filter((item) => item.takenAt !== null);
  const unlocated = dated.filter((item) => own.has(item.id) && item.placement !== 'gps');
  if (unlocated.length < MIN_PHOTOS) return null;
  const located = sortBy(
    dated.filter((item) => !own.has(item.id) && item.placement === 'gps'),
    'takenAt',
  );
  if (located.length === 0) return null;

  // Capped, since an outing with only one of the cameras says nothing about their clocks.
  const gapAt = (instant) =>
    Math.min(Math.abs(nearestBy(located, 'takenAt', instant).takenAt - instant), HOUR_MS);
  const measureFit = (minutes) => ({
    minutes,
    gap: meanBy(unlocated, ({ takenAt }) => gapAt(takenAt + (minutes - shiftMinutes) * MINUTE_MS)),
  });
  const [best, runnerUp] = sortBy([...new Set([...SHIFTS, shiftMinutes])].map(measureFit), 'gap');
  return best.minutes !== shiftMinutes && best.gap < CLEAR_LEAD * runnerUp.gap
    ? best.minutes
    : null;
}
