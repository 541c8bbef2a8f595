import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getAssetInfoAsync } from 'expo-media-library';
import decodeJpeg from 'jpeg-js/lib/decoder';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { findOwnFileUri } from './ownFiles';
import { fitWithin, JPEG_QUALITY, SIDES, toGrey } from './pixels';

// iOS decodes a photo at full size, which at 48 megapixels takes 200 MB, twice over.
const oneAtATime = pLimit(1);

const addressOf = (id) =>
  findOwnFileUri(id) ??
  (Platform.OS === 'ios' ? `ph://${id}` : `content://media/external/file/${id}`);

/**
 * expo-image draws this address at the size of its view, and a video as its first frame. Neither
 * system says cheaply whether an asset is still there, so a deleted one fails when it is drawn.
 */
export const pictureUri = async (localAssetId) => addressOf(localAssetId);

/** Android can decode straight to a smaller size, though not an animation. */
async function loadSource(uri, maxSide, hold) {
  if (Platform.OS === 'ios') return uri;
  const image = hold(await Image.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide }));
  return image.isAnimated ? uri : image;
}

async function drawJpeg(localAssetId, maxSide) {
  // The garbage collector would free native bitmaps too late.
  const held = [];
  const hold = (object) => held[held.push(object) - 1];
  try {
    const source = await loadSource(addressOf(localAssetId), maxSide, hold);
    const context = hold(ImageManipulator.manipulate(source));
    const upright = hold(await context.renderAsync());
    const resized = hold(await context.resize(fitWithin(upright, maxSide)).renderAsync());
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    return await file.bytes().finally(() => file.delete());
  } finally {
    held.forEach((object) => object.release());
  }
}

/** An upright JPEG without metadata, or null for a deleted asset. Any other failure rejects. */
export async function pictureJpeg(localAssetId, maxSide) {
  try {
    return await oneAtATime(drawJpeg, localAssetId, Math.min(maxSide, SIDES.full));
  } catch (error) {
    if (findOwnFileUri(localAssetId)) throw error;
    // An iCloud photo that is out of reach fails just as a deleted one does.
    if (await getAssetInfoAsync(localAssetId, { shouldDownloadFromNetwork: false })) throw error;
    return null;
  }
}

export async function pictureGrey(localAssetId, side) {
  const jpeg = await pictureJpeg(localAssetId, side);
  return jpeg && toGrey(decodeJpeg(jpeg, { useTArray: true }));
}
