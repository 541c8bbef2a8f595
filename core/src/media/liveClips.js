import groupBy from 'lodash/groupBy.js';
import { parseTimestamp } from '../time/index.js';
import { driftBetween } from './clocks.js';
import { kindOfFile, splitPath, withoutEnding } from './fileNames.js';

const CLIP_WITHIN_MS = 5000;
// Takeout numbers a photo and its clip each on its own, and cuts long names at different places.
// iCloud adds "_HEVC", and some tools keep the photo's ending before the clip's.
const ADDED_TO_NAME = /(\(\d+\)|_hevc|\.(mp|heic|jpe?g))+$/;
const UNCUT_LENGTH = 42;

const kindOf = ({ name, reading }) => reading?.kind ?? kindOfFile(name);
const readClock = (reading) => parseTimestamp(reading?.localTime ?? reading?.utcTime)?.wallClock;
const toStem = ({ name }) => withoutEnding(name).toLowerCase();

function toLooseStem(file) {
  const { folder, fileName } = splitPath(toStem(file));
  return folder + fileName.replace(ADDED_TO_NAME, '').slice(0, UNCUT_LENGTH);
}

/** Whether two readings are of one moment, or null if one has no time. */
function areOneMoment(still, clip) {
  const [a, b] = [readClock(still), readClock(clip)];
  if (a === undefined || b === undefined) return null;
  const isSameClock = Boolean(still.localTime) === Boolean(clip.localTime);
  return (isSameClock ? Math.abs(a - b) : driftBetween(a, b)) <= CLIP_WITHIN_MS;
}

function isClipOf(still, video) {
  // A Pixel's clip is its photo's name without ".jpg".
  const isNamedAlike = [toStem(video), video.name.toLowerCase()].includes(toStem(still));
  return areOneMoment(still.reading, video.reading) ?? isNamedAlike;
}

/**
 * Drops the clip of each Live Photo: a video that was taken with a photo of its folder, and is named
 * nearly like it. Where their readings give no times, the names must be the same.
 * @param {{ name: string, reading?: object }[]} files Each `name` is a path.
 */
export function withoutLiveClips(files) {
  if (!files.some((file) => kindOf(file) === 'video')) return files;
  const photos = files.filter((file) => kindOf(file) === 'photo');
  const stills = new Map(Object.entries(groupBy(photos, toLooseStem)));
  const isClip = (video) => stills.get(toLooseStem(video))?.some((still) => isClipOf(still, video));
  return files.filter((file) => kindOf(file) !== 'video' || !isClip(file));
}
