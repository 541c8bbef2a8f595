// Chromium can decode a JPEG at a fraction of its size, in a third of the time and little memory.
// Other browsers either lack the decoder or stretch the picture to the size asked for.
const IS_ABLE = 'userAgentData' in navigator && 'rotation' in (self.VideoFrame?.prototype ?? {});
const JPEG_START = 0xff;
// The decoder takes the largest fraction within a size, and fractions can be a factor of 2 apart.
// A large copy may come out up to a quarter smaller than asked, or it would be decoded whole.
const largestDecoded = (maxSide) => maxSide * (maxSide <= 512 ? 2 : 1.5);
const ORIENTATIONS = { plain: [1, 6, 3, 8], flipped: [2, 5, 4, 7] };

export const decodesSmaller = async (blob) =>
  IS_ABLE && new Uint8Array(await blob.slice(0, 1).arrayBuffer())[0] === JPEG_START;

export async function smallerJpeg(blob, maxSide) {
  const data = await blob.arrayBuffer();
  const size = { desiredWidth: largestDecoded(maxSide), desiredHeight: largestDecoded(maxSide) };
  const decoder = new ImageDecoder({ data, transfer: [data], type: 'image/jpeg', ...size });
  const { image: frame } = await decoder.decode().finally(() => decoder.close());
  // A frame that is drawn or converted stays in the image cache, and as a bitmap a turned one is
  // squashed. So its turn is undone here, and made again when the bitmap is drawn.
  const { rotation, flip } = frame;
  const unturned = new VideoFrame(frame, { rotation: flip ? rotation : -rotation, flip });
  try {
    const orientation = ORIENTATIONS[flip ? 'flipped' : 'plain'][rotation / 90];
    return { bitmap: await createImageBitmap(unturned), orientation };
  } finally {
    unturned.close();
    frame.close();
  }
}
