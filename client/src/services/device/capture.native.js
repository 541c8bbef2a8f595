import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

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
