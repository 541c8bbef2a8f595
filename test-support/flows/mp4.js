// What ffmpeg finds in a video, with no word from the app on what should be there.
import { spawnSync } from 'node:child_process';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

const GRID = 16;
const SAMPLES_PER_MS = 48;

/** Fails on any error, also one that ffmpeg would conceal and go on from. */
function runProgram(program, args) {
  const { stdout, stderr, error } = spawnSync(program, ['-v', 'error', ...args], {
    maxBuffer: 2 ** 28,
  });
  if (error || stderr.length > 0) throw error ?? new Error(`${program}: ${stderr}`);
  return stdout;
}

export const probeStreams = (file) =>
  JSON.parse(runProgram('ffprobe', ['-show_streams', '-of', 'json', file])).streams;

/** The times, in ms, at which the middle of the picture changes at a stroke after standing still. */
export function cutsIn(file) {
  const filter = `crop=iw/2:ih/4:iw/4:ih/4,scale=${GRID}:${GRID}:flags=area,format=rgb24`;
  const pixels = runProgram('ffmpeg', ['-i', file, '-vf', filter, '-f', 'rawvideo', '-']);
  const size = GRID * GRID * 3;
  const changeInto = (frame) =>
    sumBy(range(frame * size, (frame + 1) * size), (at) =>
      Math.abs(pixels[at] - pixels[at - size]),
    ) / size;
  return range(2, pixels.length / size)
    .filter((frame) => changeInto(frame) > 5 && changeInto(frame - 1) < 1)
    .map((frame) => (frame * 1000) / 30);
}

/** Returns a function that finds, in ms, the hardest drum stroke within 200 ms of a time. */
export function beatFinder(file) {
  const args = ['-i', file, '-af', 'lowpass=200', '-ac', '1', '-ar', '48000', '-f', 'f32le', '-'];
  const samples = new Float32Array(new Uint8Array(runProgram('ffmpeg', args)).buffer);
  const energy = (fromMs, toMs) =>
    sumBy(samples.subarray(fromMs * SAMPLES_PER_MS, toMs * SAMPLES_PER_MS), (it) => it * it);
  return (ms) =>
    maxBy(
      range(Math.round(ms) - 200, ms + 200),
      (at) => energy(at, at + 20) - 2 * energy(at - 20, at),
    );
}
