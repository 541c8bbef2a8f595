import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { nearestBy } from '../route/sorted.js';
import { cameraKey } from '../route/trip.js';
import { dateOfDay, localDay, MINUTE_MS } from '../time/index.js';
import { indexPlacedFiles, readFileNumber } from './fileNumbers.js';

// People delete shots and pick only some, so a run ends at a gap this many times the usual one.
const UNUSUAL_GAP = 5;
const ONE_SITTING_MS = 30 * MINUTE_MS;

function describeFiles(trip, route) {
  const stops = sortBy(
    route.stops.filter((stop) => stop.isDated),
    'arriveAt',
  );
  const findDate = (instant) =>
    dateOfDay(localDay(instant, nearestBy(stops, 'arriveAt', instant)?.timeZone ?? 'UTC'));
  const findPlaced = indexPlacedFiles(trip, route);
  return route.trayItemIds
    .filter((id) => !route.items[id].sameShotAs)
    .map((id) => {
      const item = trip.items[id];
      const { takenAt } = route.items[id];
      const date = takenAt === null ? (item.namedDay ?? null) : findDate(takenAt);
      const [placedBefore] = findPlaced(item);
      return { item, takenAt, date, placedBefore, ...readFileNumber(item) };
    });
}

const countApart = (a, b) => Math.abs(b.number - a.number);

function findUsualGap(files) {
  const gaps = files.slice(1).map((file, at) => countApart(files[at], file));
  const known = sortBy(gaps.filter((gap) => gap > 0));
  return known[Math.floor((known.length - 1) / 2)] ?? 1;
}

/** Cuts one camera's files of a day where their numbers jump, or where a placed one comes between. */
function cutIntoRuns(files) {
  const widestGap = UNUSUAL_GAP * findUsualGap(files);
  const startsRun = (before, file) =>
    !(file.takenAt !== null && file.takenAt - before.takenAt <= ONE_SITTING_MS) &&
    (countApart(before, file) > widestGap || before.placedBefore !== file.placedBefore);
  const runs = [];
  files.forEach((file, at) => {
    if (at === 0 || startsRun(files[at - 1], file)) runs.push([]);
    runs[runs.length - 1].push(file);
  });
  return runs;
}

/**
 * The tray in groups that were probably taken in one place: by camera, day and run of file numbers.
 * Each is `{ addedBy, camera, date, itemIds }`, with one item of a stack. Undated groups come last.
 * @param {Trip} trip
 * @param {Route} route
 */
export function groupTray(trip, route) {
  const toBatch = ({ item, takenAt, date, series }) =>
    `${cameraKey(item)}/${date}/${takenAt === null ? series : 'timed'}`;
  const runs = Object.values(groupBy(describeFiles(trip, route), toBatch)).flatMap((files) =>
    cutIntoRuns(sortBy(files, 'takenAt', 'number', 'item.fileName')),
  );
  return sortBy(runs, '0.date', '0.takenAt').map((run) => ({
    addedBy: run[0].item.addedBy,
    camera: run[0].item.camera,
    date: run[0].date,
    itemIds: run.map(({ item }) => item.id),
  }));
}
