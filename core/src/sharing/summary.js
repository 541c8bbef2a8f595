import pick from 'lodash/pick.js';

/**
 * What a list of trips shows of a route.
 * @param {Route} route For a non-member, pass the one from `buildOutsiderRoute`.
 */
export function summarize(route) {
  const cover = route.items[route.coverItemId];
  return {
    ...pick(route, 'id', 'ownerId', 'title', 'status', 'visibility', 'startDate', 'endDate'),
    ...pick(route, 'distanceKm', 'stopCount', 'countryCount', 'dayCount'),
    itemCount: Object.keys(route.items).length,
    cover: cover ? pick(cover, 'id', 'kind', 'addedBy', 'deviceId', 'localAssetId') : null,
  };
}
