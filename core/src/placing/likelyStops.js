import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { distanceKm } from '../geo/index.js';
import { timeFromStop } from '../route/joining.js';
import { SAME_VISIT_MS } from '../route/rules.js';
import { DAY_MS } from '../time/index.js';
import { indexPlacedFiles, readFileNumber } from './fileNumbers.js';

const MOST_OFFERED = 5;
const NEARBY_KM = 20;
const NEARBY_NUMBERS = 200;

/** The two entries with the least `measure`, of those within `limit`. */
const findNearest = (entries, measure, limit) =>
  sortBy(
    entries.filter((entry) => measure(entry) <= limit),
    measure,
  ).slice(0, 2);

function byPosition({ stops }, item) {
  if (!item) return [];
  return findNearest(stops, (stop) => distanceKm(stop, item), NEARBY_KM);
}

function byTime({ stops }, item) {
  if (!item) return [];
  const dated = stops.filter((stop) => stop.isDated);
  return findNearest(dated, (stop) => timeFromStop(stop, item.takenAt), SAME_VISIT_MS);
}

function byDay({ stops, startDate }, item) {
  if (!item) return [];
  const day = (Date.parse(item.namedDay) - Date.parse(startDate)) / DAY_MS + 1;
  const ofDay = stops.filter((stop) => stop.dayIndex <= day && day <= stop.lastDayIndex);
  return sortBy(ofDay, (stop) => -stop.itemIds.length);
}

/** The stops of the placed files before and after, and then those that were visited between. */
function byNumber(trip, route, itemIds) {
  const findPlaced = indexPlacedFiles(trip, route);
  const neighbours = [itemIds[0], itemIds[itemIds.length - 1]].flatMap((id) =>
    findPlaced(trip.items[id])
      .filter(Boolean)
      .map(({ item, number }) => ({
        stop: route.stops.find((stop) => stop.id === route.items[item.id].stopId),
        gap: Math.abs(number - readFileNumber(trip.items[id]).number),
      })),
  );
  const distinct = uniqBy(sortBy(neighbours, 'gap'), 'stop');
  const stops = findNearest(distinct, ({ gap }) => gap, NEARBY_NUMBERS).map(({ stop }) => stop);
  const [from, to] = sortBy(stops, 'order');
  return to ? [...stops, ...route.stops.slice(from.order + 1, to.order)] : stops;
}

/**
 * The few stops at which some items may have been taken, the likeliest first. Each comes as
 * `{ stop, clue }`, where the clue is their 'position', 'time', 'day' or file 'number'.
 * @param {Trip} trip
 * @param {Route} route
 * @param {string[]} itemIds Items of the trip, at least one.
 */
export function findLikelyStops(trip, route, itemIds) {
  const findWith = (field) => itemIds.map((id) => route.items[id]).find((item) => item[field]);
  const stopsByClue = {
    position: byPosition(route, findWith('lat')),
    time: byTime(route, findWith('takenAt')),
    day: byDay(route, findWith('namedDay')),
    number: byNumber(trip, route, itemIds),
  };
  const likely = Object.entries(stopsByClue).flatMap(([clue, stops]) =>
    stops.map((stop) => ({ stop, clue })),
  );
  return uniqBy(likely, 'stop').slice(0, MOST_OFFERED);
}
