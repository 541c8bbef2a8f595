// Stops are derived, so a decision about one needs something that lasts. To "keep" a stop is to
// record it in `keptStops` and to hold its located there, whatever photos come or go later.
import { layOutTrip } from '../layout.js';
import { isLocated } from '../moments.js';
import { findStop } from '../stopRefs.js';
import { legEnds, legKey } from '../trip.js';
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

const listAssignments = (trip, moments, stopId) =>
  moments
    .filter((moment) => trip.holds[moment.item.id]?.stopId !== stopId)
    .map((moment) => [
      moment.item.id,
      { ...moment.assignment, placement: moment.placement, stopId },
    ]);

/** Holds moments in a stop. Each goes on showing how it was placed. */
export const assign = (trip, moments, stopId) =>
  write(trip, 'holds', listAssignments(trip, moments, stopId));

/** Holds the located that have joined kept stops since, so that the next edit cannot stir them. */
export function assignNewcomers(trip) {
  const holds = layOutTrip(trip)
    .moments.filter(
      (moment) => !moment.assignment && isLocated(moment) && trip.keptStops[moment.stopId],
    )
    .map(({ item, placement, stopId }) => [item.id, { placement, stopId }]);
  return write(trip, 'holds', holds);
}

/** Keeps each `stop` with its located and `others`, copying a table once however many there are. */
function keepAll(trip, keepings) {
  const rows = keepings.map(({ stop: { id, lat, lon, timeZone, orderAt }, decisions }) => [
    id,
    { ...trip.keptStops[id], lat, lon, timeZone, orderAt, ...decisions },
  ]);
  const holds = keepings.flatMap(({ stop, others = [] }) =>
    listAssignments(trip, [...stop.moments.filter(isLocated), ...others], stop.id),
  );
  return write(write(trip, 'keptStops', rows), 'holds', holds);
}

/** Keeps a stop, with any `decisions` (name, photoOrder) about it. */
export const keep = (trip, stop, decisions) => keepAll(trip, [{ stop, decisions }]);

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
    (moment) => moment.assignment && isLocated(moment),
  );
  const stopsWithLocated = new Set(located.map((moment) => moment.stopId));
  const freed = guessed.filter((id) => stopsWithLocated.has(trip.holds[id].stopId));
  return erase(trip, 'holds', freed);
}

/** Forgets the modes to and from a stop. One that goes on through it now spans the gap. */
function bypass(trip, stopId) {
  const modes = Object.entries(trip.legModes).map(([key, mode]) => [...legEnds(key), mode]);
  const inbound = modes.filter(([, to]) => to === stopId);
  const outbound = modes.filter(([from]) => from === stopId);
  const through = inbound.flatMap(([from, , mode]) =>
    outbound.filter((leg) => leg[2] === mode).map(([, to]) => [legKey(from, to), mode]),
  );
  const cutOff = [...inbound, ...outbound].map(([from, to]) => legKey(from, to));
  return write(erase(trip, 'legModes', cutOff), 'legModes', through);
}

/** Forgets the kept stops that hold nothing any more. */
export function dropEmptyStops(trip) {
  const inUse = new Set(Object.values(trip.holds).map((each) => each.stopId));
  const isEmpty = (id) => !inUse.has(id);
  const cutOff = new Set(Object.keys(trip.legModes).flatMap(legEnds).filter(isEmpty));
  const rest = erase(trip, 'keptStops', Object.keys(trip.keptStops).filter(isEmpty));
  return [...cutOff].reduce(bypass, rest);
}

/** After an Undo: keeps again the stops that other members' decisions rest on, and drops the rest. */
export function mendKeptStops(trip) {
  const needed = new Set([
    ...Object.values(trip.holds).map(({ stopId }) => stopId),
    ...Object.keys(trip.legModes).flatMap(legEnds),
  ]);
  const keepings = layOutTrip(trip)
    .stops.filter((stop) => needed.has(stop.id) && !trip.keptStops[stop.id])
    .map((stop) => ({ stop }));
  const mended = keepAll(trip, keepings);
  const adrift = Object.entries(mended.holds)
    .filter(([itemId, { stopId }]) => !mended.keptStops[stopId] || !mended.items[itemId])
    .map(([itemId]) => itemId);
  return dropEmptyStops(erase(mended, 'holds', adrift));
}
