// A trip usually starts or ends at home, and others must not learn where that is.
import round from 'lodash/round.js';
import { distanceKm } from '../geo/index.js';
import { STOP_RADIUS_KM } from '../route/rules.js';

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
 * The stops, with a stand-in for the first and the last and for every other visit there. The others
 * are the very same objects.
 * @param {Stop[]} stops
 */
export function hideHomes(stops) {
  const ends = [stops[0], stops.at(-1)];
  return stops.map((stop) => {
    const near = ends.filter((end) => distanceKm(end, stop) <= STOP_RADIUS_KM);
    if (near.length === 0) return stop;
    if (stop.isPublic) return { ...stop, ...findStandIn(stop) };
    // All visits get one stand-in: two different ones would tell of a house on the line between them.
    const home = near.find((end) => !end.isPublic) ?? stop;
    return { ...stop, area: null, ...findStandIn(home) };
  });
}
