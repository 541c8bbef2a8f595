// Chromium can decode a JPEG at a fraction of its size, in a third of the time and little memory.
// Other browsers either lack the decoder or stretch the picture to the size asked for.
const IS_ABLE = 'userAgentData' in navigator && 'rotation' in (self.VideoFrame?.prototype ?? {});
const JPEG_START = 0xff;
// Above this a photo is decoded nearly whole anyway, and copying its pixels would cost more.
const LARGEST_SIDE = 512;
const ORIENTATIONS = { plain: [1, 6, 3, 8], flipped: [2, 5, 4, 7] };

export const decodesSmaller = async (blob, maxSide) =>
  IS_ABLE &&
  maxSide <= LARGEST_SIDE &&
  new Uint8Array(await blob.slice(0, 1).arrayBuffer())[0] === JPEG_START;

export async function smallerJpeg(blob, maxSide) {
  const data = await blob.arrayBuffer();
  // It takes the largest fraction within this size, and fractions can be a factor of 2 apart.
  const size = { desiredWidth: 2 * maxSide, desiredHeight: 2 * maxSide };
  const decoder = new ImageDecoder({ data, transfer: [data], type: 'image/jpeg', ...size });
  const { image: frame } = await decoder.decode().finally(() => decoder.close());
  try {
    // A frame that is drawn stays in the image cache, and as a bitmap a turned one is squashed.
    const pixels = new ImageData(frame.visibleRect.width, frame.visibleRect.height);
    await frame.copyTo(pixels.data, { format: 'RGBA' });
    const orientation = ORIENTATIONS[frame.flip ? 'flipped' : 'plain'][frame.rotation / 90];
    const bitmap = await createImageBitmap(pixels);
    // Frees the pixels now, since a worker seldom collects its garbage.
    pixels.data.buffer.transfer(0);
    return { bitmap, orientation };
  } finally {
    frame.close();
  }
}
