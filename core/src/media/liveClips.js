import { parseTimestamp } from '../time/index.js';
import { driftBetween } from './clocks.js';
import { kindOfFile } from './fileNames.js';

const CLIP_WITHIN_MS = 5000;

const stemOf = ({ name }) => name.replace(/\.[^./]*$/, '').toLowerCase();
const kindOf = ({ name, reading }) => reading?.kind ?? kindOfFile(name);
const clockOf = (reading) => parseTimestamp(reading?.localTime ?? reading?.utcTime)?.wallClock;

function couldBeOneMoment(still, clip) {
  const [a, b] = [clockOf(still), clockOf(clip)];
  if (a === undefined || b === undefined) return true;
  const isSameClock = Boolean(still.localTime) === Boolean(clip.localTime);
  return (isSameClock ? Math.abs(a - b) : driftBetween(a, b)) <= CLIP_WITHIN_MS;
}

/**
 * Drops the clip of each Live Photo. A clip is a video with the same name as a photo in its folder,
 * unless their readings show that they were taken at different times.
 * @param {{ name: string, reading?: object }[]} files Each `name` is a path.
 */
export function withoutLiveClips(files) {
  if (!files.some((file) => kindOf(file) === 'video')) return files;
  const photos = files.filter((file) => kindOf(file) === 'photo');
  const stills = new Map(photos.map((photo) => [stemOf(photo), photo]));
  return files.filter((file) => {
    const still = kindOf(file) === 'video' && stills.get(stemOf(file));
    return !still || !couldBeOneMoment(still.reading, file.reading);
  });
}
