import { fromByteArray } from 'base64-js';
import { VIDEO_FORMATS } from '#core/video';
import { createLayer, releaseLayer } from './draw/ink';
import { encodeVideo, requireEncoder } from './encode';
import { sizeForScreen } from './previewFilm';
import { createRenderer } from './renderer';

const FRAMES_PER_REPORT = 15;

/** Draws and encodes every frame off screen, and shows one now and then. */
export async function exportFilm(film, { canvas, sources, signal, host }) {
  const size = VIDEO_FORMATS[film.aspect];
  await requireEncoder(size);
  const [mediabunny, trackBytes] = await Promise.all([
    host().loadMediabunny(),
    sources.readSound(),
  ]).catch(() => {
    throw new Error('The encoder or the music could not be loaded. Go online, then retry.');
  });

  sizeForScreen(canvas, film.aspect);
  const layer = createLayer(size.width, size.height, { alpha: false });
  const renderer = await createRenderer(layer.canvas, film, sources);
  try {
    await encodeVideo(mediabunny, {
      canvas: layer.canvas,
      drawFrame: renderer.drawFrame,
      durationSec: film.timeline.durationSec,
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
