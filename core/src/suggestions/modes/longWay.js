// Fast trains, long drives and short flights. Speeds are as the crow flies.
import { distanceKm } from '../../geo/index.js';
import { FLY_ABOVE_KM } from '../../route/rules.js';
import { mapInSlices, SHORT_SLICE } from '../../slices/index.js';
import { MINUTE_MS } from '../../time/index.js';
import { findRuns } from '../runs.js';
import { progressWords, speedWords } from './words.js';

const CAR = { topKmh: 118, cityToCityKmh: 100, slowestKmh: 40, longestKm: 1100, roadTripKm: 60 };
const TRAIN = { topKmh: 330, shortestKm: 40, byRails: 0.7, windowMs: 10 * MINUTE_MS };
const PLANE = { kmh: 750, shortestKm: 100, atAirportKm: 2.5, catchmentKm: 130 };
// Where a fast train is on offer, a flight is believed only with time to spare.
const AIRPORT_HOURS = { least: 2.5, besideFastTrain: 3.7 };

// Where trains between cities are commonly faster than the motorway.
const HIGH_SPEED_RAIL = new Set(
  'AT BE CH CN DE ES FR GB IT JP KR MA NL PL PT SA SE TR TW UZ'.split(' '),
);

const listAirportEnds = ({ left, reached }, terrain) =>
  [left, reached].filter(({ position }) => terrain.isNearAirport(position, PLANE.atAirportKm));

const isInPassing = ({ arriveAt, departAt }) => departAt - arriveAt <= TRAIN.windowMs;

const isRailCity = ({ city, countryCode }) => city !== null && HIGH_SPEED_RAIL.has(countryCode);

function isTooFastForCar({ from, to, gapKm, kmh }) {
  const isIntercity = gapKm >= PLANE.shortestKm && isRailCity(from) && isRailCity(to);
  return gapKm >= TRAIN.shortestKm && kmh > (isIntercity ? CAR.cityToCityKmh : CAR.topKmh);
}

const followsRails = ({ from, to, crossesSea, kmh }, terrain) =>
  !crossesSea && kmh <= TRAIN.topKmh && terrain.shareByRails(from, to) >= TRAIN.byRails;

/** Getting to, through and from the airports takes hours, except at an end that is one. */
function couldFly(passage, terrain) {
  const { from, to } = passage;
  const hasFastTrain = from.countryCode === to.countryCode && [from, to].every(isRailCity);
  const groundHours = hasFastTrain ? AIRPORT_HOURS.besideFastTrain : AIRPORT_HOURS.least;
  const groundShare = 1 - listAirportEnds(passage, terrain).length / 2;
  return passage.hours >= groundShare * groundHours + passage.gapKm / PLANE.kmh;
}

/** Fast legs joined by photos from the window are one ride: a plane would not have passed there. */
function findTrains(passages, terrain) {
  const isRailway = (passage) =>
    passage.kmh >= CAR.slowestKmh &&
    followsRails(passage, terrain) &&
    listAirportEnds(passage, terrain).length < 2;
  const isFromWindow = (_, { from }) => isInPassing(from);
  return findRuns(passages, isRailway, isFromWindow).flatMap((ride) => {
    const proofs = ride.filter(
      (each) => isTooFastForCar(each) && (each.km <= FLY_ABOVE_KM || !couldFly(each, terrain)),
    );
    const isPart = (each) =>
      proofs.includes(each) || (proofs.length > 0 && each.kmh >= CAR.cityToCityKmh);
    return ride
      .filter(isPart)
      .map((each) => [each, 'train', `${speedWords(each.kmh)}, along a railway`]);
  });
}

function judgeFlight(passage, terrain) {
  if (!(passage.gapKm >= PLANE.shortestKm)) return null;
  const isBetweenAirports = listAirportEnds(passage, terrain).length === 2;
  if (isBetweenAirports && passage.kmh >= CAR.slowestKmh) return 'from one airport to another';
  const isTooFast = passage.kmh > CAR.topKmh * 1.2 && !followsRails(passage, terrain);
  return isTooFast ? progressWords(passage) : null;
}

const couldDrive = ({ crossesSea, km, kmh }) =>
  !crossesSea && km <= CAR.longestKm && kmh <= CAR.topKmh;

/** The nearest leg on one side that goes some way, if it is a drive and no mere day out. */
function hasDriveBeside(passage, passages, step) {
  let at = passage.order + step;
  while (passages[at]?.km < CAR.roadTripKm) at += step;
  const beside = passages[at];
  if (!beside || beside.isInFlight || !couldDrive(beside) || isTooFastForCar(beside)) return false;
  const [near, beyond] =
    step > 0 ? [beside.from, passages[at + 1]?.to] : [beside.to, passages[at - 1]?.from];
  const isDayOut = beyond && distanceKm(near, beyond) < CAR.roadTripKm / 2;
  return !isDayOut && (beside.km <= FLY_ABOVE_KM || beside.kmh >= CAR.slowestKmh);
}

/** With a wait at either end a flight is as slow as a drive, so the speed alone decides nothing. */
function judgeDrive(passage, passages, terrain) {
  if (passage.km <= FLY_ABOVE_KM || !couldDrive(passage) || isTooFastForCar(passage)) return null;
  if (listAirportEnds(passage, terrain).length > 0) return null;
  const remoteEnds = [passage.from, passage.to].filter(
    (stop) => stop.city === null || !terrain.isNearLargeAirport(stop, PLANE.catchmentKm),
  ).length;
  const drivesBeside = [-1, 1].filter((step) => hasDriveBeside(passage, passages, step)).length;
  const signs = remoteEnds + drivesBeside + (passage.kmh >= CAR.slowestKmh ? 1 : -1);
  if (signs < 2) return null;
  if (remoteEnds > 0) return `${progressWords(passage)}, out in the country`;
  // Between two cities with airports, only a stop too short to fly in for shows a way over land.
  return [passage.from, passage.to].some(isInPassing)
    ? `${progressWords(passage)}, on a road trip`
    : null;
}

/** The long legs whose mode the photos give away, each as `[passage, mode, evidence]`. */
export function* findLongJourneys(passages, terrain) {
  const judge = (passage) => [
    [passage, 'plane', judgeFlight(passage, terrain)],
    [passage, 'car', judgeDrive(passage, passages, terrain)],
  ];
  const judged = (yield* mapInSlices(passages, judge, SHORT_SLICE)).flat();
  return [...findTrains(passages, terrain), ...judged.filter(([, , evidence]) => evidence)];
}
