import { nearestStopInTime } from '#core/route';
import { countOf, formatDate, localClock } from './format';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** "10:00 – 15:20" in the stop's own zone. Empty for a stop without times, or a non-member's. */
function stayOf({ arriveAt, departAt, timeZone }) {
  if (!arriveAt) return '';
  const [from, to] = [arriveAt, departAt].map((instant) => localClock(instant, timeZone).time);
  return from === to ? from : `${from} – ${to}`;
}

export const stopDetail = (stop) =>
  joined(stop.city !== stop.name && stop.city, stayOf(stop), countOf(stop.itemIds.length, 'photo'));

/** Tells a stop apart from the others in a list that has no day headings. */
export const stopWithDay = (stop) =>
  joined(`Day ${stop.dayIndex}`, stop.date && formatDate(stop.date), stayOf(stop));

/** When an item was taken, by the clocks at its stop, or at the nearest one while it has none. */
export function takenWords({ stops }, { takenAt, stopId }) {
  if (takenAt === null) return 'No time';
  const stop = stops.find(({ id }) => id === stopId) ?? nearestStopInTime(stops, takenAt);
  const { date, time } = localClock(takenAt, stop?.timeZone ?? 'UTC');
  return `${formatDate(date, 'd MMM')}, ${time}`;
}

function whyUnplaced({ takenAt, lat }) {
  if (takenAt !== null) return 'No position, and no stop within 3 hours';
  return lat === null ? 'No position and no time' : 'No time, and no stop within 2 km';
}

const PLACEMENTS = {
  gps: () => 'Placed by its GPS position',
  landmark: (item) => `Recognized as ${item.landmark}`,
  timeNearest: () => 'Placed at the stop nearest in time',
  manual: () => 'Placed by hand',
  unplaced: whyUnplaced,
};

export const placementWords = (item) => PLACEMENTS[item.placement](item);
