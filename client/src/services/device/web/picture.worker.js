// The one worker script: Metro would move what two of them share into a bundle that neither loads.
import { fitWithin, greyOf, JPEG_QUALITY } from '../pixels';
import { heifBitmap } from './heif';

function draw(bitmap, { maxSide, asGrey }) {
  const { width, height } = fitWithin(bitmap, maxSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return asGrey
    ? greyOf(context.getImageData(0, 0, width, height))
    : canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

function bitmapOf(request) {
  if (request.wasmUri) return heifBitmap(request);
  return request.source instanceof Blob ? createImageBitmap(request.source) : request.source;
}

self.onmessage = async ({ data: request }) => {
  try {
    self.postMessage({ result: await draw(await bitmapOf(request), request) });
  } catch (error) {
    self.postMessage({ error: `The picture could not be decoded: ${error.message}` });
  }
};
