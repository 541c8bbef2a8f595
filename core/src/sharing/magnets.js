import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { findStandIn } from '../route/homes.js';

export const MAGNET_MIN_PHOTOS = 10;

function placesAt(stop) {
  const { city, cityId, country, countryCode } = stop;
  // People outside the trip see magnets, and on a small country's outline a star could mark a street.
  const { lat, lon } = findStandIn(stop);
  const position = { country, countryCode, lat, lon };
  return [
    { ...position, type: 'city', placeKey: cityId, name: city },
    { ...position, type: 'country', placeKey: countryCode, name: country },
  ].filter((place) => place.placeKey);
}

/**
 * The magnets that a trip earns: each of `earnerIds` gets one for each of `places`, unless they
 * have it already. `photoCount` is the number of uploaded photos; videos do not count.
 * @param {Route} route
 * @param {{ uploadedIds: string[], memberIds: string[] }} ids The uploaded items, and the trip's
 *   members.
 */
export function listMagnets(route, { uploadedIds, memberIds }) {
  const photos = uploadedIds.map((id) => route.items[id]).filter((item) => item?.kind === 'photo');
  const photoCount = photos.length;
  if (route.status !== 'published' || photoCount < MAGNET_MIN_PHOTOS) {
    return { photoCount, places: [], earnerIds: [] };
  }
  const pictured = new Set(photos.map((photo) => photo.stopId));
  const places = route.stops.filter((stop) => pictured.has(stop.id)).flatMap(placesAt);
  const contributors = uniq([route.ownerId, ...photos.map((photo) => photo.addedBy)]);
  return {
    photoCount,
    places: uniqBy(places, 'placeKey'),
    earnerIds: contributors.filter((id) => memberIds.includes(id)),
  };
}
