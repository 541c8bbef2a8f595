import clamp from 'lodash/clamp.js';
import sortedIndex from 'lodash/sortedIndex.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { MAX_LENGTH_SEC, MIN_LENGTH_SEC, PACE_STEP, PACES } from './options.js';
import { countBeats, fitScript, listVisits } from './script.js';

/** The times of a looping track's beats, for as long as a video can last. The first entry is 0. */
function listBeatTimes({ beatTimesSec, durationSec }) {
  const times = [0];
  for (let loop = 0; loop * durationSec <= MAX_LENGTH_SEC; loop += 1) {
    const inLoop = beatTimesSec.map((time) => loop * durationSec + time);
    times.push(...inLoop.filter((time) => time > 0 && time <= MAX_LENGTH_SEC));
  }
  return times;
}

/**
 * How many beats the video has at the pace at `rank` in `PACES`: what its scenes ask for, but a
 * step more than at the next quicker pace, and few enough to leave a step for each slower one.
 */
function chooseBeatCount(route, wish, times, rank) {
  const paces = Object.values(PACES);
  const leastSec = paces[rank + 1]
    ? PACE_STEP * times[chooseBeatCount(route, wish, times, rank + 1)]
    : MIN_LENGTH_SEC;
  const wished = countBeats(route, { ...wish, beats: paces[rank] });
  const most = sortedLastIndex(times, MAX_LENGTH_SEC / PACE_STEP ** rank) - 1;
  return Math.min(Math.max(wished, sortedIndex(times, leastSec)), most);
}

/**
 * The scenes of a route's video, each starting and ending on a beat of the music: `dive`, `travel`
 * { from, to }, `stop` { order, itemIds, turn, isNewName } (one for each photo) and `finale`. The
 * result's `photosPerStop` and `pausedStopCount` say how much fitted.
 * @param {Route} route
 * @param {{ pace, photosPerStop, track, missingIds }} options `missingIds` is a Set of items to
 *   skip.
 */
export function buildTimeline(route, { pace, photosPerStop, track, missingIds = new Set() }) {
  if (route.stops.length === 0) throw new Error('A video needs at least one stop.');
  const times = listBeatTimes(track);
  const wish = { visits: listVisits(route, missingIds), beats: PACES[pace], photosPerStop };
  const beatCount = chooseBeatCount(route, wish, times, Object.keys(PACES).indexOf(pace));
  const { plan, scenes } = fitScript(route, wish, beatCount);

  let beat = 0;
  const timed = scenes.map(({ beats, ...scene }) => {
    const startSec = times[beat];
    beat += beats;
    return { ...scene, startSec, endSec: times[beat] };
  });
  return {
    scenes: timed,
    durationSec: times[beat],
    photosPerStop: plan.photosPerStop,
    pausedStopCount: plan.visits.length,
  };
}

/**
 * The scene at a time, the seconds since it began, and its progress from 0 to 1.
 * @param {object} timeline
 * @param {number} timeSec
 */
export function momentAt({ scenes, durationSec }, timeSec) {
  const startSec = clamp(timeSec, 0, durationSec);
  const index = sortedLastIndexBy(scenes, { startSec }, 'startSec') - 1;
  const scene = scenes[index];
  const elapsedSec = startSec - scene.startSec;
  return { index, scene, elapsedSec, progress: elapsedSec / (scene.endSec - scene.startSec) };
}

/**
 * The photos that a timeline shows, in order.
 * @param {object} timeline
 */
export const listPhotoIds = ({ scenes }) =>
  scenes.flatMap((scene) => (scene.turn === 0 ? scene.itemIds : []));
