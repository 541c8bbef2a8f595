// When a second camera would be expected to take its photos, going by those that have a position.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { distanceKm } from '../../geo/index.js';
import { STOP_RADIUS_KM } from '../../route/rules.js';
import { eachInSlices } from '../../slices/index.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/index.js';

export const SLOT_MS = 5 * MINUTE_MS;
export const SLOTS_PER_DAY = DAY_MS / SLOT_MS;
const SLOTS_PER_HOUR = HOUR_MS / SLOT_MS;
const DAYS_PER_SLICE = 10;
const LONGEST_PAUSE_MS = 3 * HOUR_MS;

/**
 * How a second camera is used: a `share` of its photos is taken about `minutesApart` from one of the
 * first camera's, or at any time of a stay. The rest are taken without the first.
 */
const HABITS = [
  { share: 0.3, minutesApart: 6, fillsStays: false },
  { share: 0.45, minutesApart: 20, fillsStays: true },
  { share: 0.13, minutesApart: 90, fillsStays: false },
];
export const SHARE_ALONE = 1 - sumBy(HABITS, 'share');

// How busy each hour of the day is. The mean is 1.
const BUSYNESS = [
  0.2,
  0.1,
  0.05,
  0.05,
  0.05,
  0.2,
  0.5,
  0.9,
  1.4,
  ...Array(11).fill(1.55),
  1.3,
  1.1,
  0.7,
  0.4,
];
export const busynessAt = (slot) => BUSYNESS[Math.floor(slot / SLOTS_PER_HOUR) % 24];

const isStay = (before, after) =>
  after.wallClock - before.wallClock <= LONGEST_PAUSE_MS &&
  distanceKm(before, after) <= STOP_RADIUS_KM;

/**
 * Cuts the days that have a witness into slots of five minutes. Each slot has the index of its
 * `nearest` witness, and its `odds`: how much likelier than the mean it is to have a photo taken
 * alongside. `dayStarts` says where in these lists a day begins.
 * @param {{ wallClock: number, lat: number, lon: number }[]} witnesses By local time.
 */
export function* buildTimeline(witnesses) {
  const days = uniq(witnesses.map(({ wallClock }) => Math.floor(wallClock / DAY_MS)));
  const slots = new Int32Array(days.length * SLOTS_PER_DAY);
  const nearest = new Int32Array(slots.length);
  const weights = HABITS.map(() => new Float32Array(slots.length));
  const totals = new Float64Array(HABITS.length);
  let next = 0;
  let isStaying = false;
  function weighDay(day, order) {
    for (let inDay = 0, at = order * SLOTS_PER_DAY; inDay < SLOTS_PER_DAY; inDay++, at++) {
      slots[at] = day * SLOTS_PER_DAY + inDay;
      const time = slots[at] * SLOT_MS;
      const passed = next;
      while (next < witnesses.length && witnesses[next].wallClock <= time) next += 1;
      const before = Math.max(next - 1, 0);
      const after = Math.min(next, witnesses.length - 1);
      if (next !== passed)
        isStaying = before !== after && isStay(witnesses[before], witnesses[after]);
      const halfway = (witnesses[before].wallClock + witnesses[after].wallClock) / 2;
      nearest[at] = time <= halfway ? before : after;
      const minutes = Math.abs(witnesses[nearest[at]].wallClock - time) / MINUTE_MS;
      for (let habit = 0; habit < HABITS.length; habit++) {
        const { minutesApart, fillsStays } = HABITS[habit];
        weights[habit][at] = fillsStays && isStaying ? 1 : Math.exp(-minutes / minutesApart);
        totals[habit] += weights[habit][at];
      }
    }
  }
  yield* eachInSlices(days, weighDay, DAYS_PER_SLICE);

  const odds = new Float32Array(slots.length);
  HABITS.forEach(({ share }, habit) => {
    const mean = totals[habit] / slots.length;
    for (let at = 0; at < odds.length; at++) odds[at] += (share * weights[habit][at]) / mean;
  });

  const dayStarts = new Map(days.map((day, order) => [day, order * SLOTS_PER_DAY]));
  return { witnesses, dayStarts, slots, odds, nearest };
}
