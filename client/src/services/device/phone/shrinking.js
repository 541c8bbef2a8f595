// The ways to get a picture as a small, upright native image. Each passes what it makes through
// `track`, for its caller to release.
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { fitWithin, SIDES } from '../pixels';
import { captureOffScreen } from './offScreen';

async function decode(source, maxSide, track) {
  const context = track(ImageManipulator.manipulate(source));
  const upright = track(await context.renderAsync());
  return track(await context.resize(fitWithin(upright, maxSide)).renderAsync());
}

/** Android can decode straight to a smaller size, though not an animation. */
async function decodeSmall(uri, maxSide, track) {
  const image = track(await Image.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide }));
  return decode(image.isAnimated ? uri : image, maxSide, track);
}

async function capture(uri, maxSide, track) {
  const { picture, uri: file } = track(await captureOffScreen(uri, maxSide));
  const context = track(ImageManipulator.manipulate(file));
  const { width: side } = track(await context.renderAsync());
  // Rounded up, so that no line of a margin is left.
  const longer = Math.max(picture.width, picture.height);
  const findMargin = (length) =>
    Math.min(Math.ceil((side * (1 - length / longer)) / 2), (side - 1) >> 1);
  const [originX, originY] = [picture.width, picture.height].map(findMargin);
  context.crop({ originX, originY, width: side - 2 * originX, height: side - 2 * originY });
  return track(await context.resize(fitWithin(picture, maxSide)).renderAsync());
}

/**
 * On iOS the manipulator decodes a photo whole, and fails on 10-bit HDR. A capture does neither, but
 * works on the main thread, so at the largest size it comes second.
 */
export function shrink(uri, maxSide, track) {
  if (Platform.OS !== 'ios') return decodeSmall(uri, maxSide, track);
  if (!uri.startsWith('ph:')) return decode(uri, maxSide, track);
  const [first, second] = maxSide < SIDES.full ? [capture, decode] : [decode, capture];
  return first(uri, maxSide, track).catch((cause) =>
    second(uri, maxSide, track).catch((error) => Promise.reject(Object.assign(error, { cause }))),
  );
}
