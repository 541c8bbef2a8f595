import { mapInSlices } from '../slices/index.js';
import { MINUTE_MS } from '../time/index.js';
import { impossibleFixes } from './fixes.js';
import { ignoreFutureTimes } from './futureTimes.js';
import { borrowZones, ownInstant } from './instants.js';
import { byInstant, putInOrder } from './sorted.js';
import { cameraKey } from './trip.js';

// Copied for speed: positions are read often, and a large trip's items are scattered in memory.
const copyFix = ({ lat, lon, timeZone, altitudeM }) => ({ lat, lon, timeZone, altitudeM });

/** Sets a moment's `position`, how it was found (`placement`), and its instant (`takenAt`). */
function locate(moment, trip, trustGps) {
  const { item, assignment } = moment;
  const gps = trustGps && item.lat !== null ? copyFix(item) : null;
  const landmark = trip.landmarks[item.id] ?? null;
  if (assignment) {
    moment.placement = assignment.placement;
    moment.position = { gps, landmark, manual: assignment.pin }[assignment.placement] ?? null;
  } else {
    moment.placement = gps ? 'gps' : landmark && 'landmark';
    moment.position = gps ?? landmark;
  }
  // Moving a photo to another stop does not change the zone in which it was taken.
  moment.takenAt = ownInstant(moment.position || !gps ? moment : { ...moment, position: gps });
}

function makeMoment(item, trip) {
  const shift = (trip.clockShifts[cameraKey(item)] ?? 0) * MINUTE_MS;
  const assignment = trip.holds[item.id];
  const moment = {
    item,
    assignment: assignment && trip.keptStops[assignment.stopId] ? assignment : null,
    wallClock: item.wallClock === null ? null : item.wallClock + shift,
    utc: item.utc === null ? null : item.utc + shift,
    takenAt: null,
    orderAt: null,
    position: null,
    placement: null,
    stopId: null,
  };
  if (item.doubtedAt !== undefined) ignoreFutureTimes(moment);
  locate(moment, trip, assignment?.placement !== 'timeNearest');
  return moment;
}

const roughOrders = new WeakMap();

/** Items sorted by their own clocks. Within one time zone, that is already the final order. */
function inRoughOrder(items) {
  if (!roughOrders.has(items)) {
    const rough = Object.values(items).map((item) => ({
      item,
      takenAt: item.wallClock ?? item.utc,
    }));
    roughOrders.set(
      items,
      rough.sort(byInstant).map(({ item }) => item),
    );
  }
  return roughOrders.get(items);
}

/** The trip's items as moments, in time order. A moment is an item while it is being placed. */
export function* orderMoments(trip) {
  const moments = yield* mapInSlices(inRoughOrder(trip.items), (item) => makeMoment(item, trip));
  for (const moment of impossibleFixes(moments))
    if (!moment.assignment) locate(moment, trip, false);
  yield;
  borrowZones(moments);
  return putInOrder(moments, byInstant);
}

/** A located moment has a position and an instant. Only these set a stop's position and times. */
export const isLocated = (moment) => moment.position !== null && moment.takenAt !== null;
