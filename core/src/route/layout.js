import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { findCentroid, indexNearby } from '../geo/index.js';
import { finish, mapInSlices, SHORT_SLICE } from '../slices/index.js';
import { cluster, clusterLocated } from './clusters.js';
import { orderExcursions } from './excursions.js';
import { joinNearestStops } from './joining.js';
import { FLIGHT_ALTITUDE_M } from './rules.js';
import { isLocated, orderMoments } from './moments.js';
import { byInstant, putInOrder } from './sorted.js';
import { followOriginals, matchCopies, stackMoments } from './stacks/copies.js';

const CITY_KM = 20;

function groupByStop(moments) {
  const groups = new Map();
  for (const moment of moments) {
    if (moment.stopId === null) continue;
    if (!groups.has(moment.stopId)) groups.set(moment.stopId, []);
    groups.get(moment.stopId).push(moment);
  }
  return groups;
}

const wasAloft = ({ position }) => position.altitudeM >= FLIGHT_ALTITUDE_M;

/**
 * The moments that set a merged stop's position: the largest cluster in its most photographed city.
 * The middle of all its photos could be a place where nobody has been.
 */
function findMainPart(located) {
  const clusters = cluster(located);
  if (clusters.length < 2) return located;
  const parts = clusters.map((moments) => ({
    ...moments[0].position,
    moments,
    weight: moments.every(wasAloft) ? 0 : moments.length,
  }));
  const nearby = indexNearby(parts);
  const largestFirst = sortBy(parts, (part) => -part.weight);
  return maxBy(largestFirst, (part) => sumBy(nearby(part, CITY_KM), 'weight')).moments;
}

/** Where and when a stop is. A kept stop with no located moments stays where the user left it. */
function makeStop(id, moments, kept) {
  const located = moments.filter(isLocated);
  const isDated = (moment) => moment.takenAt !== null && !kept.ignoresTime;
  const dated = located.length ? located : moments.filter(isDated);
  const positions = (kept ? findMainPart(located) : located).map(({ position }) => position);
  const { lat, lon } = positions.length ? findCentroid(positions) : kept;
  return {
    id,
    lat,
    lon,
    positions: located.map(({ position }) => position),
    timeZone: (located[0]?.position ?? kept).timeZone,
    isDated: dated.length > 0,
    isInFlight: located.length > 0 && located.every(wasAloft),
    arriveAt: dated[0]?.takenAt ?? null,
    departAt: dated[dated.length - 1]?.takenAt ?? null,
    orderAt: dated[0]?.orderAt ?? dated[0]?.takenAt ?? kept.orderAt,
  };
}

/** Photos in the order that the user set, followed by those added since, by time. */
function inPhotoOrder(moments, photoOrder) {
  if (!photoOrder) return moments;
  const ranks = new Map(photoOrder.map((id, rank) => [id, rank]));
  const rankOf = (moment) => ranks.get(moment.item.id) ?? ranks.size;
  return moments.sort((a, b) => rankOf(a) - rankOf(b));
}

function* layOut(trip) {
  const moments = yield* orderMoments(trip);
  yield;
  const stacks = stackMoments(trip, moments);
  yield;
  const originals = matchCopies(stacks);
  if (stacks.length > 0) putInOrder(moments, byInstant);
  for (const moment of moments) moment.stopId = moment.assignment?.stopId ?? null;
  const located = moments.filter(isLocated);
  const splits = orderExcursions(located);
  yield;
  clusterLocated(located);

  const toStop = ([id, members]) => makeStop(id, members, trip.keptStops[id]);
  const stops = yield* mapInSlices([...groupByStop(moments)], toStop, SHORT_SLICE);
  stops.sort((a, b) => a.orderAt - b.orderAt);

  joinNearestStops(moments, stops, splits);
  followOriginals(originals);
  const members = groupByStop(moments);
  for (const stop of stops) {
    stop.moments = inPhotoOrder(members.get(stop.id), trip.keptStops[stop.id]?.photoOrder);
  }
  return { moments, stops, stacks };
}

const INPUTS = ['holds', 'keptStops', 'clockShifts', 'unstacked', 'landmarks', 'looks'];
const lastLayouts = new WeakMap();

/**
 * The trip's moments, its stops in travel order, and its stacks. Cached until a table that it reads
 * changes.
 */
export function* layOutInSlices(trip) {
  const last = lastLayouts.get(trip.items);
  if (last && INPUTS.every((table) => last.trip[table] === trip[table])) return last.layout;
  const layout = yield* layOut(trip);
  lastLayouts.set(trip.items, { trip, layout });
  return layout;
}

export const layOutTrip = (trip) => finish(layOutInSlices(trip));

/**
 * Gives `edited` the layout of `trip`, after a change that is known to move nothing. A moment's
 * `assignment` may then be out of date, so code that is handed a layout reads `holds` instead.
 */
export function reuseLayout(trip, edited) {
  lastLayouts.set(edited.items, { trip: edited, layout: layOutTrip(trip) });
  return edited;
}
