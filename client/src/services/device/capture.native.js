import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/**
 * How many pixels the pictures of one captured view may have together. On Android an SVG leaves out
 * any that is not in the image cache, which holds 48 MB on a modest phone, at four bytes a pixel.
 */
export const MOST_PICTURE_PIXELS = Platform.OS === 'android' ? 11_000_000 : Infinity;

/**
 * The width to lay a view out at, for a capture of at least `pixels`. view-shot's own size options
 * only stretch what the screen's density gave. A multiple of 3 keeps a poster's height whole.
 */
export const layoutWidthFor = (pixels) => 3 * Math.ceil(pixels / PixelRatio.get() / 3);

/** Resolves to `{ uri, release }` for a PNG of a view. */
export async function capturePng(view) {
  // On iOS the default way gives a blank picture of a view that is larger than the screen.
  const path = await captureRef(view, { format: 'png', useRenderInContext: true });
  return {
    uri: path.startsWith('file:') ? path : `file://${path}`,
    release: () => releaseCapture(path),
  };
}
