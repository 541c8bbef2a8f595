import round from 'lodash/round.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { POSITION_DECIMALS } from './outsiderRoute.js';

export const MAGNET_MIN_PHOTOS = 10;

function placesAt({ city, cityId, country, countryCode, lat, lon }) {
  // A magnet is seen outside the trip, so it knows its position no better than an outsider does.
  const position = {
    country,
    countryCode,
    lat: round(lat, POSITION_DECIMALS),
    lon: round(lon, POSITION_DECIMALS),
  };
  return [
    { ...position, type: 'city', placeKey: cityId, name: city },
    { ...position, type: 'country', placeKey: countryCode, name: country },
  ].filter((place) => place.placeKey);
}

/**
 * What a trip earns: each of `earnerIds` gets a magnet for each of `places`, unless they have it.
 * Only uploaded photos count, and `photoCount` is their number. Videos count for nothing.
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
