import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { distanceKm } from '../geo/index.js';
import { STOP_GAP_MS } from '../route/rules.js';
import { HOUR_MS } from '../time/index.js';
import { durationWords } from './modes/words.js';
import { findRuns } from './runs.js';

// How far a stop may lie from the first of those that it is one with.
const REACH_KM = { sight: 25, town: 8 };
// Two stops in or near one town may well be two places.
const FEWEST_ALIKE = 3;

const findSpot = (stop) => stop.sight ?? stop.name;
const findTown = (stop) => stop.cityId;

const spanHours = (stops) => (stops[stops.length - 1].departAt - stops[0].arriveAt) / HOUR_MS;

const listStops = (run) => [run[0].from, ...run.map(({ to }) => to)];

/** Runs of stops whose legs stay within reach, and whose ends are at the same place. */
function findAlike(passages, isOpen, findPlace, withinKm) {
  const isAlike = ({ from, to, km }) =>
    findPlace(from) !== null && findPlace(from) === findPlace(to) && km <= withinKm;
  const staysNear = (_, { to }, [first]) => distanceKm(first.from, to) <= withinKm;
  const runs = findRuns(passages, (each) => isOpen(each) && isAlike(each), staysNear);
  // A run that goes on where the last one was cut short would share a stop with it.
  return runs
    .map((run, at) => (runs[at - 1]?.some(({ to }) => to === run[0].from) ? run.slice(1) : run))
    .filter((run) => run.length > 0)
    .map(listStops);
}

/**
 * Neighbouring stops of one day that are one place: at one sight, or in one town without seeing
 * several of its sights. A hike, a boat ride or any leg with a mode of its own keeps them apart.
 */
export function suggestMerges(trip, passages, verdicts, isUnanswered) {
  // A stop whose id is no item's came from a split or a pin.
  const isUsers = ({ id, hasOwnName }) => !trip.items[id] || hasOwnName;
  const isOpen = ({ from, to, order, hours, isChosen, isInFlight, crossesSea }) =>
    isUnanswered(to) &&
    !(isChosen || isInFlight || crossesSea || verdicts[order] || isUsers(from) || isUsers(to)) &&
    from.date === to.date &&
    hours * HOUR_MS <= STOP_GAP_MS;

  const inTown = findAlike(passages, isOpen, findTown, REACH_KM.town).filter(
    (stops) => stops.length >= FEWEST_ALIKE && uniq(compact(map(stops, 'sight'))).length <= 1,
  );
  const taken = new Set(inTown.flat());
  const isLeft = (passage) => isOpen(passage) && !taken.has(passage.from) && !taken.has(passage.to);
  const atSight = findAlike(passages, isLeft, findSpot, REACH_KM.sight).filter(
    (stops) =>
      stops[0].sight ||
      (stops.length >= FEWEST_ALIKE &&
        stops.every((stop) => distanceKm(stop, stops[0]) <= REACH_KM.town)),
  );

  return [
    ...inTown.map((stops) => [stops, stops[0].city]),
    ...atSight.map((stops) => [stops, findSpot(stops[0])]),
  ]
    .sort(([a], [b]) => a[0].order - b[0].order)
    .map(([stops, place]) => {
      const acrossKm = distanceKm(
        stops[0],
        maxBy(stops, (stop) => distanceKm(stops[0], stop)),
      );
      return {
        id: `merge/${stops[0].id}`,
        kind: 'merge',
        place,
        stops,
        evidence: `within ${Math.ceil(acrossKm)} km and ${durationWords(spanHours(stops))}`,
        itemIds: stops.map(({ ref }) => ref[0]),
        subjectIds: stops.slice(1).flatMap(({ ref }) => ref),
      };
    });
}
