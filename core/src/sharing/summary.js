import pick from 'lodash/pick.js';

/** What a list shows of a route. Give it an outsider's route, and it tells no more than that. */
export function summarize(route) {
  const cover = route.items[route.coverItemId];
  return {
    ...pick(route, 'id', 'ownerId', 'title', 'status', 'visibility', 'startDate', 'endDate'),
    ...pick(route, 'distanceKm', 'stopCount', 'countryCount', 'dayCount'),
    itemCount: Object.keys(route.items).length,
    cover: cover ? pick(cover, 'id', 'kind', 'addedBy', 'deviceId', 'localAssetId') : null,
  };
}
