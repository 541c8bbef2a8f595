import { fromByteArray } from 'base64-js';
import sortBy from 'lodash/sortBy';
import uniqueId from 'lodash/uniqueId';
import { layOutPoster } from '../drawing/posters/prepare';
import { TYPEFACES } from '../drawing/posters/typefaces';
import { orLog } from '../utils/errors';
import { loadTypefaces } from './device/typefaces';
import { atlas } from './mapPacks';
import { tripPictureJpeg } from './tripPictures';

const MOST_MISSES = 100;

/** Sorting 0, 1, 2… by this puts far-apart numbers first. */
const scatter = (number) => (number * 0.618034) % 1;

/**
 * A route's photos, the best for a poster first: the cover, then one of each stop in turn,
 * favorites first. However few are taken, they are spread over the whole trip.
 */
function rankPhotos({ stops, items, coverItemId }) {
  const isCover = ({ id }) => id === coverItemId;
  const isPlain = (item) => !item.isFavorite;
  const photos = stops.flatMap((stop) => {
    const own = stop.itemIds.map((id, at) => ({ item: items[id], stop, at }));
    return sortBy(
      own,
      ({ item }) => !isCover(item),
      ({ item }) => isPlain(item),
      ({ at }) => scatter(at),
    ).map((photo, turn) => ({ ...photo, turn }));
  });
  return sortBy(
    photos,
    ({ item }) => !isCover(item),
    'turn',
    ({ item }) => isPlain(item),
    ({ stop }) => scatter(stop.order),
  );
}

/**
 * Up to `count` `{ uri, stop }`, the cover first and the rest in travel order. What is deleted or
 * out of reach gives way to the next photo.
 */
export async function loadPhotos(route, count, side) {
  const loaded = [];
  for (const { item, stop } of count > 0 ? rankPhotos(route).slice(0, count + MOST_MISSES) : []) {
    const jpeg = await tripPictureJpeg(route.id, item, side).catch(orLog('Loading a photo', null));
    if (jpeg) loaded.push({ base64: fromByteArray(jpeg), stop });
    if (loaded.length === count) break;
  }
  // Android reports a picture as loaded only when it misses its cache, so each address is new.
  const type = `image/jpeg;v=${uniqueId()}`;
  return [...loaded.slice(0, 1), ...sortBy(loaded.slice(1), 'stop.order')].map(
    ({ base64, stop }) => ({
      uri: `data:${type};base64,${base64}`,
      stop,
    }),
  );
}

export const keepTypefaces = () => loadTypefaces(Object.values(TYPEFACES));

/** Loads all that a design needs and lays it out, so that it then renders at once and whole. */
export async function preparePoster(design, route, { pixels, coarseness }) {
  const { photoCount = 0 } = design;
  const side = Math.round(photoCount > 4 ? 0.75 * pixels : pixels);
  const [photos] = await Promise.all([loadPhotos(route, photoCount, side), keepTypefaces()]);
  return layOutPoster(design, route, { photos, atlas, coarseness });
}
