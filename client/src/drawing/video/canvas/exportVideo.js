import { fromByteArray } from 'base64-js';
import { VIDEO_FORMATS } from '#core/video';
import { chooseCodec, encodeVideo, PICTURES_AT_ONCE } from './encode';
import { createLayer, releaseLayer } from './parts/ink';
import { sizeForScreen } from './previewVideo';
import { createRenderer } from './renderer';

const FRAMES_PER_REPORT = 30;

/** Draws and encodes every frame off screen, and shows one now and then. */
export async function exportVideo(storyboard, { canvas, sources, signal, host }) {
  const size = VIDEO_FORMATS[storyboard.aspect];
  const codec = await chooseCodec(size);
  const [mediabunny, trackBytes] = await Promise.all([
    host().loadMediabunny(),
    sources.readSound(),
  ]).catch((cause) => {
    throw new Error('The encoder or the music could not be loaded. Go online, then retry.', {
      cause,
    });
  });

  sizeForScreen(canvas, storyboard.aspect);
  const renderer = await createRenderer(size, storyboard, sources);
  // Frames take turns on these. To draw on one that the encoder still reads, the browser copies it.
  const layers = Array.from({ length: PICTURES_AT_ONCE }, () =>
    createLayer(size.width, size.height, { alpha: false }),
  );
  try {
    await encodeVideo(mediabunny, {
      size,
      codec,
      async drawFrame(frame) {
        if (!(await renderer.drawFrame(layers.at(-1), frame))) return null;
        layers.unshift(layers.pop());
        return layers[0].canvas;
      },
      durationSec: storyboard.timeline.durationSec,
      trackBytes,
      signal,
      // Where the engine has its own base64, that is many times as fast.
      write: (bytes, position) =>
        host().writeChunk(bytes.toBase64?.() ?? fromByteArray(bytes), position),
      onFrame(frame, frameCount) {
        if (frame % FRAMES_PER_REPORT !== 0) return;
        canvas.getContext('2d').drawImage(layers[0].canvas, 0, 0, canvas.width, canvas.height);
        host().onProgress(frame / frameCount);
      },
    });
  } finally {
    renderer.release();
    layers.forEach(releaseLayer);
  }
  host().onDone();
}
