// iOS makes a picture of any size, from its own thumbnails, only for a view. So `Easel` shows the
// picture off screen, and that view is captured. This also turns 10-bit HDR into 8 bits.
import uniqueId from 'lodash/uniqueId';
import pTimeout from 'p-timeout';
import { releaseCapture } from 'react-native-view-shot';
import { create } from 'zustand';
import { ExpectedError } from '../../../utils/errors';

// expo-image says nothing of a picture that iCloud does not deliver.
const PATIENCE_MS = 10_000;

/** Each of the `sitters` is `{ key, uri, side, onShown, onError }`. */
export const useEasel = create(() => ({ isUp: false, sitters: [] }));

const changeSitters = (change) =>
  useEasel.setState(({ sitters }) => ({ sitters: change(sitters) }));

/**
 * Resolves to a square image file of about `side` pixels with the picture in its middle, as
 * `{ uri, picture, release }`. `picture` is the size at which the system gave it.
 */
export async function captureOnEasel(uri, side) {
  if (!useEasel.getState().isUp) throw new ExpectedError('The app is not on screen.');
  const key = uniqueId();
  const showing = new Promise((onShown, onError) =>
    changeSitters((sitters) => [...sitters, { key, uri, side, onShown, onError }]),
  );
  try {
    const message = new ExpectedError('The photo did not arrive from the cloud.');
    const { view, picture } = await pTimeout(showing, { milliseconds: PATIENCE_MS, message });
    const path = await view.capture();
    return { uri: `file://${path}`, picture, release: () => releaseCapture(path) };
  } finally {
    changeSitters((sitters) => sitters.filter((sitter) => sitter.key !== key));
  }
}
