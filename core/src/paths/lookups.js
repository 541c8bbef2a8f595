import compact from 'lodash/compact.js';
import pickBy from 'lodash/pickBy.js';
import size from 'lodash/size.js';
import uniq from 'lodash/uniq.js';
import { buildRoute } from '../route/route.js';
import { buildOutsiderRoute } from '../sharing/outsiderRoute.js';
import { listPathKeys, namePathEnds, readPathKey } from './table.js';

/** The members' route, and the one that others see, whose stops may stand elsewhere. */
function listShownRoutes(trip) {
  const route = buildRoute(trip);
  return trip.visibility === 'private' ? [route] : [route, buildOutsiderRoute(route)];
}

/**
 * The keys of the paths that have yet to be looked up.
 * @param {Trip} trip
 */
export const listMissingPaths = (trip) =>
  uniq(compact(listShownRoutes(trip).flatMap(listPathKeys))).filter((key) => !(key in trip.paths));

/**
 * The trip without the paths between places that no leg joins any more, which would still tell of a
 * removed stop. A leg keeps the paths of its earlier modes, so that changing back needs no lookup.
 * @param {Trip} trip
 */
export function dropStalePaths(trip) {
  if (size(trip.paths) === 0) return trip;
  const joined = new Set(
    listShownRoutes(trip).flatMap(({ stops }) =>
      stops.slice(1).map((to, order) => namePathEnds(stops[order], to)),
    ),
  );
  const paths = pickBy(trip.paths, (_, key) => {
    const { from, to } = readPathKey(key);
    return joined.has(namePathEnds(from, to));
  });
  return size(paths) === size(trip.paths) ? trip : { ...trip, paths };
}
