// iOS makes a picture of any size, from its own thumbnails, only for a view. So `OffScreen` shows the
// picture off screen, and that view is captured. This also turns 10-bit HDR into 8 bits.
import uniqueId from 'lodash/uniqueId';
import pTimeout from 'p-timeout';
import { releaseCapture } from 'react-native-view-shot';
import { create } from 'zustand';
import { ExpectedError } from '../../../utils/errors';

// expo-image says nothing of a picture that iCloud does not deliver.
const PATIENCE_MS = 10_000;

/** Each of the `requests` is `{ key, uri, side, onShown, onError }`. */
export const useOffScreen = create(() => ({ isMounted: false, requests: [] }));

const changeRequests = (change) =>
  useOffScreen.setState(({ requests }) => ({ requests: change(requests) }));

/**
 * Resolves to a square image file of about `side` pixels with the picture in its middle, as
 * `{ uri, picture, release }`. `picture` is the size at which the system gave it.
 */
export async function captureOffScreen(uri, side) {
  if (!useOffScreen.getState().isMounted) throw new ExpectedError('The app is not on screen.');
  const key = uniqueId();
  const showing = new Promise((onShown, onError) =>
    changeRequests((requests) => [...requests, { key, uri, side, onShown, onError }]),
  );
  try {
    const message = new ExpectedError('The photo did not arrive from the cloud.');
    const { view, picture } = await pTimeout(showing, { milliseconds: PATIENCE_MS, message });
    const path = await view.capture();
    return { uri: `file://${path}`, picture, release: () => releaseCapture(path) };
  } finally {
    changeRequests((requests) => requests.filter((request) => request.key !== key));
  }
}
