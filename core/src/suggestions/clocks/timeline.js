// When a second camera would be expected to take its photos, going by those that have a position.
import flatMap from 'lodash/flatMap.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { distanceKm } from '../../geo/index.js';
import { STOP_RADIUS_KM } from '../../route/rules.js';
import { mapInSlices } from '../../slices/index.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/index.js';

export const SLOT_MS = 5 * MINUTE_MS;
export const SLOTS_PER_DAY = DAY_MS / SLOT_MS;
const SLOTS_PER_HOUR = HOUR_MS / SLOT_MS;
const LONGEST_PAUSE_MS = 3 * HOUR_MS;

/** How a second camera is used, as `share`s of its photos. The rest are taken without the first. */
const HABITS = [
  { share: 0.3, weigh: (minutes) => Math.exp(-minutes / 6) },
  { share: 0.45, weigh: (minutes, isStaying) => (isStaying ? 1 : Math.exp(-minutes / 20)) },
  { share: 0.13, weigh: (minutes) => Math.exp(-minutes / 90) },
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
 * Cuts the days that have a witness into slots of five minutes. Each slot has its `nearest` witness,
 * and its `odds`: how much likelier than the mean it is to have a photo taken alongside.
 * @param {{ wallClock: number, lat: number, lon: number }[]} witnesses By local time.
 */
export function* buildTimeline(witnesses) {
  const days = uniq(witnesses.map(({ wallClock }) => Math.floor(wallClock / DAY_MS)));
  const slots = flatMap(days, (day) => range(day * SLOTS_PER_DAY, (day + 1) * SLOTS_PER_DAY));
  const weights = HABITS.map(() => new Float32Array(slots.length));
  let next = 0;
  let isStaying = false;
  const nearest = yield* mapInSlices(slots, (slot, at) => {
    const time = slot * SLOT_MS;
    const passed = next;
    while (next < witnesses.length && witnesses[next].wallClock <= time) next += 1;
    const before = witnesses[Math.max(next - 1, 0)];
    const after = witnesses[Math.min(next, witnesses.length - 1)];
    if (next !== passed) isStaying = before !== after && isStay(before, after);
    const witness = time - before.wallClock <= after.wallClock - time ? before : after;
    const minutes = Math.abs(witness.wallClock - time) / MINUTE_MS;
    HABITS.forEach(({ weigh }, habit) => (weights[habit][at] = weigh(minutes, isStaying)));
    return witness;
  });

  const odds = new Float32Array(slots.length);
  HABITS.forEach(({ share }, habit) => {
    const mean = weights[habit].reduce((sum, weight) => sum + weight) / slots.length;
    weights[habit].forEach((weight, at) => (odds[at] += (share * weight) / mean));
  });

  const dayStarts = new Map(days.map((day, at) => [day, at * SLOTS_PER_DAY]));
  /** Where a slot is in `odds` and `nearest`, or -1 on a day without a witness. */
  function locate(slot) {
    const start = dayStarts.get(Math.floor(slot / SLOTS_PER_DAY));
    return start === undefined ? -1 : start + (slot % SLOTS_PER_DAY);
  }
  return { witnesses, days, slots, odds, nearest, locate };
}
