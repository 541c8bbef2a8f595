import maxBy from 'lodash/maxBy.js';
import { DAY_MS } from '../time/index.js';

const countDays = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;

/**
 * The trip that a candidate has already been built into, if any: one that shares more than half of
 * its days or of the candidate's. Dates also tell a trip that was built on another device.
 * @param {object} candidate From `findCandidates`.
 * @param {object[]} summaries The user's trips, from `summarize`.
 * @param {string} today Where a live trip ends, as "2026-04-03".
 */
export function findBuiltTrip({ kind, startDate, endDate }, summaries, today) {
  if (kind !== 'trip' || !startDate) return undefined;
  const matches = summaries
    .filter((trip) => trip.startDate)
    .map((trip) => {
      const end = trip.endDate ?? today;
      const shared = countDays([startDate, trip.startDate].sort()[1], [endDate, end].sort()[0]);
      const lengths = [countDays(startDate, endDate), countDays(trip.startDate, end)];
      const isSame = shared > Math.min(...lengths) / 2;
      return { trip, isSame, fit: shared / Math.max(...lengths) };
    });
  return maxBy(
    matches.filter(({ isSame }) => isSame),
    'fit',
  )?.trip;
}
