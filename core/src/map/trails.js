// A stop's trail is where its photos were taken, in time order: `[{ id, lat, lon }]`.
import sortBy from 'lodash/sortBy.js';
import { distanceKm } from '../geo/index.js';

// Photos that all lie closer to the first than this differ by little more than GPS's own error.
const LEAST_REACH_KM = 0.08;
// Outside towns, stops this close count as one place.
const SAME_PLACE_KM = 5;

function findTrail({ shotIds }, items) {
  const located = shotIds
    .map((id) => items[id])
    .filter(({ placement, takenAt }) => placement === 'gps' && takenAt !== null);
  const trail = sortBy(located, 'takenAt').map(({ id, lat, lon }) => ({ id, lat, lon }));
  return trail.some((photo) => distanceKm(trail[0], photo) >= LEAST_REACH_KM) ? trail : [];
}

const addTrails = (route, hasTrail) => ({
  ...route,
  stops: route.stops.map((stop) => ({
    ...stop,
    trail: hasTrail(stop) ? findTrail(stop, route.items) : [],
  })),
});

/**
 * The route with a `trail` on each stop, which is empty where the photos are from one spot. A
 * non-member's route has no photo positions, and so no trails.
 * @param {Route} route
 */
export const withTrails = (route) => addTrails(route, () => true);

const isSamePlace = (a, b) =>
  (Boolean(a.cityId) && a.cityId === b.cityId) || distanceKm(a, b) <= SAME_PLACE_KM;

/**
 * The same for a video or a poster, which anyone may see. A trip through several places may start
 * or end at home, so no visit to its first or last place has a trail.
 * @param {Route} route
 */
export function withPublicTrails(route) {
  const { stops } = route;
  const ends = [stops[0], stops[stops.length - 1]];
  const isOnePlace = stops.every((stop) => isSamePlace(stop, stops[0]));
  return addTrails(route, (stop) => isOnePlace || !ends.some((end) => isSamePlace(stop, end)));
}
