// Each voice gives the sample at `t` seconds into a note of `hz`, and says how long it rings.
const sine = (hz, t, phase = 0) => Math.sin(2 * Math.PI * hz * t + phase);
const fall = (t, seconds) => Math.exp(-t / seconds);
const rise = (t, seconds) => Math.min(1, t / seconds);

/** Repeatable white noise, so that the same script makes the same files. */
function noise(t) {
  const scrambled = Math.sin(t * 1e6 + 1) * 43758.5453;
  return 2 * (scrambled - Math.floor(scrambled)) - 1;
}

const hiss = (t) => (noise(t) - noise(t + 1 / 48000)) / 2;

/** Sums `[multiple of hz, level, seconds to fade]` overtones. */
const struck = (ringSec, overtones) => ({
  ringSec,
  sample(t, hz) {
    let sum = 0;
    for (const [multiple, level, seconds] of overtones) {
      sum += level * sine(hz * multiple, t) * fall(t, seconds);
    }
    return sum * rise(t, 0.002);
  },
});

const harmonics = (count, toOvertone) =>
  Array.from({ length: count }, (_, at) => [at + 1, ...toOvertone(at + 1)]);

export const VOICES = {
  guitar: struck(
    0.6,
    harmonics(10, (n) => [Math.sin(n * 0.7) / n ** 1.2, 0.7 / n ** 0.8]),
  ),
  synth: struck(
    0.2,
    harmonics(12, (n) => [0.7 / n, 0.3 / n ** 0.7]),
  ),
  bass: struck(0.06, [
    [1, 1, 0.9],
    [2, 0.45, 0.4],
    [3, 0.2, 0.2],
    [4, 0.08, 0.1],
  ]),
  marimba: struck(0.5, [
    [1, 1, 0.26],
    [4, 0.3, 0.06],
    [9.8, 0.08, 0.015],
  ]),
  bell: struck(0.9, [
    [1, 1, 0.6],
    [2, 0.25, 0.35],
    [3, 0.1, 0.2],
    [5.4, 0.05, 0.05],
  ]),
  keys: {
    ringSec: 0.3,
    sample: (t, hz) =>
      sine(hz, t, (0.3 + 1.3 * fall(t, 0.25)) * sine(hz, t)) * fall(t, 1.2) * rise(t, 0.003),
  },
  pad: {
    ringSec: 0.5,
    sample: (t, hz) =>
      (sine(hz, t) + 0.5 * sine(hz * 1.004, t) + 0.3 * sine(hz * 1.997, t)) * rise(t, 0.4),
  },
  kick: {
    ringSec: 0.2,
    sample: (t) =>
      sine(50, t, 14 * (1 - fall(t, 0.02))) * fall(t, 0.09) + 0.1 * noise(t) * fall(t, 0.003),
  },
  clap: {
    ringSec: 0.15,
    sample: (t) =>
      (noise(t) + noise(t + 1 / 48000)) * 0.4 * fall(t, 0.04) + sine(190, t) * 0.5 * fall(t, 0.03),
  },
  shaker: { ringSec: 0.05, sample: (t) => hiss(t) * fall(t, 0.022) * rise(t, 0.004) },
};
