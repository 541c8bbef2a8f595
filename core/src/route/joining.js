import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { indexNearby } from '../geo/index.js';
import { NEAREST_STOP_MS, STOP_RADIUS_KM, TOLERANCE_KM } from './rules.js';
import { countUpTo } from './sorted.js';

/** How far an instant lies outside a stop's stay; 0 within it. */
export const timeFromStop = (stop, instant) =>
  Math.max(0, stop.arriveAt - instant, instant - stop.departAt);

/** Returns a function that finds the stop nearest to an instant. */
function indexByTime(allStops) {
  const stops = sortBy(
    allStops.filter((stop) => stop.isDated),
    'arriveAt',
  );
  // A merged stop can outlast the ones after it, so track the latest departure so far.
  const lastToLeave = [];
  for (const stop of stops) {
    const latest = lastToLeave[lastToLeave.length - 1];
    lastToLeave.push(latest?.departAt > stop.departAt ? latest : stop);
  }
  return (instant) => {
    const next = countUpTo(stops, 'arriveAt', instant);
    const [nearest] = [stops[next - 1], lastToLeave[next - 1], stops[next]]
      .filter((stop) => stop && timeFromStop(stop, instant) <= NEAREST_STOP_MS)
      .sort((a, b) => timeFromStop(a, instant) - timeFromStop(b, instant));
    return nearest;
  };
}

/** As `indexByTime` for a moment. While members are apart, it looks among its own party's stops. */
function indexByParty(stops, splits) {
  const nearestOfAll = indexByTime(stops);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const indexParty = memoize((party) =>
    indexByTime([...new Set(party.moments.map(({ stopId }) => stopsById.get(stopId)))]),
  );
  return ({ takenAt, item }) => {
    const split = splits[countUpTo(splits, 'from', takenAt) - 1];
    const party =
      takenAt <= split?.to && split.parties.find(({ members }) => members.includes(item.addedBy));
    return (party && indexParty(party)(takenAt)) || nearestOfAll(takenAt);
  };
}

/** Puts each moment that is in no stop yet in the nearest one, by time or else by position. */
export function joinNearestStops(moments, stops, splits) {
  const nearestInTime = indexByParty(stops, splits);
  const nearby = indexNearby(stops);
  for (const moment of moments) {
    if (moment.stopId !== null) continue;
    let stop;
    if (moment.takenAt !== null) stop = nearestInTime(moment);
    else if (moment.position) [stop] = nearby(moment.position, STOP_RADIUS_KM + TOLERANCE_KM, 1);
    moment.stopId = stop?.id ?? null;
    moment.placement = stop ? (moment.placement ?? 'timeNearest') : 'unplaced';
  }
}
