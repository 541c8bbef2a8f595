import { distanceKm } from '../geo/index.js';
import { HOUR_MS, localDay } from '../time/index.js';
import { areJoinedByLand } from './landRoutes.js';
import { FLY_ABOVE_KM, OPEN_SEA, SAME_PLACE_KM, TOLERANCE_KM, WALK_BELOW_KM } from './rules.js';
import { legEnds, legKey } from './trip.js';

// Going to bed at 1 am and getting up at 8 is a night too, although the date stays the same.
const DEAD_OF_NIGHT_MS = 4 * HOUR_MS;

function crossesSea(from, to, km) {
  if (from.landmass === null || to.landmass === null) return false;
  const isMoored = from.landmass === OPEN_SEA && to.landmass === OPEN_SEA && km <= SAME_PLACE_KM;
  return !isMoored && !areJoinedByLand(from.landmass, to.landmass);
}

function defaultMode(km, hasLandRoute) {
  if (!hasLandRoute || km > FLY_ABOVE_KM + TOLERANCE_KM) return 'plane';
  return km < WALK_BELOW_KM - TOLERANCE_KM ? 'walking' : 'car';
}

function spansOneNight(from, to) {
  const nightsBefore = (instant) => localDay(instant - DEAD_OF_NIGHT_MS, from.timeZone);
  return (
    from.isDated && to.isDated && nightsBefore(to.arriveAt) === nightsBefore(from.departAt) + 1
  );
}

/**
 * The mode that the user chose for each leg, or null. If Paris to Nice is set to train and photos
 * from Lyon are added later, both new legs are train. Where choices overlap, the one that spans the
 * fewest legs wins.
 */
export function chosenModes(stops, legModes) {
  const orderOf = new Map(stops.map((stop, order) => [stop.id, order]));
  const modes = new Array(Math.max(0, stops.length - 1)).fill(null);
  Object.entries(legModes)
    .map(([key, mode]) => [...legEnds(key).map((id) => orderOf.get(id)), mode])
    .filter(([from, to]) => from < to)
    .sort(([fromA, toA], [fromB, toB]) => toB - fromB - (toA - fromA) || fromA - fromB)
    .forEach(([from, to, mode]) => modes.fill(mode, from, to));
  return modes;
}

/** The legs that join stops in travel order. */
export function buildLegs(stops, legModes) {
  return chosenModes(stops, legModes).map((chosen, order) => {
    const from = stops[order];
    const to = stops[order + 1];
    const km = distanceKm(from, to);
    const isOverSea = crossesSea(from, to, km);
    return {
      id: legKey(from.id, to.id),
      fromStopId: from.id,
      toStopId: to.id,
      mode: chosen ?? defaultMode(km, !(isOverSea || from.isInFlight || to.isInFlight)),
      isModeChosen: chosen !== null,
      distanceKm: km,
      crossesSea: isOverSea,
      isOvernight: km <= SAME_PLACE_KM && spansOneNight(from, to),
    };
  });
}
