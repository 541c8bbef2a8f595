import { FRAMES_PER_SEC, VIDEO_FORMATS } from '#core/video';
import { findPositionSec } from '../playback';
import { createRenderer } from './renderer';

const nextPaint = () => new Promise(requestAnimationFrame);

/** Gives the canvas on screen half the video's size. Setting a size clears it, so only a new one is set. */
export function sizeForScreen(canvas, aspect) {
  const { width, height } = VIDEO_FORMATS[aspect];
  if (canvas.width === width / 2 && canvas.height === height / 2) return;
  Object.assign(canvas, { width: width / 2, height: height / 2 });
}

/** Shows the frame at the host's playback position, until it is aborted. */
export async function previewVideo(storyboard, { canvas, sources, signal, host }) {
  sizeForScreen(canvas, storyboard.aspect);
  const renderer = await createRenderer(canvas, storyboard, sources);
  try {
    for (let shown = null; !signal.aborted; await nextPaint()) {
      const timeSec = Math.min(findPositionSec(host().playback), storyboard.timeline.durationSec);
      const frame = Math.floor(timeSec * FRAMES_PER_SEC);
      if (frame === shown) continue;
      await renderer.drawFrame(canvas.getContext('2d', { alpha: false }), frame);
      canvas.dataset.frame = shown = frame;
    }
  } finally {
    renderer.release();
  }
}
