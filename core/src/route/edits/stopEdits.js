import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { layOutTrip } from '../layout.js';
import { MODES } from '../rules.js';
import { legEnds, legKey } from '../trip.js';
import * as field from './fields.js';
import { assign, keep, keepInPlace, label, requireNewStopId, requireStop } from './keeping.js';
import { Refusal } from './refusal.js';
import { always, never } from './rights.js';
import { put } from './tables.js';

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

/** The earliest stop takes in the others, with the first name that the user gave to any. */
function mergeStops(trip, edit) {
  const stops = sortBy(uniq(edit.stops.map((ref) => requireStop(trip, ref))), 'orderAt');
  const kept = stops.map((stop) => trip.keptStops[stop.id] ?? {});
  const moments = stops.flatMap((stop) => stop.moments);
  const name = kept.find((each) => each.name)?.name;
  const isOrdered = kept.some((each) => each.photoOrder);
  const merged = keep(trip, stops[0], {
    ...(name && { name }),
    ...(isOrdered && { photoOrder: moments.map((moment) => moment.item.id) }),
  });

  const { id } = stops[0];
  const gone = new Set(stops.map((stop) => stop.id));
  const repoint = (...ends) => ends.map((end) => (gone.has(end) ? id : end));
  return repointModes(assign(merged, moments, id), repoint);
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

function setMode(trip, edit) {
  const { stops } = layOutTrip(trip);
  const from = requireStop(trip, edit.from);
  const to = requireStop(trip, edit.to);
  if (stops.indexOf(from) >= stops.indexOf(to)) {
    throw new Refusal('LEG_GONE', 'That leg is no longer part of the trip.');
  }
  return put(keepInPlace(trip, [from, to]), 'legModes', legKey(from.id, to.id), edit.mode);
}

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
    fields: { stops: z.array(field.stopRef).min(2).max(1000) },
    buddyMay: never,
    apply: mergeStops,
  },
  splitStop: { fields: { itemId: field.id }, buddyMay: never, apply: splitStop },
  setMode: {
    fields: { from: field.stopRef, to: field.stopRef, mode: z.enum(MODES) },
    buddyMay: always,
    apply: setMode,
  },
};
