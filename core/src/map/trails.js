// A stop's trail is where its photos were taken, in time order: `[{ id, lat, lon }]`.
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';

// Photos that all lie closer to the first than this differ by little more than GPS's own error.
const LEAST_REACH_KM = 0.08;

function findTrail({ shotIds }, items) {
  const located = shotIds
    .map((id) => items[id])
    .filter(({ placement, takenAt }) => placement === 'gps' && takenAt !== null);
  const trail = sortBy(located, 'takenAt').map(({ id, lat, lon }) => ({ id, lat, lon }));
  return trail.some((photo) => distanceKm(trail[0], photo) >= LEAST_REACH_KM) ? trail : [];
}

/**
 * The route with a `trail` on each stop, which is empty where the photos are from one spot. A
 * non-member's route has no photo positions, and so no trails.
 * @param {Route} route
 */
export const withTrails = (route) => ({
  ...route,
  stops: route.stops.map((stop) => ({ ...stop, trail: findTrail(stop, route.items) })),
});
