import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { distanceKm } from '../geo/index.js';
import { layOutTrip } from '../route/layout.js';
import { isLocated } from '../route/moments.js';
import { buildRoute } from '../route/route.js';
import { OPEN_SEA } from '../route/rules.js';
import { makeStopRef } from '../route/stopRefs.js';
import { mapInSlices, SHORT_SLICE } from '../slices/index.js';
import { HOUR_MS, MINUTE_MS } from '../time/index.js';

/**
 * The route's stops, each with its located moments in time order (`fixes`). Its `ref` is of those
 * alone, so that it still names the stop after a shifted clock has moved the other photos.
 */
export function* listVisits(trip) {
  const fixes = groupBy(layOutTrip(trip).moments.filter(isLocated), 'stopId');
  function toVisit(stop) {
    const own = fixes[stop.id] ?? [];
    return { ...stop, fixes: own, ref: own.length ? makeStopRef({ moments: own }) : stop.ref };
  }
  return yield* mapInSlices(buildRoute(trip).stops, toVisit, SHORT_SLICE);
}

/** The last photo before a leg and the first after it, of one member: two may have been apart. */
function findEnds(from, to) {
  const pairs = uniqBy(to.fixes, ({ item }) => item.addedBy).map((reached) => ({
    reached,
    left: findLast(
      from.fixes,
      ({ item, takenAt }) => item.addedBy === reached.item.addedBy && takenAt <= reached.takenAt,
    ),
  }));
  const known = pairs.filter(({ left }) => left);
  return minBy(known, ({ left, reached }) => reached.takenAt - left.takenAt);
}

function measure({ left, reached }) {
  const hours = Math.max(MINUTE_MS, reached.takenAt - left.takenAt) / HOUR_MS;
  const gapKm = distanceKm(left.position, reached.position);
  return { left, reached, hours, gapKm, kmh: gapKm / hours };
}

/**
 * What the photos tell of each leg. From the photo that `left` to the one that `reached` the next
 * stop, `gapKm` took `hours`. Waits count too, so `kmh` is the least that the speed can have been.
 * A leg without such photos has none of these. The server's word on the sea beats the terrain's.
 */
export function* listPassages(trip, visits, terrain) {
  const isAtSea = (stop) =>
    !stop.isInFlight && (stop.landmass ?? terrain.landmassAt(stop)) === OPEN_SEA;
  const atSea = yield* mapInSlices(visits, isAtSea, SHORT_SLICE);
  function toPassage(leg, order) {
    const [from, to] = [visits[order], visits[order + 1]];
    const ends = findEnds(from, to);
    const isCharted = from.landmass !== null && to.landmass !== null;
    return {
      leg,
      order,
      from,
      to,
      km: leg.distanceKm,
      isChosen: leg.isModeChosen,
      isInFlight: from.isInFlight || to.isInFlight,
      leavesAtSea: atSea[order],
      endsAtSea: atSea[order + 1],
      crossesSea: isCharted ? leg.crossesSea : !terrain.hasLandRoute(from, to),
      ...(ends && measure(ends)),
    };
  }
  return yield* mapInSlices(buildRoute(trip).legs, toPassage, SHORT_SLICE);
}
