import { fromByteArray } from 'base64-js';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqueId from 'lodash/uniqueId';
import { choosePhotos } from '#core/route';
import { buildExportRoute } from '#core/sharing';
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

/** The ids for a poster's slots: the user's own, or the cover and then the best in travel order. */
function planPhotos(route, ranked, count, ownIds) {
  const best = [...ranked.slice(0, 1), ...sortBy(ranked.slice(1, count), 'stop.order')];
  const own = ownIds.filter((id) => route.items[id]?.stopId);
  return uniq([...own, ...best.map(({ item }) => item.id)]).slice(0, count);
}

/**
 * A design's `photos` as `{ id, slot, uri, stop }`, and the `photoIds` that were meant for its slots.
 * One that is deleted or out of reach gives its slot to a spare, and adds to `leftOutCount`.
 */
export async function loadPhotos(route, { photoCount = 0, photoIds: ownIds = [] }, side) {
  const ranked = photoCount > 0 ? rankPhotos(route, photoCount) : [];
  const photoIds = planPhotos(route, ranked, photoCount, ownIds);
  const spares = ranked.map(({ item }) => item.id).filter((id) => !photoIds.includes(id));
  // Android reports a picture as loaded only when it misses its cache, so each address is new.
  const type = `image/jpeg;v=${uniqueId()}`;
  const { stops } = buildExportRoute(route);
  const photos = [];
  for (const [slot, meantId] of photoIds.entries()) {
    for (let id = meantId; id; id = spares.shift()) {
      const item = route.items[id];
      const jpeg = await tripPictureJpeg(route.id, item, side).catch(
        orLog('Loading a photo', null),
      );
      if (!jpeg) continue;
      const stop = stops.find((it) => it.id === item.stopId);
      photos.push({ id, slot, stop, uri: `data:${type};base64,${fromByteArray(jpeg)}` });
      break;
    }
  }
  const leftOutCount = photoIds.filter((id) => !photos.some((photo) => photo.id === id)).length;
  return { photos, photoIds, leftOutCount };
}

export const keepTypefaces = () => loadTypefaces(Object.values(TYPEFACES));

/** The longer side for each of a poster's photos, where a lone one would have `pixels`. */
export const choosePhotoSide = (count, pixels) =>
  Math.round(Math.min(count > 4 ? 0.75 * pixels : pixels, Math.sqrt(MOST_PICTURE_PIXELS / count)));

/** Loads all that a design needs and lays it out, so that it then renders at once and whole. */
export async function preparePoster(design, route, { pixels, coarseness }) {
  const { photoCount = 0 } = design;
  const side = choosePhotoSide(photoCount, pixels);
  const [loaded] = await Promise.all([loadPhotos(route, design, side), keepTypefaces()]);
  const sheet = await layOutPoster(design, route, { photos: loaded.photos, atlas, coarseness });
  return { ...sheet, ...loaded };
}
