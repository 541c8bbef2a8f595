/** From the fewest viewers to the most. */
export const VISIBILITIES = ['private', 'followers', 'public'];

/**
 * Why a trip cannot be published yet, or null. The title needs no check: every route has one.
 * @param {Route} route
 */
export function publishObstacle({ status, stopCount }) {
  if (status === 'live') return 'Finish this Live Trip before you publish it.';
  if (stopCount === 0)
    return 'A trip needs at least one stop. Add photos, or place one on the map.';
  return null;
}
