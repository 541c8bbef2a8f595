// Weighs every shift of a camera's clock by Bayes' rule: how often clocks are wrong by that much,
// times how well the shifted photos fall on the timeline.
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { distanceKm } from '../../geo/index.js';
import { eachInSlices } from '../../slices/index.js';
import { MINUTE_MS } from '../../time/index.js';
import { findRuns, spread } from '../runs.js';
import { busynessAt, SHARE_ALONE, SLOT_MS, SLOTS_PER_DAY } from './timeline.js';

const SLOT_MINUTES = SLOT_MS / MINUTE_MS;
const DAY_MINUTES = 24 * 60;

const SHOTS = { fewest: 3, most: 48, apartMs: 8 * MINUTE_MS, outingGapMs: 45 * MINUTE_MS };
// On a long trip a few shots first sift out the shifts that are worth trying with all.
const SIFTING = { shots: 8, kept: 8000 };
const SURE = 0.9;
const SAME_ANSWER_MINUTES = 30;
// A smaller error hardly ever moves a photo, and habit can mimic it: one camera first, then the other.
const SMALLEST_MINUTES = 45;
const DRIFT_MINUTES = 15;
const ROUNDED_MINUTES = 20;
const SAME_SPOT_KM = 3;
// The place that a photo shares with a witness is evidence as well as the time.
const SAME_SPOT_ODDS = 5;
const EMPTY_DAY_ODDS = 0.3;

/** How common each state of a clock is. */
const PRIOR = {
  right: 0.6,
  rightButUsedAlone: 0.03,
  ofAnotherTime: 0.003,
  homeTime: 0.15,
  homeTimeOfOddZone: 0.01,
  wrongDate: 0.03,
  wrongDateAndHour: 0.1,
  neverSet: 0.06,
};
const ZONE_HOURS = 14;

const findDay = (slot) => Math.floor(slot / SLOTS_PER_DAY);

function findPrior(minutes, dayCount) {
  const isZoneApart = Math.abs(minutes) <= ZONE_HOURS * 60;
  if (Math.abs(minutes) <= DRIFT_MINUTES) return PRIOR.right / ((2 * DRIFT_MINUTES) / SLOT_MINUTES);
  let prior = PRIOR.neverSet / (dayCount * SLOTS_PER_DAY);
  if (minutes % 60 === 0) {
    prior += isZoneApart ? PRIOR.homeTime / (2 * ZONE_HOURS) : 0;
    prior += PRIOR.wrongDateAndHour / (dayCount * 24);
  } else if (minutes % 15 === 0 && isZoneApart) prior += PRIOR.homeTimeOfOddZone / (6 * ZONE_HOURS);
  return minutes % DAY_MINUTES === 0 ? prior + PRIOR.wrongDate / dayCount : prior;
}

/** Photos taken in one go tell little more than one does, so they are thinned and weigh less. */
function sampleShots(photos) {
  const isSameGo = (_, photo, [first]) => photo.wallClock - first.wallClock < SHOTS.apartMs;
  const thinned = findRuns(photos, () => true, isSameGo).map(([first]) => first);
  const isSameOuting = (a, b) => b.wallClock - a.wallClock <= SHOTS.outingGapMs;
  return findRuns(spread(thinned, SHOTS.most), () => true, isSameOuting).flatMap((outing) =>
    outing.map(({ wallClock, position }) => ({
      slot: Math.round(wallClock / SLOT_MS),
      position,
      weight: outing.length ** -0.5,
    })),
  );
}

/** Clocks are set by whole hours, or to a zone's odd half; the rest is the wait between two photos. */
function roundShift(minutes, zoneMinutes) {
  const roundings = [
    { step: 60, from: zoneMinutes, within: ROUNDED_MINUTES },
    { step: 60, from: 0, within: ROUNDED_MINUTES },
    { step: 30, from: 0, within: SLOT_MINUTES },
  ];
  const rounded = roundings
    .map(({ step, from, within }) => [from + step * Math.round((minutes - from) / step), within])
    .find(([round, within]) => Math.abs(round - minutes) <= within);
  return rounded?.[0] ?? minutes;
}

