import { installFromDebian, onPath } from './browser.js';

/** ffmpeg on PATH, else Debian's when root. */
export function installFfmpeg() {
  if (onPath('ffmpeg') || installFromDebian('ffmpeg')) return;
  throw new Error('This needs ffmpeg. Install it, then run this again.');
}
