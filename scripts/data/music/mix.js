import { VOICES } from './voices.js';

export const SAMPLE_RATE = 48_000;
export const BEATS = 64;
const STEPS_PER_BAR = 8;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const TRIAD = [1, 3, 5];
/** Leaves room for the peaks that AAC adds. */
const LOUDNESS = 0.85;
const ECHO_SAMPLES = [1693, 1759, 1621, 1549, 1399, 1481];

/** Degree 1 is the key's first note, 8 its octave, and 0 the note below it. */
function toHertz(key, degree) {
  const octave = Math.floor((degree - 1) / 7);
  const midi = key + 12 * octave + MAJOR_SCALE[degree - 1 - 7 * octave];
  return 440 * 2 ** ((midi - 69) / 12);
}

function* notesOf(song, { steps, onChord, octave = 0, fromBar = 0 }) {
  const signs = steps.trim().split(/\s+/);
  const signAt = (step) => signs[step % signs.length];
  const stepSec = 30 / song.bpm;
  for (let step = fromBar * STEPS_PER_BAR; step < BEATS * 2; step += 1) {
    if ('.-'.includes(signAt(step))) continue;
    let held = 1;
    while (signAt(step + held) === '-') held += 1;
    const bar = Math.floor(step / STEPS_PER_BAR);
    const root = onChord ? song.chords[bar % song.chords.length] - 1 : 0;
    for (const degree of signAt(step) === 'x' ? TRIAD : [Number(signAt(step))]) {
      const hz = toHertz(song.key, root + degree + 7 * octave);
      yield { hz, startSec: step * stepSec, heldSec: held * stepSec };
    }
  }
}

/** A note that rings past the end comes round to the start, so the loop has no seam. */
function play(song, part, length) {
  const { ringSec, sample } = VOICES[part.voice];
  const samples = new Float32Array(length);
  for (const { hz, startSec, heldSec } of notesOf(song, part)) {
    const start = Math.round(startSec * SAMPLE_RATE);
    for (let at = 0; at < (heldSec + ringSec) * SAMPLE_RATE; at += 1) {
      const t = at / SAMPLE_RATE;
      const release = Math.min(1, (heldSec + ringSec - t) / ringSec) ** 2;
      samples[(start + at) % length] += part.level * release * sample(t, hz);
    }
  }
  return samples;
}

/** A room made of damped echoes. It hears the loop twice, so that the end rings into the start. */
function reverberate(samples, spread) {
  const room = new Float32Array(samples.length);
  for (const delay of ECHO_SAMPLES) {
    const line = new Float32Array(delay + spread);
    let damped = 0;
    for (let at = 0; at < samples.length * 2; at += 1) {
      const heard = line[at % line.length];
      damped += (heard - damped) * 0.45;
      line[at % line.length] = samples[at % samples.length] + damped * 0.82;
      if (at >= samples.length) room[at - samples.length] += heard * 0.07;
    }
  }
  return room;
}

/** One loop of a song, as interleaved stereo samples. */
export function mix(song) {
  const length = (BEATS * 60 * SAMPLE_RATE) / song.bpm;
  const stereo = new Float32Array(length * 2);
  const toRoom = new Float32Array(length);
  for (const { pan = 0, echo = 0, ...part } of song.parts) {
    play(song, part, length).forEach((sample, at) => {
      stereo[2 * at] += sample * (1 - pan);
      stereo[2 * at + 1] += sample * (1 + pan);
      toRoom[at] += sample * echo;
    });
  }
  for (const side of [0, 1]) {
    reverberate(toRoom, side * 37).forEach((sample, at) => (stereo[2 * at + side] += sample));
  }
  const peak = stereo.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return stereo.map((sample) => LOUDNESS * Math.tanh(sample / peak));
}
