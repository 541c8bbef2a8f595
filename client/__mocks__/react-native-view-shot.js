import { File, Paths } from 'expo-file-system';
import { useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { disk, pathOf } from './expo-file-system/disk';
import { displayed } from './expo-image';
import { library } from './expo-media-library/library';

let count = 0;

/** A square view that contains one picture: that lies in its middle, between white margins. */
function paintSquare({ width, height, side, greyAt }) {
  const scale = side / Math.max(width, height);
  const [left, top] = [(side - width * scale) / 2, (side - height * scale) / 2];
  const isInside = (x, y) => x >= left && x + 1 <= side - left && y >= top && y + 1 <= side - top;
  return {
    width: side,
    height: side,
    greyAt: (x, y) => (isInside(x, y) ? greyAt((x - left) / scale, (y - top) / scale) : 255),
  };
}

/** Android answers with a file's address, and iOS with a bare path. */
function saveSnapshot(picture) {
  const file = new File(Paths.cache, `snapshot-${++count}.png`);
  file.write('PNG');
  if (picture) library.pictureFiles.set(file.uri, picture);
  return Platform.OS === 'android' ? file.uri : pathOf(file.uri);
}

export const captureRef = jest.fn(async () => saveSnapshot());

/** Holds one expo-image. */
export default function ViewShot({ ref, children }) {
  useImperativeHandle(ref, () => ({
    capture: async () =>
      saveSnapshot(
        paintSquare(displayed.get(`${children.props.source.uri} ${children.props.style.width}`)),
      ),
  }));
  return children;
}

export const releaseCapture = (uri) => disk.files.delete(uri.replace('file://', ''));
