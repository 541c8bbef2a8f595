import { MINUTE_MS } from '../time/index.js';
import { impossibleFixes } from './fixes.js';
import { borrowZones, ownInstant } from './instants.js';
import { byInstant, putInOrder } from './sorted.js';
import { cameraKey } from './trip.js';

// A copy, because the items of a large trip lie all over memory and a spot is read many times.
const fixOf = ({ lat, lon, timeZone, altitudeM }) => ({ lat, lon, timeZone, altitudeM });

/** Sets where a shot was taken (`spot`), on what evidence (`placement`), and from that when. */
function locate(shot, trip, trustGps) {
  const { item, hold } = shot;
  const gps = trustGps && item.lat !== null ? fixOf(item) : null;
  const landmark = trip.landmarks[item.id] ?? null;
  if (hold) {
    shot.placement = hold.placement;
    shot.spot = { gps, landmark, manual: hold.pin }[hold.placement] ?? null;
  } else {
    shot.placement = gps ? 'gps' : landmark && 'landmark';
    shot.spot = gps ?? landmark;
  }
  // Moving a photo to another stop does not change the zone in which it was taken.
  shot.takenAt = ownInstant(shot.spot || !gps ? shot : { ...shot, spot: gps });
}

function shotOf(item, trip) {
  const shift = (trip.clockShifts[cameraKey(item)] ?? 0) * MINUTE_MS;
  const hold = trip.holds[item.id];
  const shot = {
    item,
    hold: hold && trip.keptStops[hold.stopId] ? hold : null,
    wallClock: item.wallClock === null ? null : item.wallClock + shift,
    utc: item.utc === null ? null : item.utc + shift,
    takenAt: null,
    spot: null,
    placement: null,
    stopId: null,
  };
  locate(shot, trip, hold?.placement !== 'timeNearest');
  return shot;
}

const roughOrders = new WeakMap();

/** Items by the clocks that they state, which in one zone is their final order too. */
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

/** The trip's items in time order, each as a "shot": a working record of its instant and spot. */
export function shotsOf(trip) {
  const shots = inRoughOrder(trip.items).map((item) => shotOf(item, trip));
  for (const shot of impossibleFixes(shots)) if (!shot.hold) locate(shot, trip, false);
  borrowZones(shots);
  return putInOrder(shots, byInstant);
}

/** Anchors have both a spot and an instant. They alone give a stop its position and its times. */
export const isAnchor = (shot) => shot.spot !== null && shot.takenAt !== null;
