// The one worker script: Metro would move what two of them share into a bundle that neither loads.
import { fitWithin, greyOf, JPEG_QUALITY } from '../pixels';
import { heifBitmap } from './heif';

// For each EXIF orientation, the turn and mirroring about the centre that make a picture upright.
const TURNS = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

const JPEG_START = 0xff;
// Chromium alone can decode a JPEG at a fraction of its size and still report it upright.
const DECODES_SMALLER = 'userAgentData' in navigator && 'rotation' in VideoFrame.prototype;

// One canvas for all requests: a worker seldom collects its garbage.
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });

function draw(bitmap, { maxSide, asGrey, orientation }) {
  const turn = TURNS[orientation] ?? TURNS[1];
  const { width: across, height: down } = fitWithin(bitmap, maxSide);
  const [width, height] = turn[0] === 0 ? [down, across] : [across, down];
  Object.assign(canvas, { width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(...turn, width / 2, height / 2);
  context.drawImage(bitmap, -across / 2, -down / 2, across, down);
  bitmap.close();
  return asGrey
    ? greyOf(context.getImageData(0, 0, width, height))
    : canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** It takes the largest fraction within the size asked for, and fractions can be a factor 2 apart. */
async function smallerJpeg(data, maxSide) {
  const size = { desiredWidth: 2 * maxSide, desiredHeight: 2 * maxSide };
  const decoder = new ImageDecoder({ data, transfer: [data], type: 'image/jpeg', ...size });
  const { image } = await decoder.decode().finally(() => decoder.close());
  // A frame that is drawn directly stays in Chromium's image cache after it is closed.
  return createImageBitmap(image).finally(() => image.close());
}

async function bitmapOf(request) {
  const { source, maxSide, wasmUri } = request;
  if (wasmUri) return heifBitmap(request);
  if (!(source instanceof Blob)) return source;
  const [first] = new Uint8Array(await source.slice(0, 1).arrayBuffer());
  return DECODES_SMALLER && first === JPEG_START
    ? smallerJpeg(await source.arrayBuffer(), maxSide)
    : createImageBitmap(source);
}

self.onmessage = async ({ data: request }) => {
  try {
    self.postMessage({ result: await draw(await bitmapOf(request), request) });
  } catch (error) {
    self.postMessage({ error: `The picture could not be decoded: ${error.message}` });
  }
};
