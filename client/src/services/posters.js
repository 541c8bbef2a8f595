import { fromByteArray } from 'base64-js';
import sortBy from 'lodash/sortBy';
import uniqueId from 'lodash/uniqueId';
import { choosePhotos } from '#core/route';
import { layOutPoster } from '../drawing/posters/prepare';
import { TYPEFACES } from '../drawing/posters/typefaces';
import { orLog } from '../utils/errors';
import { MOST_PICTURE_PIXELS } from './device/capture';
import { loadTypefaces } from './device/typefaces';
import { atlas } from './mapPacks';
import { tripPictureJpeg } from './tripPictures';

const MOST_MISSES = 100;

/** Sorting 0, 1, 2… by this puts far-apart numbers first. */
const scatter = (number) => (number * 0.618034) % 1;

/**
 * A route's `count` best photos for a poster, and spares: the cover, then the best of each stop in turn,
 * favorites first. However few are taken, they are spread over the whole trip.
 */
function rankPhotos({ stops, items, coverItemId }, count) {
  const cover = items[coverItemId];
  const perStop = count + Math.ceil(MOST_MISSES / stops.length);
  const photos = stops.flatMap((stop) => {
    const others = stop.shotIds.filter((id) => id !== (cover.sameShotAs ?? cover.id));
    const best = choosePhotos(
      others.map((id) => items[id]),
      perStop,
      stop.hasOwnOrder,
    );
    const own = cover.stopId === stop.id ? [cover, ...best] : best;
    return own.map((item, turn) => ({ item, stop, turn }));
  });
  return sortBy(
    photos,
    ({ item }) => item !== cover,
    'turn',
    ({ item }) => !item.isFavorite,
    ({ stop }) => scatter(stop.order),
  ).slice(0, count + MOST_MISSES);
}

/**
 * Up to `count` `{ uri, stop }`, the cover first and the rest in travel order. What is deleted or
 * out of reach gives way to the next photo.
 */
export async function loadPhotos(route, count, side) {
  const loaded = [];
  for (const { item, stop } of count > 0 ? rankPhotos(route, count) : []) {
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

/** The longer side for each of a poster's photos, where a lone one would have `pixels`. */
export const choosePhotoSide = (count, pixels) =>
  Math.round(Math.min(count > 4 ? 0.75 * pixels : pixels, Math.sqrt(MOST_PICTURE_PIXELS / count)));

/** Loads all that a design needs and lays it out, so that it then renders at once and whole. */
export async function preparePoster(design, route, { pixels, coarseness }) {
  const { photoCount = 0 } = design;
  const side = choosePhotoSide(photoCount, pixels);
  const [photos] = await Promise.all([loadPhotos(route, photoCount, side), keepTypefaces()]);
  return layOutPoster(design, route, { photos, atlas, coarseness });
}
