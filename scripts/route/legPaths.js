import memoize from 'lodash/memoize.js';
import { drawLeg, encodePath, pathKey } from '#core/paths';
import findPath from '../../server/src/services/paths/findPath.js';

export { writeGpx } from '#core/paths';

/** The route with each leg's `path` for the mode that `modes` gives it, from stop to stop. */
export function withFoundPaths(route, modes) {
  const find = memoize(findPath);
  const legs = route.legs.map((leg, order) => {
    const ends = route.stops.slice(order, order + 2);
    const key = pathKey(modes[order], ...ends);
    const path = key && find(key);
    return { ...leg, path: path ? encodePath(drawLeg({ path }, ...ends)) : null };
  });
  return { ...route, legs };
}
