// Stops are derived, so a decision about one needs something that lasts. To "keep" a stop is to
// record it in `keptStops` and to hold its anchors there, whatever photos come or go later.
import { layoutOf } from '../layout.js';
import { isAnchor } from '../shots.js';
import { findStop } from '../stopRefs.js';
import { legEnds } from '../trip.js';
import { Refusal } from './refusal.js';
import { erase, put, write } from './tables.js';

export function requireStop(trip, ref) {
  const stop = findStop(layoutOf(trip), ref);
  if (!stop) throw new Refusal('STOP_GONE', 'That stop is no longer part of the trip.');
  return stop;
}

/** Holds shots in a stop. Each goes on showing how it was placed. */
export function hold(trip, shots, stopId) {
  const holds = shots
    .filter((shot) => trip.holds[shot.item.id]?.stopId !== stopId)
    .map((shot) => [shot.item.id, { ...shot.hold, placement: shot.placement, stopId }]);
  return write(trip, 'holds', holds);
}

/** Holds the anchors that have joined kept stops since, so that the next edit cannot stir them. */
export function holdNewcomers(trip) {
  const holds = layoutOf(trip)
    .shots.filter((shot) => !shot.hold && isAnchor(shot) && trip.keptStops[shot.stopId])
    .map(({ item, placement, stopId }) => [item.id, { placement, stopId }]);
  return write(trip, 'holds', holds);
}

/** Keeps a stop, with any `decisions` (name, photoOrder) about it. */
export function keep(trip, stop, decisions) {
  const { id, lat, lon, timeZone, orderAt } = stop;
  const kept = { ...trip.keptStops[id], lat, lon, timeZone, orderAt, ...decisions };
  return hold(put(trip, 'keptStops', id, kept), stop.shots.filter(isAnchor), id);
}

/** Readies stops for the loss of some of their items, so that what is left stays as it is. */
export function keepRemains(trip, stops, itemIds) {
  const leaving = new Set(itemIds);
  return stops.reduce((next, stop) => {
    const staying = stop.shots.filter((shot) => !leaving.has(shot.item.id));
    if (staying.length === stop.shots.length) return next;
    return hold(keep(next, stop), staying.some(isAnchor) ? [] : staying, stop.id);
  }, trip);
}

/** Forgets the kept stops that hold nothing any more, and the modes of their legs. */
export function dropEmptyStops(trip) {
  const inUse = new Set(Object.values(trip.holds).map((each) => each.stopId));
  const empty = Object.keys(trip.keptStops).filter((id) => !inUse.has(id));
  const cutOff = Object.keys(trip.legModes).filter((key) =>
    legEnds(key).some((id) => !inUse.has(id)),
  );
  return erase(erase(trip, 'keptStops', empty), 'legModes', cutOff);
}

/** After an Undo: keeps again the stops that other members' decisions rest on, and drops the rest. */
export function mendKeptStops(trip) {
  const needed = new Set([
    ...Object.values(trip.holds).map(({ stopId }) => stopId),
    ...Object.keys(trip.legModes).flatMap(legEnds),
  ]);
  const mended = layoutOf(trip)
    .stops.filter((stop) => needed.has(stop.id) && !trip.keptStops[stop.id])
    .reduce((next, stop) => keep(next, stop), trip);
  const adrift = Object.entries(mended.holds)
    .filter(([itemId, { stopId }]) => !mended.keptStops[stopId] || !mended.items[itemId])
    .map(([itemId]) => itemId);
  return dropEmptyStops(erase(mended, 'holds', adrift));
}
