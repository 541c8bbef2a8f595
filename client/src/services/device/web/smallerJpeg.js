// Chromium can decode a JPEG at a fraction of its size, in a third of the time and little memory.
// Other browsers either lack the decoder or stretch the picture to the size asked for.
const IS_ABLE = 'userAgentData' in navigator && 'rotation' in (self.VideoFrame?.prototype ?? {});
const JPEG_START = 0xff;
const FRACTIONS = [1 / 8, 1 / 4, 1 / 2];
// Half of 12 megapixels is 2016 px across, which is as good as 2048.
const NEARLY = 0.95;
const ORIENTATIONS = { plain: [1, 6, 3, 8], flipped: [2, 5, 4, 7] };

/** The size to decode at, if there is a smaller one. A frame decoded whole stays in the cache. */
export async function smallerSize({ source, size, maxSide }) {
  if (!IS_ABLE || !size) return null;
  const fraction = FRACTIONS.find((each) => each * Math.max(...size) >= NEARLY * maxSide);
  if (!fraction || new Uint8Array(await source.slice(0, 1).arrayBuffer())[0] !== JPEG_START)
    return null;
  const [desiredWidth, desiredHeight] = size.map((side) => Math.ceil(side * fraction) + 1);
  return { desiredWidth, desiredHeight };
}

export async function smallerJpeg(blob, size) {
  const data = await blob.arrayBuffer();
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
