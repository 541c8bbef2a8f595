// Ferries and cruises.
import meanBy from 'lodash/meanBy.js';
import { eachInSlices, mapInSlices, SHORT_SLICE } from '../../slices/index.js';
import { DAY_MS, HOUR_MS, wallClockAt } from '../../time/index.js';
import { findRuns } from '../runs.js';
import { speedWords } from './words.js';

const SHIP = { topKmh: 75, deckM: 300 };
// On a small island the harbour lies beside the runway, so only a photo right at it counts.
const AT_AIRPORT_KM = 1.2;
// Hardly anyone flies a shorter way than this.
const SHORT_CROSSING_KM = 120;
const FERRY = {
  slowestKmh: 15,
  longestHours: 22,
  longestKm: 650,
  quayKm: 2,
  portKm: 15,
  dayTripKmh: 50,
};
const NIGHT = { leavesFrom: 10, docksBy: 13, longestHours: 50, slowestKmh: 5, shortestKm: 50 };
const CRUISE = { topKmh: 45, portKm: 30, excursionKm: 120 };

// Where islands are far apart and no ferry plies between them: Hawaii, the Caribbean, the oceans.
const FLOWN_ISLANDS = new Set(
  'AG AW BB BS CU CW DO EC FJ JM KY MU MV PF PT RE SC TC US'.split(' '),
);

const isLow = ({ position }) => !(position.altitudeM > SHIP.deckM);

const localHour = ({ takenAt, position }) =>
  (wallClockAt(takenAt, position.timeZone) % DAY_MS) / HOUR_MS;

const isOvernight = ({ left, reached, hours }) =>
  localHour(left) >= NIGHT.leavesFrom &&
  localHour(reached) <= NIGHT.docksBy &&
  localHour(left) + hours > 24;

const listEnds = ({ left, reached, from, to }) => [left?.position ?? from, reached?.position ?? to];

const couldSail = (passage, terrain) =>
  !(passage.kmh > SHIP.topKmh) &&
  !listEnds(passage).some((end) => terrain.isNearAirport(end, AT_AIRPORT_KM));

/** A stop off the coast, unless its photos may be from a plane that was still low. */
function isAfloat(stop, [inbound, outbound]) {
  return stop.fixes.every(isLow) && ![inbound, outbound].some((each) => each?.kmh > SHIP.topKmh);
}

function judgePhotosAtSea(passage, passages, terrain) {
  const { from, to, km, leavesAtSea, endsAtSea } = passage;
  const isAboard = (stop, isAtSea) =>
    isAtSea
      ? isAfloat(stop, [passages[stop.order - 1], passages[stop.order]])
      : km <= SHORT_CROSSING_KM || terrain.isNearCoast(stop, CRUISE.portKm);
  const isOneVoyage = km <= SHORT_CROSSING_KM || passage.hours <= 2 * NIGHT.longestHours;
  return isOneVoyage && isAboard(from, leavesAtSea) && isAboard(to, endsAtSea)
    ? 'photos taken at sea'
    : null;
}

function judgeCrossing(passage, terrain) {
  const { from, to, km, kmh, hours, crossesSea } = passage;
  if (!couldSail(passage, terrain)) return null;
  if (crossesSea && km <= SHORT_CROSSING_KM) return `${Math.round(km) || 1} km, across water`;
  const isFlown = [from, to].some(({ countryCode }) => FLOWN_ISLANDS.has(countryCode));
  if (km > FERRY.longestKm || (crossesSea && isFlown)) return null;

  const isTimedLikeFerry = kmh >= FERRY.slowestKmh && hours <= FERRY.longestHours;
  if (
    isTimedLikeFerry &&
    listEnds(passage).every((end) => terrain.isNearCoast(end, FERRY.quayKm))
  ) {
    const isOnlyByWater =
      crossesSea ||
      (kmh <= FERRY.dayTripKmh &&
        terrain.shareOfSea(from, to) >= 0.7 &&
        (isOvernight(passage) || (km >= NIGHT.shortestKm && terrain.leavesShore(from, to))));
    if (isOnlyByWater) return `${speedWords(kmh)}, from shore to shore`;
  }
  const isOnlyWay =
    crossesSea &&
    [from, to].every((stop) => terrain.isNearCoast(stop, FERRY.portKm)) &&
    [from, to].some((stop) => !terrain.hasAirportByLand(stop, FERRY.longestKm / 2));
  return isOnlyWay && km <= FERRY.longestKm / 2 ? 'across water, with no airport' : null;
}

const isNightBetweenPorts = (passage, terrain) =>
  passage.km >= NIGHT.shortestKm &&
  passage.kmh >= NIGHT.slowestKmh &&
  passage.kmh <= CRUISE.topKmh &&
  passage.hours <= NIGHT.longestHours &&
  isOvernight(passage) &&
  [passage.from, passage.to].every((stop) => terrain.isNearCoast(stop, CRUISE.portKm));

/** Nights in a row that each end in another port, with only days ashore between them. */
function* findCruiseNights(passages, terrain) {
  const nights = new Set();
  const note = (passage) => isNightBetweenPorts(passage, terrain) && nights.add(passage);
  yield* eachInSlices(passages, note, SHORT_SLICE);
  const isDayAshore = ({ km, from, to }) => km <= CRUISE.excursionKm && from.date === to.date;
  const isAtSea = ({ leavesAtSea, endsAtSea }) => leavesAtSea || endsAtSea;
  return findRuns(
    passages,
    (each) => nights.has(each) || isDayAshore(each) || isAtSea(each),
  ).flatMap((run) => {
    const sailings = run.filter((each) => nights.has(each) || isAtSea(each));
    const isProven = sailings.some(({ crossesSea }) => crossesSea);
    const isCruise =
      sailings.length >= (isProven ? 2 : 3) &&
      meanBy(sailings, ({ from, to }) => terrain.shareOfSea(from, to)) >= 0.5;
    return isCruise ? sailings.filter((each) => nights.has(each)) : [];
  });
}

/** The legs that were sailed, each as `[passage, mode, evidence]`. */
export function* findSailings(passages, terrain) {
  const judge = (passage) =>
    passage.leavesAtSea || passage.endsAtSea
      ? judgePhotosAtSea(passage, passages, terrain)
      : judgeCrossing(passage, terrain);
  const judged = yield* mapInSlices(passages, (each) => [each, 'boat', judge(each)], SHORT_SLICE);
  const nights = yield* findCruiseNights(passages, terrain);
  return [
    ...nights.map((each) => [each, 'boat', 'a new port each morning']),
    ...judged.filter(([, , evidence]) => evidence),
  ];
}
