// What the stage asks the app for. The bridge to a WebView carries only text, so bytes go as base64.
import { fromByteArray } from 'base64-js';
import { orLog } from '../../utils/errors';
import { readMapPack } from '../mapPacks';
import { tripPictureJpeg } from '../tripPictures';
import { readTrack } from './music';

/** Enough for the largest print in a frame; the preview is half the size. */
export const PHOTO_SIDES = { export: 1280, preview: 640, check: 32 };

export const asText = (bytes) => (bytes ? fromByteArray(bytes) : null);

export const readPack = async (name) => asText(await readMapPack(name));
export const readSound = async (track) => asText(await readTrack(track));

/** Null for a photo that was deleted, or that cannot be had just now. */
export const photoOrNull = async (route, itemId, side) =>
  route.items[itemId]
    ? tripPictureJpeg(route.id, route.items[itemId], side).catch(orLog('Loading a photo', null))
    : null;
