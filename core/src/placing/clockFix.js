// "This photo was taken at this stop": how far its camera's clock must then have been out.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { timeFromStop } from '../route/joining.js';
import { countUpTo } from '../route/sorted.js';
import { cameraKey } from '../route/trip.js';
import { HOUR_MS, MINUTE_MS, wallClockAt } from '../time/index.js';

const SHIFTS_TRIED = 48;
const PHOTOS_TRIED = 300;
// A phone is not out for the whole of a stay, so another camera's photos lie around its own.
const SLACK_MS = 20 * MINUTE_MS;

/**
 * The stays by which an item's camera can be set: `{ stop, arriveAt, departAt }` for each stop with
 * a position from another camera. The camera's own stops would move along with its clock. There are
 * none for an item without a time.
 * @param {Trip} trip
 * @param {Route} route
 * @param {string} itemId
 */
export function listClockStays(trip, route, itemId) {
  const item = trip.items[itemId];
  if ((item.wallClock ?? item.utc) === null) return [];
  const key = cameraKey(item);
  const isWitness = (other) =>
    other.placement === 'gps' && other.takenAt !== null && cameraKey(other) !== key;
  return route.stops.flatMap((stop) => {
    const witnesses = stop.itemIds.map((id) => route.items[id]).filter(isWitness);
    const times = witnesses.map(({ takenAt }) => takenAt);
    return times.length > 0 ? { stop, arriveAt: min(times), departAt: max(times) } : [];
  });
}

const isZoneless = ({ wallClock, offsetMinutes }) => wallClock !== null && offsetMinutes === null;

/** An item's time before any shift: its instant, or its wall clock where it has no more. */
const readClock = ({ wallClock, offsetMinutes, utc }) =>
  wallClock === null ? utc : wallClock - (offsetMinutes ?? 0) * MINUTE_MS;

const onWallClock = ({ stop, arriveAt, departAt }) => ({
  stop,
  arriveAt: wallClockAt(arriveAt, stop.timeZone),
  departAt: wallClockAt(departAt, stop.timeZone),
});

/** A function that counts how many of the `clocks` a shift brings to one of the `stays`. */
function createScore(stays, clocks) {
  const sorted = sortBy(stays, 'arriveAt');
  const isAtStay = (time) => {
    const next = countUpTo(sorted, 'arriveAt', time);
    return [sorted[next - 1], sorted[next]].some(
      (stay) => stay && timeFromStop(stay, time) <= SLACK_MS,
    );
  };
  const step = Math.ceil(clocks.length / PHOTOS_TRIED);
  const sample = clocks.filter((_, at) => at % step === 0);
  return (shift) => sumBy(sample, (clock) => Number(isAtStay(clock + shift)));
}

/**
 * The shift, in minutes, that puts an item within a stay. Of those that do, it is the one that suits
 * most of the camera's other photos, and then whole hours, as when only the time zone was wrong.
 * @param {Trip} trip
 * @param {Route} route
 * @param {string} itemId
 * @param {string} stopId One of `listClockStays`.
 */
export function findShiftToStop(trip, route, itemId, stopId) {
  const item = trip.items[itemId];
  const stays = listClockStays(trip, route, itemId).map((stay) =>
    isZoneless(item) ? onWallClock(stay) : stay,
  );
  const clocks = Object.values(trip.items)
    .filter((other) => cameraKey(other) === cameraKey(item))
    .filter((other) => isZoneless(other) === isZoneless(item) && readClock(other) !== null)
    .map(readClock);
  const score = createScore(stays, clocks);

  const { arriveAt, departAt } = stays.find(({ stop }) => stop.id === stopId);
  const [least, most] = [arriveAt, departAt].map((time) => time - readClock(item));
  const within = range(SHIFTS_TRIED + 1).map((at) => least + ((most - least) * at) / SHIFTS_TRIED);
  const wholeHours = within
    .map((shift) => Math.round(shift / HOUR_MS) * HOUR_MS)
    .filter((shift) => shift >= least - SLACK_MS && shift <= most + SLACK_MS);
  const [best] = sortBy(
    [...wholeHours, ...within],
    (shift) => -score(shift),
    (shift) => shift % HOUR_MS !== 0,
    (shift) => Math.abs(shift - (least + most) / 2),
  );
  return Math.round(best / MINUTE_MS);
}
