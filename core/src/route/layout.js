import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { centroidOf, indexNearby } from '../geo/index.js';
import { cluster, clusterAnchors } from './clusters.js';
import { joinNearestStops } from './joining.js';
import { FLIGHT_ALTITUDE_M } from './rules.js';
import { isAnchor, shotsOf } from './shots.js';

const CITY_KM = 20;

function shotsByStop(shots) {
  const groups = new Map();
  for (const shot of shots) {
    if (shot.stopId === null) continue;
    if (!groups.has(shot.stopId)) groups.set(shot.stopId, []);
    groups.get(shot.stopId).push(shot);
  }
  return groups;
}

const wasAloft = ({ spot }) => spot.altitudeM >= FLIGHT_ALTITUDE_M;

/**
 * A merged stop lies at the largest part in its most photographed city, for nobody may have been at
 * its middle.
 */
function mainPartOf(anchors) {
  const clusters = cluster(anchors);
  if (clusters.length < 2) return anchors;
  const parts = clusters.map((shots) => ({
    ...shots[0].spot,
    shots,
    weight: shots.every(wasAloft) ? 0 : shots.length,
  }));
  const nearby = indexNearby(parts);
  const largestFirst = sortBy(parts, (part) => -part.weight);
  return maxBy(largestFirst, (part) => sumBy(nearby(part, CITY_KM), 'weight')).shots;
}

/** Where and when a stop is. A kept stop that has no anchors stays where the user left it. */
function stopOf(id, shots, kept) {
  const anchors = shots.filter(isAnchor);
  const isDated = (shot) => shot.takenAt !== null && !kept.ignoresTime;
  const dated = anchors.length ? anchors : shots.filter(isDated);
  const spots = (kept ? mainPartOf(anchors) : anchors).map(({ spot }) => spot);
  const { lat, lon } = spots.length ? centroidOf(spots) : kept;
  return {
    id,
    lat,
    lon,
    timeZone: (anchors[0]?.spot ?? kept).timeZone,
    isDated: dated.length > 0,
    isInFlight: anchors.length > 0 && anchors.every(wasAloft),
    arriveAt: dated[0]?.takenAt ?? null,
    departAt: dated[dated.length - 1]?.takenAt ?? null,
    orderAt: dated[0]?.takenAt ?? kept.orderAt,
  };
}

/** The user's order first, then the photos that came since, by time. */
function inPhotoOrder(shots, photoOrder) {
  if (!photoOrder) return shots;
  const ranks = new Map(photoOrder.map((id, rank) => [id, rank]));
  const rankOf = (shot) => ranks.get(shot.item.id) ?? ranks.size;
  return shots.sort((a, b) => rankOf(a) - rankOf(b));
}

function layOut(trip) {
  const shots = shotsOf(trip);
  for (const shot of shots) shot.stopId = shot.hold?.stopId ?? null;
  clusterAnchors(shots.filter(isAnchor));

  const stops = Array.from(shotsByStop(shots), ([id, members]) =>
    stopOf(id, members, trip.keptStops[id]),
  ).sort((a, b) => a.orderAt - b.orderAt);

  joinNearestStops(shots, stops);
  const members = shotsByStop(shots);
  for (const stop of stops) {
    stop.shots = inPhotoOrder(members.get(stop.id), trip.keptStops[stop.id]?.photoOrder);
  }
  return { shots, stops };
}

const INPUTS = ['holds', 'keptStops', 'clockShifts', 'landmarks'];
const lastLayouts = new WeakMap();

/** Which shot lies in which stop, in travel order. Remembered until a table that it reads changes. */
export function layoutOf(trip) {
  const last = lastLayouts.get(trip.items);
  if (last && INPUTS.every((table) => last.trip[table] === trip[table])) return last.layout;
  const layout = layOut(trip);
  lastLayouts.set(trip.items, { trip, layout });
  return layout;
}
