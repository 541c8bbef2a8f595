import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { ownInstant } from '../../route/instants.js';
import { layOutTrip } from '../../route/layout.js';
import { byInstant, byWallClock, nearestBy, putInOrder } from '../../route/sorted.js';
import { cameraKey } from '../../route/trip.js';
import { finish, mapInSlices } from '../../slices/index.js';
import { MINUTE_MS, wallClockAt } from '../../time/index.js';
import { spread } from '../runs.js';
import { fitClock } from './fit.js';
import { buildTimeline } from './timeline.js';

// A phone sets its clock from the network.
const PHONE =
  /iphone|ipad|pixel|galaxy|\bsm-|xiaomi|redmi|oneplus|huawei|honor|oppo|vivo|moto|nokia/i;
const TOGETHER_MS = 30 * MINUTE_MS;

const isFix = ({ placement, takenAt }) => placement === 'gps' && takenAt !== null;

function toWitness({ takenAt, position: { lat, lon, timeZone } }) {
  const wallClock = wallClockAt(takenAt, timeZone);
  return { takenAt, wallClock, offsetMs: wallClock - takenAt, lat, lon };
}

/** A camera is judged by the located photos of those that rank higher: phones, then the busiest. */
function rankClock(moments) {
  const { camera } = moments[0].item;
  const fixCount = moments.filter(isFix).length;
  return fixCount > 0 && (camera === null || PHONE.test(camera)) ? Infinity : fixCount;
}

/** The local time that an item's own clock gives, before any shift and even if it lies ahead. */
function readClock(item, fixes) {
  const position = item.lat === null ? null : item;
  const instant = ownInstant({ wallClock: item.wallClock, utc: item.utc, item, position });
  const wallClock =
    instant === null ? item.wallClock : instant + nearestBy(fixes, 'takenAt', instant).offsetMs;
  return { id: item.id, wallClock, position };
}

/** Remembers a generator's result for each key. Work that is broken off leaves nothing behind. */
function memoizeWork(work) {
  const results = new Map();
  return function* (key) {
    if (!results.has(key)) results.set(key, yield* work(key));
    return results.get(key);
  };
}

function examineClocks(trip) {
  const dated = layOutTrip(trip).moments.filter(
    ({ item }) => (item.wallClock ?? item.utc) !== null,
  );
  const cameras = groupBy(dated, ({ item }) => cameraKey(item));
  const ranks = mapValues(cameras, rankClock);
  const witnessesAbove = memoizeWork(function* (rank) {
    const moments = dated.filter((each) => isFix(each) && ranks[cameraKey(each.item)] > rank);
    const fixes = yield* mapInSlices(putInOrder(moments, byInstant), toWitness);
    const timeline = fixes.length && (yield* buildTimeline(putInOrder([...fixes], byWallClock)));
    return { fixes, timeline };
  });

  return memoizeWork(function* (key) {
    // Files that name no camera come from many.
    if (!cameras[key]?.[0].item.camera || ranks[key] === Infinity) return null;
    const { fixes, timeline } = yield* witnessesAbove(ranks[key]);
    if (fixes.length === 0) return null;
    const photos = yield* mapInSlices(cameras[key], ({ item }) => readClock(item, fixes));
    const minutes = yield* fitClock(putInOrder(photos, byWallClock), timeline);
    if (minutes === null) return null;
    const isTogether = ({ wallClock }) => {
      const shifted = wallClock + minutes * MINUTE_MS;
      const witness = nearestBy(timeline.witnesses, 'wallClock', shifted);
      return Math.abs(witness.wallClock - shifted) <= TOGETHER_MS;
    };
    return { minutes, photos, togetherCount: photos.filter(isTogether).length };
  });
}

const lastExams = new WeakMap();

/** Fitting is the slow part of suggesting, and only new items or a shifted clock change it. */
function findClockError(trip, key) {
  if (lastExams.get(trip.items)?.clockShifts !== trip.clockShifts) {
    lastExams.set(trip.items, { clockShifts: trip.clockShifts, examine: examineClocks(trip) });
  }
  return lastExams.get(trip.items).examine(key);
}

/**
 * The shift, in minutes, that a camera's clock most likely needs. Null if it has that shift already,
 * or if the photos do not tell.
 * @param {import('../../route/types.js').Trip} trip
 * @param {string} key The `key` of one of `listCameras`.
 */
export function likelyShift(trip, key) {
  const minutes = finish(findClockError(trip, key))?.minutes ?? null;
  return minutes === trip.clockShifts[key] ? null : minutes;
}

/** A suggestion for each of `cameras` whose clock seems wrong. */
export function* suggestClocks(trip, cameras) {
  const errors = [];
  for (const { key } of cameras) errors.push(yield* findClockError(trip, key));
  return cameras.flatMap(({ key, addedBy, camera }, at) => {
    if (!errors[at]) return [];
    const { minutes, photos, togetherCount } = errors[at];
    const itemIds = photos.map(({ id }) => id);
    const share = togetherCount === photos.length ? 'all' : `${togetherCount} of`;
    return {
      id: `clock/${key}`,
      kind: 'clock',
      addedBy,
      camera,
      minutes,
      evidence: `once that is put right, ${share} its ${photos.length} photos line up with the others`,
      itemIds,
      subjectIds: spread(itemIds, 5),
      movesStops: photos.some(({ position }) => position),
    };
  });
}
