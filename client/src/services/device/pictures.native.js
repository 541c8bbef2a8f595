import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { addListener } from 'expo-media-library';
import decodeJpeg from 'jpeg-js/lib/decoder';
import once from 'lodash/once';
import QuickLRU from 'quick-lru';
import { Platform } from 'react-native';
import { findOwnFileUri } from './ownFiles';
import { drawInTurn } from './phone/pictureQueue';
import { shrink } from './phone/shrinking';
import { fetchInfo } from './phone/systemInfo';
import { JPEG_QUALITY, SIDES, toGrey } from './pixels';

const LARGEST_CACHED = 1024;
// JavaScript decodes a strip without a break. A multiple of 16 keeps JPEG's blocks whole.
const STRIP_ROWS = 32;

// The library announces a deletion, but not an edit: that shows after a minute.
const cache = new QuickLRU({ maxSize: 48, maxAge: 60_000 });
const followLibrary = once(() => addListener(() => cache.clear()));

const addressOf = (id) =>
  findOwnFileUri(id) ??
  (Platform.OS === 'ios' ? `ph://${id}` : `content://media/external/file/${id}`);

/**
 * expo-image draws this address at the size of its view, and a video as its first frame. Neither
 * system says cheaply whether an asset is still there, so a deleted one fails when it is drawn.
 */
export const pictureUri = async (localAssetId) => addressOf(localAssetId);

/** What `convert(image, track)` makes of an asset's picture, or null for a deleted asset. */
async function convertPicture(localAssetId, maxSide, convert) {
  async function draw() {
    // The garbage collector would free native bitmaps too late.
    const held = [];
    const track = (object) => held[held.push(object) - 1];
    try {
      return await convert(await shrink(addressOf(localAssetId), maxSide, track), track);
    } finally {
      held.forEach((object) => object.release());
    }
  }
  try {
    return await drawInTurn(draw);
  } catch (error) {
    // An iCloud photo that is out of reach fails just as a deleted one does.
    if (findOwnFileUri(localAssetId) || (await fetchInfo({ localAssetId }))) throw error;
    return null;
  }
}

async function encodeJpeg(image) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** An upright JPEG without metadata, or null for a deleted asset. Any other failure rejects. */
export async function pictureJpeg(localAssetId, maxSide) {
  const draw = () => convertPicture(localAssetId, Math.min(maxSide, SIDES.full), encodeJpeg);
  if (maxSide > LARGEST_CACHED || findOwnFileUri(localAssetId)) return draw();

  const key = `${maxSide} ${localAssetId}`;
  if (cache.has(key)) return cache.get(key);
  const drawing = draw();
  cache.set(key, drawing);
  let jpeg;
  try {
    jpeg = await drawing;
    return jpeg;
  } finally {
    // Listening needs access to the library, which a picture has just proved.
    if (jpeg) followLibrary();
    else cache.delete(key);
  }
}

/** No library here hands over pixels, so they come as JPEGs, in strips to keep the screen alive. */
async function readGrey(image, track) {
  const { width, height } = image;
  const pixels = new Uint8Array(width * height);
  for (let top = 0; top < height; top += STRIP_ROWS) {
    const box = { originX: 0, originY: top, width, height: Math.min(STRIP_ROWS, height - top) };
    const strip = track(await track(ImageManipulator.manipulate(image)).crop(box).renderAsync());
    pixels.set(
      toGrey(decodeJpeg(await encodeJpeg(strip), { useTArray: true })).pixels,
      top * width,
    );
  }
  return { pixels, width, height };
}

export const pictureGrey = (localAssetId, side) => convertPicture(localAssetId, side, readGrey);

/** The phone's decoder is part of the app. */
export function prepareDecoder() {}
