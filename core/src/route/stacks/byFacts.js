// Which files are one shot, going by what they say of themselves. Neither a name nor a second is
// enough alone: cameras repeat their names, and take ten frames in a second.
import { distanceKm } from '../../geo/index.js';
import { driftBetween } from '../../media/clocks.js';
import { readNamedTime } from '../../media/namedTimes.js';
import { groupRepeats } from './groups.js';
import { parseShotName } from './shotNames.js';

// A phone names a file a moment before or after the time that it writes into it.
const NAMED_TIME_SLACK_MS = 5000;
// Exports round a position, to about a metre.
const SAME_FIX_KM = 0.0015;
const SAME_SPOT_KM = 0.1;
const SHAPE_TOLERANCE = 0.015;
/** Among this many files of one name, each is compared with that many before it. */
const MOST_NAMESAKES = 20;

export const clockTime = (item) => item.wallClock ?? item.utc;
export const countPixels = ({ width, height }) => width * height || 0;
const second = (item) => Math.floor(clockTime(item) / 1000);
const fraction = (item) => clockTime(item) % 1000;
const kmApart = (a, b) => (a.lat === null || b.lat === null ? null : distanceKm(a, b));
const differ = (a, b) => Boolean(a && b) && a !== b;

function shareTime(a, b, slackMs) {
  const hasOneClock = (a.wallClock === null) === (b.wallClock === null);
  if (!hasOneClock) return driftBetween(clockTime(a), clockTime(b)) < Math.max(slackMs, 1000);
  if (differ(fraction(a), fraction(b))) return false;
  return second(a) === second(b) || Math.abs(clockTime(a) - clockTime(b)) < slackMs;
}

/** Whether nothing that two dated files say rules out that they are one shot. */
export function couldBeOneShot(a, b) {
  if (differ(a.camera, b.camera) || kmApart(a, b) > SAME_SPOT_KM) return false;
  const mayBeNamedTime = ({ camera, fileName }) => {
    const named = !camera && fileName && readNamedTime(fileName);
    return named?.localTime ?? named?.utcTime;
  };
  return shareTime(a, b, [a, b].some(mayBeNamedTime) ? NAMED_TIME_SLACK_MS : 0);
}

function isSmallerCopy(copy, original) {
  const findShape = ({ width, height }) => Math.max(width, height) / Math.min(width, height);
  const hasSameShape = Math.abs(findShape(copy) / findShape(original) - 1) < SHAPE_TOLERANCE;
  return hasSameShape && countPixels(copy) < countPixels(original);
}

/** Besides the name, a file without a time needs a word such as "edited", its size or its place. */
function isMadeFrom(copy, original) {
  if (differ(copy.camera, original.camera)) return false;
  const [name, originalName] = [copy, original].map(({ fileName }) => parseShotName(fileName));
  if (clockTime(original) === null) return name.isMarked && !originalName.isMarked;
  const isOtherFormat = copy.folder === original.folder && name.ending !== originalName.ending;
  return name.isMarked || originalName.isMarked || isOtherFormat || isSmallerCopy(copy, original);
}

/** There must be just one shot that it can mean: among those beside it, or else among all. */
function joinUndated(copy, namesakes, stacks) {
  const all = namesakes.filter((item) => item.addedBy === copy.addedBy && isMadeFrom(copy, item));
  const dated = all.filter((item) => clockTime(item) !== null);
  const likely = dated.length > 0 ? dated : all;
  const beside = likely.filter((item) => item.folder === copy.folder);
  const [original, ...others] = beside.length > 0 ? beside : likely;
  if (original && others.every((item) => stacks.areOne(item, original)))
    stacks.join(copy, original);
}

function joinNamesakes(namesakes, stacks) {
  const dated = namesakes.filter((item) => clockTime(item) !== null);
  dated.sort((a, b) => clockTime(a) - clockTime(b));
  dated.forEach((item, at) => {
    const earlier = dated.slice(Math.max(0, at - MOST_NAMESAKES), at);
    const twin = earlier.reverse().find((other) => couldBeOneShot(item, other));
    if (twin) stacks.join(item, twin);
  });
  if (namesakes.length > MOST_NAMESAKES) return;
  for (const item of namesakes) if (clockTime(item) === null) joinUndated(item, namesakes, stacks);
}

/** The frames of a burst come from one member, in one folder, size and format. */
const source = (item) =>
  [item.addedBy, item.folder, countPixels(item), parseShotName(item.fileName ?? '').ending].join(
    '/',
  );

function isBurst(items, stacks) {
  const frames = groupRepeats(items, source);
  return frames.some((same) => same.some((item) => !stacks.areOne(item, same[0])));
}

/** Renamed files of one camera and second need the same fraction or fix, or to be a smaller copy. */
function joinRenamed(items, stacks) {
  if (isBurst(items, stacks)) return;
  const [first, ...others] = items;
  for (const item of others) {
    const km = kmApart(first, item);
    const isResized =
      item.addedBy === first.addedBy && differ(countPixels(item), countPixels(first));
    const hasSameFraction = fraction(item) > 0 && fraction(item) === fraction(first);
    if (km === null ? isResized || hasSameFraction : km <= SAME_FIX_KM) stacks.join(first, item);
  }
}

/** Joins in `stacks` the items whose names, times, cameras and positions show one shot. */
export function joinByFacts(items, stacks) {
  const byName = (item) => item.fileName && `${item.kind}/${parseShotName(item.fileName).shotName}`;
  for (const namesakes of groupRepeats(items, byName)) joinNamesakes(namesakes, stacks);

  const bySecond = (item) => item.camera && item.wallClock !== null && second(item);
  for (const together of groupRepeats(items, bySecond)) {
    for (const ofCamera of groupRepeats(together, (item) => `${item.kind}/${item.camera}`)) {
      // An export may drop the fraction, so none counts as any while there is only one.
      const isOneInstant = new Set(ofCamera.map(fraction).filter(Boolean)).size <= 1;
      const instants = isOneInstant ? [ofCamera] : groupRepeats(ofCamera, fraction);
      for (const atOnce of instants) joinRenamed(atOnce, stacks);
    }
  }
}
