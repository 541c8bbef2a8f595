import { fromByteArray } from 'base64-js';
import { VIDEO_FORMATS } from '#core/video';
import { chooseCodec, encodeVideo } from './encode';
import { createLayer, releaseLayer } from './parts/ink';
import { sizeForScreen } from './previewVideo';
import { createRenderer } from './renderer';

const FRAMES_PER_REPORT = 15;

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
  const layer = createLayer(size.width, size.height, { alpha: false });
  const renderer = await createRenderer(layer.canvas, storyboard, sources);
  try {
    await encodeVideo(mediabunny, {
      canvas: layer.canvas,
      codec,
      drawFrame: renderer.drawFrame,
      durationSec: storyboard.timeline.durationSec,
      trackBytes,
      signal,
      write: (bytes, position) => host().writeChunk(fromByteArray(bytes), position),
      onFrame(frame, frameCount) {
        if (frame % FRAMES_PER_REPORT !== 0) return;
        canvas.getContext('2d').drawImage(layer.canvas, 0, 0, canvas.width, canvas.height);
        host().onProgress(frame / frameCount);
      },
    });
  } finally {
    renderer.release();
    releaseLayer(layer);
  }
  host().onDone();
}
