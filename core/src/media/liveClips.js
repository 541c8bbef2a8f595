import groupBy from 'lodash/groupBy.js';
import { HOUR_MS, MINUTE_MS, parseTimestamp } from '../time/index.js';
import { kindOfFile } from './fileNames.js';

const CLIP_WITHIN_MS = 5000;
const ZONE_STEP_MS = 15 * MINUTE_MS;
const WIDEST_ZONE_MS = 14 * HOUR_MS;

const stemOf = ({ name }) => name.replace(/\.[^./]*$/, '').toLowerCase();
const kindOf = ({ name, reading }) => reading?.kind ?? kindOfFile(name);
const clockOf = (reading) => parseTimestamp(reading?.localTime ?? reading?.utcTime)?.wallClock;

// One of the two may state UTC and the other a wall clock, so any zone may lie between them.
function couldBeOneMoment(still, clip) {
  const apart = Math.abs(clockOf(still) - clockOf(clip));
  if (Number.isNaN(apart)) return true;
  if (Boolean(still.localTime) === Boolean(clip.localTime)) return apart <= CLIP_WITHIN_MS;
  const zone = Math.min(Math.round(apart / ZONE_STEP_MS) * ZONE_STEP_MS, WIDEST_ZONE_MS);
  return Math.abs(apart - zone) <= CLIP_WITHIN_MS;
}

/**
 * Drops the clip of each Live Photo from `[{ name, reading? }]`, where `name` is a path: a video
 * named like a photo of its folder, unless their readings show that they were taken apart.
 */
export function withoutLiveClips(files) {
  const stills = new Map(
    Object.entries(
      groupBy(
        files.filter((file) => kindOf(file) === 'photo'),
        stemOf,
      ),
    ),
  );
  const isClip = (file) =>
    kindOf(file) === 'video' &&
    stills.get(stemOf(file))?.some((still) => couldBeOneMoment(still.reading, file.reading));
  return files.filter((file) => !isClip(file));
}
