// Hikes, strolls and bicycle rides. A short drive with a wait at either end is as slow as a walk, so
// a low speed counts only with something more: a climb, photos on the way, or a pace that is kept up.
import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';
import { distanceKm } from '../../geo/index.js';
import { STOP_RADIUS_KM } from '../../route/rules.js';
import { HOUR_MS } from '../../time/index.js';
import { findRuns } from '../runs.js';
import { speedWords } from './words.js';

const WALK = { topKmh: 7, longestKm: 15, longestHours: 5, gpsErrorKm: 0.2 };
// In town a ride is always at hand, so a walk must show more clearly.
const PACE = {
  inTown: { slowestKmh: 2.3, topKmh: 5.5, spurt: 1.3, longestGapKm: 3 },
  inTheWild: { slowestKmh: 1.5, topKmh: 5.8, spurt: 1.5, longestGapKm: WALK.longestKm },
};
const CLIMB = { leastM: 150, slope: 0.04, slowestMPerHour: 100, fastestMPerHour: 900 };
const RIDE = { fewestLegs: 4, slowestKmh: 10, topKmh: 26, longestHours: 1, unevenness: 0.2 };

const isNearby = ({ km, hours, crossesSea }) =>
  !crossesSea && km <= WALK.longestKm && hours <= WALK.longestHours;

const isSlow = ({ gapKm, hours }) => gapKm <= WALK.gpsErrorKm + WALK.topKmh * hours;

const isWild = ({ from, to }) => from.city === null || to.city === null;

const measureHours = (run) => (run[run.length - 1].reached.takenAt - run[0].left.takenAt) / HOUR_MS;

/** The speed over some legs in a row, with the stays between them. */
function measurePace(run) {
  const stays = run
    .slice(1)
    .map(({ left }, at) => distanceKm(run[at].reached.position, left.position));
  return (sumBy(run, 'gapKm') + sumBy(stays)) / measureHours(run);
}

function judgeClimb(passage) {
  const { left, reached, gapKm, hours, kmh } = passage;
  // Some cameras write an altitude of 0 when they have none.
  if (!left.position.altitudeM || !reached.position.altitudeM) return null;
  const riseM = reached.position.altitudeM - left.position.altitudeM;
  const mPerHour = Math.abs(riseM) / hours;
  const isClimb =
    Math.abs(riseM) >= Math.max(CLIMB.leastM, CLIMB.slope * gapKm * 1000) &&
    mPerHour >= CLIMB.slowestMPerHour &&
    mPerHour <= CLIMB.fastestMPerHour;
  return isClimb ? `${speedWords(kmh)}, ${riseM > 0 ? 'uphill' : 'downhill'}` : null;
}

/** Photos all along the way leave no gap that a ride could fill. */
function judgeTrail({ from, to, km, gapKm }) {
  const middleOf = ({ arriveAt, departAt }) => (arriveAt + departAt) / 2;
  const kmh = km / ((middleOf(to) - middleOf(from)) / HOUR_MS);
  const isTrail =
    gapKm <= Math.min(0.6 * km, 0.75 * STOP_RADIUS_KM) && kmh > 0 && kmh <= WALK.topKmh;
  return isTrail ? `${speedWords(kmh)}, with photos all along the way` : null;
}

/** A walker is about as quick between stops as within them. A driver goes in spurts. */
function judgePace(run) {
  const kmh = measurePace(run);
  const betweenStopsKmh = sumBy(run, 'gapKm') / sumBy(run, 'hours');
  const { slowestKmh, topKmh, spurt, longestGapKm } = run.every(isWild)
    ? PACE.inTheWild
    : PACE.inTown;
  const isKeptUp =
    run.length >= 2 &&
    run.every(({ gapKm }) => gapKm <= longestGapKm) &&
    kmh >= slowestKmh &&
    betweenStopsKmh <= Math.min(topKmh, spurt * kmh);
  return isKeptUp ? `${speedWords(kmh)}, hour after hour` : null;
}

/** The walks among slow legs in a row. Where it is `unhurried`, no short leg near by was driven. */
function judgeWalks(run, isUnhurried) {
  const own = run.map((passage) => judgeClimb(passage) ?? judgeTrail(passage));
  const pace = isUnhurried ? judgePace(run) : null;
  const isHike = own.some(Boolean);
  const isStillOut = ({ to }) => to.city === null || distanceKm(to, run[0].from) <= STOP_RADIUS_KM;
  return run.flatMap((passage, at) => {
    const isWithinHike = isHike && own.slice(0, at).some(Boolean) && isStillOut(passage);
    const evidence = own[at] ?? pace ?? (isWithinHike && 'on the same walk');
    return evidence ? [[passage, 'walking', evidence]] : [];
  });
}

function judgeRide(run) {
  const kmh = meanBy(run, 'kmh');
  const isEven = meanBy(run, (each) => Math.abs(each.kmh - kmh)) <= RIDE.unevenness * kmh;
  const isRide = run.length >= RIDE.fewestLegs && isEven && measurePace(run) >= RIDE.slowestKmh;
  return isRide ? run.map((passage) => [passage, 'bike', `a steady ${speedWords(kmh)}`]) : [];
}

/** The legs that were walked or cycled, each as `[passage, mode, evidence]`. */
export function findWalksAndRides(passages) {
  const walks = findRuns(passages, isNearby).flatMap((outing) => {
    const inner = outing.slice(1, -1);
    const isUnhurried = inner.filter(isSlow).length >= 0.8 * inner.length;
    return findRuns(outing, isSlow).flatMap((run) => judgeWalks(run, isUnhurried));
  });
  const isCycling = ({ kmh, hours, crossesSea }) =>
    !crossesSea && kmh >= RIDE.slowestKmh && kmh <= RIDE.topKmh && hours <= RIDE.longestHours;
  return [...walks, ...findRuns(passages, isCycling).flatMap(judgeRide)];
}