/** Adds to each shift's score the logarithm of how much likelier than chance it makes a shot. */
function addShot(scores, shifts, { slot, position, weight }, timeline) {
  const { witnesses, dayStarts, odds, nearest } = timeline;
  // Many shifts in a row fall on one day, and have one witness.
  let [day, dayStart, witness, isSameSpot] = [NaN, -1, -1, false];
  for (let order = 0; order < shifts.length; order++) {
    const shifted = slot + shifts[order] / SLOT_MINUTES;
    if (findDay(shifted) !== day) {
      day = findDay(shifted);
      dayStart = dayStarts.get(day) ?? -1;
    }
    const inDay = shifted - day * SLOTS_PER_DAY;
    const at = dayStart + inDay;
    let rate = SHARE_ALONE * busynessAt(inDay);
    if (dayStart < 0) rate *= EMPTY_DAY_ODDS;
    else if (!position) rate += odds[at];
    else if (odds[at] > rate) {
      if (nearest[at] !== witness) {
        witness = nearest[at];
        isSameSpot = distanceKm(position, witnesses[witness]) <= SAME_SPOT_KM;
      }
      if (isSameSpot) rate += odds[at] * SAME_SPOT_ODDS;
    }
    scores[order] += weight * Math.log(rate);
  }
  return scores;
}

/** The logarithm of each shift's chance. A long trip has a million pairs of a shift and a shot. */
function* scoreShifts(shifts, shots, timeline) {
  const scores = shifts.map((minutes) => Math.log(findPrior(minutes, timeline.dayStarts.size)));
  yield* eachInSlices(shots, (shot) => addShot(scores, shifts, shot, timeline), 1);
  return scores;
}

/** The shifts worth weighing: next to none, and those that put the middle shot on the timeline. */
function* listShifts(shots, timeline) {
  const middle = shots[shots.length >> 1].slot;
  let shifts = Array.from(timeline.slots, (slot) => (slot - middle) * SLOT_MINUTES);
  if (shots.length > SIFTING.shots && shifts.length > SIFTING.kept) {
    const rough = yield* scoreShifts(shifts, spread(shots, SIFTING.shots), timeline);
    const bar = new Float64Array(rough).sort()[rough.length - SIFTING.kept];
    shifts = shifts.filter((_, at) => rough[at] >= bar);
  }
  const drifts = range(-DRIFT_MINUTES, DRIFT_MINUTES + 1, SLOT_MINUTES);
  return drifts.concat(shifts.filter((minutes) => Math.abs(minutes) > DRIFT_MINUTES));
}

/**
 * The minutes to add to a camera's times, or null unless the photos leave little doubt.
 * @param {{ wallClock: number, position: ?object }[]} photos The camera's, by local time.
 * @param {object} timeline From `buildTimeline`.
 */
export function* fitClock(photos, timeline) {
  const { witnesses, dayStarts } = timeline;
  const shots = sampleShots(photos);
  if (shots.length < SHOTS.fewest) return null;

  const shifts = yield* listShifts(shots, timeline);
  const scores = yield* scoreShifts(shifts, shots, timeline);
  const fits = scores.map((score, at) => ({ minutes: shifts[at], score }));
  const best = maxBy(fits, 'score');
  if (Math.abs(best.minutes) < SMALLEST_MINUTES) return null;

  const isOnTrip = shots.some(({ slot }) =>
    [-1, 0, 1].some((day) => dayStarts.has(findDay(slot) + day)),
  );
  const usedAlone =
    Math.log(PRIOR.rightButUsedAlone) +
    sumBy(shots, ({ slot, weight }) => weight * Math.log(busynessAt(slot)));
  const unrelated = [Math.log(PRIOR.ofAnotherTime), isOnTrip ? usedAlone : -Infinity];
  const chance = (score) => Math.exp(score - best.score);
  const agrees = ({ minutes }) => Math.abs(minutes - best.minutes) <= SAME_ANSWER_MINUTES;
  const support = sumBy(fits.filter(agrees), ({ score }) => chance(score));
  const total = sumBy(fits, ({ score }) => chance(score)) + sumBy(unrelated, chance);
  if (support < SURE * total) return null;

  // A clock that was put right on the way has photos that no one shift suits.
  const suits = (minutes) => (shot) => addShot([0], [minutes], shot, timeline)[0] > 0;
  const spoilt = shots.filter((shot) => suits(0)(shot) && !suits(best.minutes)(shot));
  const suited = shots.filter(suits(best.minutes));
  if (suited.length < shots.length / 2 || spoilt.length > shots.length / 5) return null;
  return roundShift(best.minutes, (witnesses[0].offsetMs / MINUTE_MS) % 60);
}
