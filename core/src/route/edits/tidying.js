// Every edit ends here, so that none has to think of what it leaves behind.
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import { distanceKm } from '../../geo/index.js';
import { layOutTrip } from '../layout.js';
import { chosenModes } from '../legs.js';
import { FLY_ABOVE_KM } from '../rules.js';
import { findStop, makeStopRef } from '../stopRefs.js';
import { ITEM_TABLES, legEnds, legKey } from '../trip.js';
import { keepInPlace } from './keeping.js';
import { erase, write } from './tables.js';

const SLOW_MODES = ['walking', 'bike'];

const eraseWhere = (trip, table, isGone) =>
  erase(trip, table, Object.keys(trip[table]).filter(isGone));

/**
 * The mode for one leg that replaces several `parts`: that of the longest one that the user set. A
 * walk to the station says nothing of the journey after it, nor a bus to the airport of the flight.
 */
function findModeThrough(parts, km) {
  const fits = (part) =>
    part.km >= km / 2 || (km <= FLY_ABOVE_KM && !SLOW_MODES.includes(part.mode));
  const candidates = parts.filter((part) => part.mode && fits(part));
  return maxBy(candidates, 'km')?.mode;
}

/** Hands the `modes` to and from stops that have gone to the legs that now go that way. */
function carryModes(before, trip, modes) {
  const old = layOutTrip(before);
  const orders = new Map(old.stops.map((stop, order) => [stop.id, order]));
  const findOldOrder = (stop) =>
    orders.get(stop.id) ?? orders.get(findStop(old, makeStopRef(stop))?.id);
  const oldLegs = chosenModes(old.stops, modes).map((mode, at) => ({
    mode,
    km: distanceKm(old.stops[at], old.stops[at + 1]),
  }));

  const { stops } = layOutTrip(trip);
  const carried = chosenModes(stops, trip.legModes).flatMap((chosen, at) => {
    const ends = [stops[at], stops[at + 1]];
    const [from, to] = ends.map(findOldOrder);
    const mode =
      !chosen && from < to && findModeThrough(oldLegs.slice(from, to), distanceKm(...ends));
    return mode ? { ends, mode } : [];
  });
  const rows = carried.map(({ ends: [from, to], mode }) => [legKey(from.id, to.id), mode]);
  const kept = carried.flatMap(({ ends }) => ends);
  return write(keepInPlace(trip, kept), 'legModes', rows);
}

function dropEmptyStops(before, edited) {
  const held = eraseWhere(edited, 'holds', (id) => !edited.keptStops[edited.holds[id].stopId]);
  const inUse = new Set(Object.values(held.holds).map(({ stopId }) => stopId));
  const isEmpty = (stopId) => !inUse.has(stopId);
  const trip = eraseWhere(held, 'keptStops', isEmpty);
  const cutOff = Object.keys(trip.legModes).filter((key) => legEnds(key).some(isEmpty));
  if (cutOff.length === 0) return trip;
  return carryModes(before, erase(trip, 'legModes', cutOff), pick(trip.legModes, cutOff));
}

/** The `edited` trip without the rows of items that have gone, and without stops that are empty. */
export function tidy(before, edited) {
  const hasChanged = (...tables) => tables.some((table) => before[table] !== edited[table]);
  const trip = ITEM_TABLES.filter(
    (table) => table !== 'items' && hasChanged('items', table),
  ).reduce((next, table) => eraseWhere(next, table, (id) => !edited.items[id]), edited);
  return hasChanged('items', 'holds', 'keptStops', 'legModes')
    ? dropEmptyStops(before, trip)
    : trip;
}
