import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import once from 'lodash/once.js';
import range from 'lodash/range.js';
import { distanceKm } from '../geo/index.js';
import { indexFileNumbers, readFileNumber } from '../placing/fileNumbers.js';
import { STOP_RADIUS_KM } from '../route/rules.js';
import { dateOfDay, DAY_MS, localDay } from '../time/index.js';

// Further apart, a counter may have gone round, or two cards may be mixed.
const LARGEST_NUMBER_GAP = 500;

const listDates = ({ arriveAt, departAt, timeZone }) =>
  range(localDay(arriveAt, timeZone), localDay(departAt, timeZone) + 1).map(dateOfDay);

/**
 * Where photos in the tray belong: at the stop of the files numbered before and after them, or at
 * the one place of the day that a chat picture is named for. Stops in one of `merges` are one place.
 */
export function suggestPlacings(trip, route, visits, { itemIds, merges, doubtedIds }) {
  if (itemIds.length === 0) return [];
  const mergeByStop = new Map(merges.flatMap((merge) => merge.stops.map((stop) => [stop, merge])));
  const isOnePlace = (stops) =>
    stops.every(
      (stop) =>
        distanceKm(stop, stops[0]) <= STOP_RADIUS_KM ||
        (mergeByStop.has(stop) && mergeByStop.get(stop) === mergeByStop.get(stops[0])),
    );
  const visitById = new Map(visits.map((visit) => [visit.id, visit]));
  const findStop = ({ id }) => visitById.get(route.items[id].stopId);
  const indexPlaced = once(() => {
    const placedIds = visits.flatMap((visit) => visit.itemIds).filter((id) => !doubtedIds.has(id));
    return indexFileNumbers(placedIds.map((id) => trip.items[id]));
  });
  const onGround = visits.filter(({ isDated, isInFlight }) => isDated && !isInFlight);
  const stopsOn = groupBy(
    onGround.flatMap((stop) => listDates(stop).map((date) => ({ stop, date }))),
    'date',
  );

  function judgeNumber(item) {
    const file = readFileNumber(item);
    const [before, after] = file ? indexPlaced()(item) : [];
    const isBetween =
      before?.number < file?.number &&
      after?.number - before.number <= LARGEST_NUMBER_GAP &&
      before.item.camera === after.item.camera;
    if (!isBetween) return null;
    const neighbours = [before.item, after.item];
    const [first, last] = neighbours.map(findStop);
    const between = visits.slice(first.order, last.order + 1);
    const isOneStay =
      first === last || (between.length > 0 && last.arriveAt - first.departAt < DAY_MS);
    if (!isOneStay || !isOnePlace(between)) return null;
    const { takenAt } = route.items[item.id];
    const isLater = takenAt !== null && last.arriveAt - takenAt < takenAt - first.departAt;
    const names = neighbours.map(({ fileName }) => fileName.replace(/\.\w+$/, ''));
    return {
      stop: isLater ? last : first,
      by: 'number',
      evidence: `numbered between ${names.join(' and ')}`,
    };
  }

  function judgeDay({ namedDay }) {
    const stops = stopsOn[namedDay]?.map(({ stop }) => stop);
    if (!stops || !isOnePlace(stops)) return null;
    const stop = maxBy(stops, (each) => each.itemIds.length);
    return { stop, by: 'day', evidence: 'from a chat, on a day that you spent there' };
  }

  const placings = itemIds.flatMap((id) => {
    const item = trip.items[id];
    // A copy follows its original, and a photo with a position has its pin ready.
    const isAdrift = item.lat === null && !route.items[id].sameShotAs;
    const placing = isAdrift && (item.namedDay ? judgeDay(item) : judgeNumber(item));
    return placing ? { ...placing, id } : [];
  });
  return Object.values(groupBy(placings, ({ stop, by }) => `${by}/${stop.id}`)).map((like) => {
    const [{ stop, by, evidence }] = like;
    const ids = like.map(({ id }) => id);
    return {
      id: `tray/${by}/${stop.id}`,
      kind: 'tray',
      stop,
      evidence,
      itemIds: ids,
      subjectIds: ids,
    };
  });
}
