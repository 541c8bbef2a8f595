import { nearestStopInTime } from '#core/route';
import { DAY_MS } from '#core/time';
import { formatCount, formatDate, localClock } from './format';

const HALF_A_YEAR_MS = 183 * DAY_MS;

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** "10:00 – 15:20" in the stop's own zone. Empty for a stop without times, or a non-member's. */
function formatStay({ arriveAt, departAt, timeZone, dayIndex, lastDayIndex }) {
  if (!arriveAt) return '';
  const [from, to] = [arriveAt, departAt].map((instant) => localClock(instant, timeZone).time);
  if (lastDayIndex > dayIndex) return `${from} – day ${lastDayIndex}, ${to}`;
  return from === to ? from : `${from} – ${to}`;
}

/** The city, or in the wild the park, unless the stop's name already says it. */
function nameWhereabouts({ name, city, area }) {
  const whole = city ?? area;
  const isSaid = [whole, `Near ${whole}`].includes(name) || name.startsWith(`${whole}, `);
  return isSaid ? null : whole;
}

/** "Louvre · Notre-Dame". Empty for a stop at one sight or none, or a non-member's. */
export const listSights = ({ sights = [] }) => joined(...sights);

function countShots({ shotIds, videoCount = 0 }) {
  const photoCount = shotIds.length - videoCount;
  return joined(
    photoCount && formatCount(photoCount, 'photo'),
    videoCount && formatCount(videoCount, 'video'),
  );
}

export const stopDetail = (stop) =>
  joined(nameWhereabouts(stop), formatStay(stop), countShots(stop));

/** Tells a stop apart from the others in a list that has no day headings. */
export const stopWithDay = (stop) =>
  joined(`Day ${stop.dayIndex}`, stop.date && formatDate(stop.date), formatStay(stop));

/** Whether an instant is so far from the trip that its camera's clock may have been reset. */
export const isFarFromTrip = ({ startDate, dayCount }, instant) => {
  const sinceStart = instant - Date.parse(startDate);
  return sinceStart < -HALF_A_YEAR_MS || sinceStart > dayCount * DAY_MS + HALF_A_YEAR_MS;
};

/** A day's heading needs its year only on a trip long enough to leave doubt. */
export const dayWords = ({ dayCount }, date) =>
  formatDate(date, dayCount * DAY_MS > HALF_A_YEAR_MS ? 'EEE d MMM yyyy' : 'EEEE d MMMM');

/** When an item was taken, by the clocks at its stop, or at the nearest one while it has none. */
export function takenWords(route, { takenAt, stopId }) {
  if (takenAt === null) return 'No time';
  const { stops } = route;
  const stop = stops.find(({ id }) => id === stopId) ?? nearestStopInTime(stops, takenAt);
  const { date, time } = localClock(takenAt, stop?.timeZone ?? 'UTC');
  if (isFarFromTrip(route, takenAt)) return formatDate(date, 'd MMM yyyy');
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

export const placementWords = (item) =>
  item.placement === 'timeNearest' && (item.stackIds || item.sameShotAs)
    ? 'Placed with the other versions of this photo'
    : PLACEMENTS[item.placement](item);
