import { fitWithin, greyOf, JPEG_QUALITY } from '../pixels';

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

/** Makes this worker answer each request with the picture that `bitmapOf(request)` decodes. */
export function servePictures(bitmapOf) {
  self.onmessage = async ({ data: request }) => {
    try {
      self.postMessage({ result: await draw(await bitmapOf(request), request) });
    } catch (error) {
      self.postMessage({ error: `The picture could not be decoded: ${error.message}` });
    }
  };
}
