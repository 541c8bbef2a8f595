import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { layOutTrip } from '../layout.js';
import { MODES } from '../rules.js';
import { legEnds, legKey } from '../trip.js';
import * as field from './fields.js';
import { listOf } from './lists.js';
import {
  assign,
  keep,
  keepAll,
  keepInPlace,
  label,
  requireNewStopId,
  requireStop,
} from './keeping.js';
import { Refusal } from './refusal.js';
import { always, never } from './rights.js';
import { put, write } from './tables.js';

/** Points the user's modes at other stops, after those that they named were merged or split. */
function repointModes(trip, repoint) {
  const modes = Object.entries(trip.legModes)
    .map(([key, mode]) => [...repoint(...legEnds(key)), mode])
    .filter(([from, to]) => from !== to)
    .map(([from, to, mode]) => [legKey(from, to), mode]);
  return { ...trip, legModes: Object.fromEntries(modes) };
}

function renameStop(trip, edit) {
  const stop = requireStop(trip, edit.stop);
  return label(keepInPlace(trip, [stop]), [stop.id], { name: edit.name });
}

const orderPhotos = (trip, { stop, itemIds }) =>
  keep(trip, requireStop(trip, stop), { photoOrder: itemIds });

/** In each run of stops the earliest takes in the others, with the first name that the user gave. */
export function mergeRuns(trip, runs) {
  const takerIds = new Map();
  const keepings = runs.map((refs) => {
    const stops = sortBy(uniq(refs.map((ref) => requireStop(trip, ref))), 'orderAt');
    if (stops.some((stop) => takerIds.has(stop.id))) {
      throw new Refusal('STOP_GONE', 'Those stops have changed since.');
    }
    for (const stop of stops) takerIds.set(stop.id, stops[0].id);
    const kept = stops.map((stop) => trip.keptStops[stop.id] ?? {});
    const moments = stops.flatMap((stop) => stop.moments);
    const name = kept.find((each) => each.name)?.name;
    const isOrdered = kept.some((each) => each.photoOrder);
    const decisions = {
      ...(name && { name }),
      ...(isOrdered && { photoOrder: moments.map((moment) => moment.item.id) }),
    };
    return { stop: stops[0], others: moments, decisions };
  });
  const repoint = (...ends) => ends.map((end) => takerIds.get(end) ?? end);
  return repointModes(keepAll(trip, keepings), repoint);
}

/** The photos from `itemId` on become a new stop, which takes the edit's id. */
function splitStop(trip, { id, itemId }) {
  requireNewStopId(trip, id);
  const stop = requireStop(trip, [itemId]);
  const at = stop.moments.findIndex((moment) => moment.item.id === itemId);
  if (at === 0) throw new Refusal('NOTHING_TO_SPLIT', 'That photo already starts its stop.');

  const { lat, lon, timeZone, orderAt } = stop;
  const inherited = pick(trip.keptStops[stop.id], 'photoOrder', 'ignoresTime');
  const second = { lat, lon, timeZone, orderAt: orderAt + 1, ...inherited };
  const both = put(keep(trip, stop), 'keptStops', id, second);
  const split = assign(
    assign(both, stop.moments.slice(0, at), stop.id),
    stop.moments.slice(at),
    id,
  );

  // With the photos in the user's order, the new stop can be the earlier one.
  const [first, last] = layOutTrip(split).stops.filter((each) => [id, stop.id].includes(each.id));
  return repointModes(split, (from, to) => [
    from === stop.id ? last.id : from,
    to === stop.id ? first.id : to,
  ]);
}

/** Sets the `mode` of all the way `from` one stop `to` a later one, for each of `legs`. */
export function setModes(trip, legs) {
  const orders = new Map(layOutTrip(trip).stops.map((stop, order) => [stop, order]));
  const ends = legs.map((leg) => [requireStop(trip, leg.from), requireStop(trip, leg.to)]);
  if (ends.some(([from, to]) => orders.get(from) >= orders.get(to))) {
    throw new Refusal('LEG_GONE', 'That leg is no longer part of the trip.');
  }
  const rows = ends.map(([from, to], at) => [legKey(from.id, to.id), legs[at].mode]);
  return write(keepInPlace(trip, ends.flat()), 'legModes', rows);
}

export const stopRun = listOf(field.stopRef, 1000, 2);
export const legFields = { from: field.stopRef, to: field.stopRef, mode: z.enum(MODES) };

export const STOP_EDITS = {
  renameStop: {
    fields: { stop: field.stopRef, name: field.stopNameSchema },
    buddyMay: never,
    apply: renameStop,
  },
  orderPhotos: {
    fields: { stop: field.stopRef, itemIds: field.itemIds },
    buddyMay: never,
    apply: orderPhotos,
  },
  mergeStops: {
    fields: { stops: stopRun },
    buddyMay: never,
    apply: (trip, { stops }) => mergeRuns(trip, [stops]),
  },
  splitStop: { fields: { itemId: field.id }, buddyMay: never, apply: splitStop },
  setMode: {
    fields: legFields,
    buddyMay: always,
    apply: (trip, leg) => setModes(trip, [leg]),
  },
};
