// The one worker script: Metro would move what two of them share into a bundle that neither loads.
import { fitWithin, JPEG_QUALITY, toGrey } from '../pixels';
import { heifBitmap } from './heif';
import { smallerJpeg, smallerSize } from './smallerJpeg';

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

// One canvas for all requests: a worker seldom collects its garbage.
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });

function draw({ bitmap, orientation }, { maxSide, asGrey }) {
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
    ? toGrey(context.getImageData(0, 0, width, height))
    : canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** A bitmap, with the EXIF orientation that is still to be applied to it. */
async function decode(request) {
  const { source, wasmUri, orientation } = request;
  if (wasmUri) return { bitmap: await heifBitmap(request) };
  if (source instanceof Uint8Array) return { bitmap: await createImageBitmap(new Blob([source])) };
  if (!(source instanceof Blob)) return { bitmap: source };
  const size = await smallerSize(request);
  if (size) return smallerJpeg(source, size);
  return { bitmap: await createImageBitmap(source), orientation };
}

self.onmessage = async ({ data: request }) => {
  try {
    const drawn = await draw(await decode(request), request);
    const result = request.asBytes ? new Uint8Array(await drawn.arrayBuffer()) : drawn;
    self.postMessage({ result });
  } catch (cause) {
    self.postMessage({
      error: 'The picture is damaged, or this browser cannot read its kind.',
      cause: String(cause),
    });
  }
};
