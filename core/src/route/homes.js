// A trip usually starts or ends at home. Others must not learn where that is, so either end is
// hidden on suspicion alone. A title leaves out only a start that the photos show to be home.
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import { distanceKm } from '../geo/index.js';
import { DAY_MS } from '../time/index.js';
import { STOP_RADIUS_KM } from './rules.js';

// The station and the ring road are still part of leaving home.
const WAY_OUT_KM = 25;
// A trip that does not come back left home only if it took few photos there, and then went far.
const ONE_WAY = { share: 0.1, km: 100 };

/**
 * The ends of a trip that a stop or a photo is at. Each of them may be a home.
 * @param {{ lat: number, lon: number }} position
 * @param {Stop[]} stops
 */
export const findHomesAt = (position, stops) =>
  [stops[0], stops.at(-1)].filter((end) => distanceKm(end, position) <= STOP_RADIUS_KM);

/**
 * What is shown in place of a stop that may be a home. Where its place was never looked up, that is
 * no more than its position to about 10 km.
 * @param {Stop} stop
 * @returns {StandIn}
 */
export const findStandIn = ({ standIn, name, city, country, lat, lon }) =>
  standIn ?? {
    name: city ?? country ?? name,
    lat: round(lat, 1),
    lon: round(lon, 1),
  };

/**
 * The stops, with a stand-in for every visit to a home. A name that the user gave stays.
 * @param {Stop[]} stops
 */
export const hideHomes = (stops) =>
  stops.map((stop) => {
    const homes = findHomesAt(stop, stops);
    if (homes.length === 0) return stop;
    // All visits get one stand-in: two different ones would tell of a house on the line between them.
    const standIn = stop.isPublic
      ? findStandIn(stop)
      : { area: null, ...findStandIn(homes.find((home) => !home.isPublic) ?? stop) };
    return { ...stop, ...standIn, name: stop.hasOwnName ? stop.name : standIn.name };
  });

/** Whether some stops in a row could be leaving home or coming back: brief, and no sightseeing. */
const isPassing = (stops) =>
  stops.at(-1).departAt - stops[0].arriveAt < DAY_MS &&
  stops.every((stop) => stop.isAirport || !(stop.isPublic || stop.sights.length > 1));

/**
 * The stops without the home that the trip starts from, and without its return there.
 * @param {(Stop & { photoCount: number })[]} stops
 */
export function leaveHome(stops) {
  const isAtStart = (stop) => distanceKm(stop, stops[0]) <= WAY_OUT_KM;
  const [leaving, returning] = [takeWhile(stops, isAtStart), takeRightWhile(stops, isAtStart)];
  const away = stops.slice(leaving.length, stops.length - returning.length);
  if (away.every((stop) => stop.isAirport) || !isPassing(leaving)) return stops;
  const isHome =
    returning.length > 0
      ? isPassing(returning)
      : sumBy(leaving, 'photoCount') <= ONE_WAY.share * sumBy(stops, 'photoCount') &&
        distanceKm(stops[0], away[0]) >= ONE_WAY.km;
  return isHome ? away : stops;
}
