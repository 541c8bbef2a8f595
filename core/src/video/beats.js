import { MAX_LENGTH_SEC, MIN_LENGTH_SEC } from './options.js';

/** The times of a looping track's beats, for as long as a video can last. The first entry is 0. */
export function beatGrid({ beatTimesSec, durationSec }) {
  const times = [0];
  for (let loop = 0; loop * durationSec <= MAX_LENGTH_SEC; loop += 1) {
    const inLoop = beatTimesSec.map((time) => loop * durationSec + time);
    times.push(...inLoop.filter((time) => time > 0 && time <= MAX_LENGTH_SEC));
  }
  return {
    times,
    fewest: times.findIndex((time) => time >= MIN_LENGTH_SEC),
    most: times.length - 1,
  };
}
