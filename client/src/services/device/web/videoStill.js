import { colors } from '../../../theme/colors';

const PATIENCE_MS = 10_000;
// The very first frame is often still dark.
const STILL_AT_SEC = 0.5;
const TILE_SIDE = 720;

const waitForEvent = (video, name) =>
  new Promise((resolve, reject) => {
    video.addEventListener(name, resolve);
    video.addEventListener('error', reject);
    setTimeout(reject, PATIENCE_MS);
  });

async function grabFrame(file) {
  const url = URL.createObjectURL(file);
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto' });
  try {
    video.src = url;
    await waitForEvent(video, 'loadeddata');
    video.currentTime = Math.min(STILL_AT_SEC, video.duration / 2);
    await waitForEvent(video, 'seeked');
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}

/** A strip of film with a play mark, drawn on a square of 24. */
function drawVideoTile() {
  const canvas = new OffscreenCanvas(TILE_SIDE, TILE_SIDE);
  const context = canvas.getContext('2d');
  context.scale(TILE_SIDE / 24, TILE_SIDE / 24);
  context.fillStyle = colors.primaryDark;
  context.fillRect(0, 0, 24, 24);
  context.fillStyle = colors.onPrimaryMuted;
  context.roundRect(6.5, 7.5, 11, 9, 1.2);
  context.fill();
  context.fillStyle = colors.primaryDark;
  context.fill(new Path2D('M10.8 10v4l3.2-2z'));
  for (const x of [7.3, 15.7]) {
    for (const y of [8.5, 10.5, 12.5, 14.5]) context.fillRect(x, y, 1, 1);
  }
  return canvas.transferToImageBitmap();
}

/** One upright frame, or a tile that says "video" where this browser lacks the codec. */
export const videoStill = (file) => grabFrame(file).catch(drawVideoTile);
