// Stops are derived, so a decision about one needs something that lasts. To "keep" a stop is to
// record it in `keptStops` and to hold its located items there, whatever photos come or go later.
import { layOutTrip, reuseLayout } from '../layout.js';
import { isLocated } from '../moments.js';
import { findStop } from '../stopRefs.js';
import { Refusal } from './refusal.js';
import { erase, write } from './tables.js';

export function requireStop(trip, ref) {
  const stop = findStop(layOutTrip(trip), ref);
  if (!stop) throw new Refusal('STOP_GONE', 'That stop is no longer part of the trip.');
  return stop;
}

/** A stop's id is that of an item or of the edit that made it, so the sender chooses it. */
export function requireNewStopId(trip, id) {
  if (trip.keptStops[id] || trip.items[id]) {
    throw new Refusal('INVALID_EDIT', 'A new stop needs an id of its own.');
  }
}

const listHolds = ({ holds }, moments, stopId) =>
  moments
    .filter(({ item }) => holds[item.id]?.stopId !== stopId)
    .map(({ item, placement }) => [item.id, { ...holds[item.id], placement, stopId }]);

/** Holds moments in a stop. Each goes on showing how it was placed. */
export const assign = (trip, moments, stopId) =>
  write(trip, 'holds', listHolds(trip, moments, stopId));

/** Keeps each `stop` with its located and `others`, copying a table once however many there are. */
export function keepAll(trip, keepings) {
  const rows = keepings.map(({ stop: { id, lat, lon, timeZone, orderAt }, decisions }) => [
    id,
    { ...trip.keptStops[id], lat, lon, timeZone, orderAt, ...decisions },
  ]);
  const holds = keepings.flatMap(({ stop, others = [] }) =>
    listHolds(trip, [...stop.moments.filter(isLocated), ...others], stop.id),
  );
  return write(write(trip, 'keptStops', rows), 'holds', holds);
}

/** Keeps a stop, with any `decisions` (name, photoOrder) about it. */
export const keep = (trip, stop, decisions) => keepAll(trip, [{ stop, decisions }]);

const sequences = new WeakMap();

/** Whether each stop is over before the next begins. */
function isInSequence(layout) {
  if (!sequences.has(layout)) {
    const dated = layout.stops.filter((stop) => stop.isDated);
    const follows = (stop, at) => at === 0 || dated[at - 1].departAt < stop.arriveAt;
    sequences.set(layout, dated.every(follows));
  }
  return sequences.get(layout);
}

/** Holding photos where they are moves nothing, unless stops overlap in time and can draw others. */
const reuseIfUnmoved = (trip, kept) =>
  isInSequence(layOutTrip(trip)) ? reuseLayout(trip, kept) : kept;

/** Keeps stops of the trip's own layout as they are, which spares laying it out again. */
export function keepInPlace(trip, stops) {
  const keepings = stops.map((stop) => ({ stop }));
  return reuseIfUnmoved(trip, keepAll(trip, keepings));
}

/** Gives kept stops `fields` that have no bearing on the layout, such as a name. */
export function label(trip, stopIds, fields) {
  const rows = stopIds.map((id) => [id, { ...trip.keptStops[id], ...fields }]);
  return rows.length > 0 ? reuseLayout(trip, write(trip, 'keptStops', rows)) : trip;
}

/** Holds the located that have joined kept stops since, so that the next edit cannot stir them. */
export function assignNewcomers(trip) {
  const holds = layOutTrip(trip)
    .stops.filter((stop) => trip.keptStops[stop.id])
    .flatMap((stop) => listHolds(trip, stop.moments.filter(isLocated), stop.id));
  return holds.length > 0 ? reuseIfUnmoved(trip, write(trip, 'holds', holds)) : trip;
}

/** Readies stops for the loss of some of their items, so that what is left stays as it is. */
export function keepRemains(trip, stops, itemIds) {
  const leaving = new Set(itemIds);
  const keepings = stops.flatMap((stop) => {
    const staying = stop.moments.filter((moment) => !leaving.has(moment.item.id));
    if (staying.length === stop.moments.length) return [];
    return { stop, others: staying.some(isLocated) ? [] : staying };
  });
  return keepAll(trip, keepings);
}

/**
 * Frees items that a stop holds although only their time put them there, for when more is known of
 * them. A stop that has nothing else keeps them, or it would go with its name.
 */
export function releaseGuesses(trip, itemIds) {
  const guessed = itemIds.filter((id) => trip.holds[id]?.placement === 'timeNearest');
  if (guessed.length === 0) return trip;
  const located = layOutTrip(trip).moments.filter(
    (moment) => trip.holds[moment.item.id] && isLocated(moment),
  );
  const stopsWithLocated = new Set(located.map((moment) => moment.stopId));
  const freed = guessed.filter((id) => stopsWithLocated.has(trip.holds[id].stopId));
  return erase(trip, 'holds', freed);
}
