// The ways to get a picture as a small, upright native image. Each passes what it makes through
// `hold`, for its caller to release.
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { fitWithin, SIDES } from '../pixels';
import { captureOnEasel } from './easel';

async function decode(source, maxSide, hold) {
  const context = hold(ImageManipulator.manipulate(source));
  const upright = hold(await context.renderAsync());
  return hold(await context.resize(fitWithin(upright, maxSide)).renderAsync());
}

/** Android can decode straight to a smaller size, though not an animation. */
async function decodeSmall(uri, maxSide, hold) {
  const image = hold(await Image.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide }));
  return decode(image.isAnimated ? uri : image, maxSide, hold);
}

async function capture(uri, maxSide, hold) {
  const { picture, uri: file } = hold(await captureOnEasel(uri, maxSide));
  const context = hold(ImageManipulator.manipulate(file));
  const { width: side } = hold(await context.renderAsync());
  // Rounded up, so that no line of a margin is left.
  const longer = Math.max(picture.width, picture.height);
  const findMargin = (length) =>
    Math.min(Math.ceil((side * (1 - length / longer)) / 2), (side - 1) >> 1);
  const [originX, originY] = [picture.width, picture.height].map(findMargin);
  context.crop({ originX, originY, width: side - 2 * originX, height: side - 2 * originY });
  return hold(await context.resize(fitWithin(picture, maxSide)).renderAsync());
}

/**
 * On iOS the manipulator decodes a photo whole, and fails on 10-bit HDR. The easel does neither, but
 * works on the main thread, so at the largest size it comes second.
 */
export function shrink(uri, maxSide, hold) {
  if (Platform.OS !== 'ios') return decodeSmall(uri, maxSide, hold);
  if (!uri.startsWith('ph:')) return decode(uri, maxSide, hold);
  const [first, second] = maxSide < SIDES.full ? [capture, decode] : [decode, capture];
  return first(uri, maxSide, hold).catch((cause) =>
    second(uri, maxSide, hold).catch((error) => Promise.reject(Object.assign(error, { cause }))),
  );
}
