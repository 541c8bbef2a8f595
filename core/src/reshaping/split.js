import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import { indexFileNumbers } from '../placing/fileNumbers.js';
import { keepAll, requireStop } from '../route/edits/keeping.js';
import { Refusal } from '../route/edits/refusal.js';
import { write } from '../route/edits/tables.js';
import { layOutTrip } from '../route/layout.js';
import { chosenModes } from '../route/legs.js';
import { findStop, makeStopRef } from '../route/stopRefs.js';
import { createTrip, legEnds, legKey, TABLES } from '../route/trip.js';

const listIds = (moments) => moments.map(({ item }) => item.id);

/** A mode that was set across the cut is set again for each leg, so that both parts have it. */
function cutModes(trip, at) {
  const { stops } = layOutTrip(trip);
  const earlier = new Set(stops.slice(0, at).map((stop) => stop.id));
  const across = pickBy(trip.legModes, (_, key) => {
    const [from, to] = legEnds(key);
    return earlier.has(from) && !earlier.has(to);
  });
  const modes = chosenModes(stops, trip.legModes);
  const legs = chosenModes(stops, across).flatMap((mode, order) =>
    mode && order !== at - 1 ? { ends: stops.slice(order, order + 2), mode: modes[order] } : [],
  );
  const keepings = legs.flatMap(({ ends }) => ends.map((stop) => ({ stop })));
  const rows = legs.map(({ ends: [from, to], mode }) => [legKey(from.id, to.id), mode]);
  return write(keepAll(trip, keepings), 'legModes', rows);
}

/** The ids of the items from a stop on. One in the tray goes by its time, day or file number. */
function findLaterIds(trip, at) {
  const { stops, moments } = layOutTrip(trip);
  const placed = stops.flatMap((stop) => stop.moments.map(({ item }) => item));
  const laterIds = new Set(stops.slice(at).flatMap((stop) => listIds(stop.moments)));
  const cutAt = ((stops[at - 1].departAt ?? stops[at - 1].orderAt) + stops[at].orderAt) / 2;
  const findPlaced = indexFileNumbers(placed);
  function isLater({ item, takenAt }) {
    const time = takenAt ?? (item.namedDay && Date.parse(`${item.namedDay}T12:00Z`));
    return time ? time >= cutAt : laterIds.has(findPlaced(item).find(Boolean)?.item.id);
  }
  const waiting = moments.filter((moment) => moment.stopId === null && isLater(moment));
  return new Set([...laterIds, ...listIds(waiting)]);
}

/** The tables of a trip that has only the items for which `has(id)`. */
function takeTables(trip, has) {
  const tables = mapValues(TABLES, ({ byItem }, table) =>
    byItem ? pickBy(trip[table], (_, id) => has(id)) : trip[table],
  );
  const stopIds = new Set(Object.values(tables.holds).map(({ stopId }) => stopId));
  const keptStops = mapValues(
    pickBy(trip.keptStops, (_, id) => stopIds.has(id)),
    (kept) => (kept.photoOrder ? { ...kept, photoOrder: kept.photoOrder.filter(has) } : kept),
  );
  return {
    ...tables,
    keptStops,
    legModes: pickBy(trip.legModes, (_, key) => legEnds(key).every((id) => stopIds.has(id))),
    details: pickBy(trip.details, (value, key) => key !== 'coverItemId' || has(value)),
  };
}

/** Whether a part's layout has a stop with just the photos that it had in the whole trip. */
function isWhole(stop, layout) {
  const ids = new Set(listIds(findStop(layout, makeStopRef(stop))?.moments ?? []));
  return ids.size === stop.moments.length && listIds(stop.moments).every((id) => ids.has(id));
}

/**
 * The tables of the part that stays and of the one that leaves. Photos help to place each other, so
 * a part alone can come out differently: a bad GPS fix may be believed, say. Then the photos of each
 * stop that would change are held in it. One that would come out of the tray, which only members
 * see, goes to the private part.
 */
function takeParts(trip, { stops, moments }, leaves) {
  const trayIds = new Set(listIds(moments.filter(({ stopId }) => stopId === null)));
  const leavingIds = new Set(listIds(moments).filter(leaves));
  let [held, unheld] = [trip, stops];
  for (;;) {
    const parts = [false, true].map((side) =>
      takeTables(held, (id) => leavingIds.has(id) === side),
    );
    const [staying, leaving] = parts.map((part) => layOutTrip({ ...held, ...part }));
    const [whole, stirred] = partition(unheld, (stop) =>
      isWhole(stop, leavingIds.has(stop.moments[0].item.id) ? leaving : staying),
    );
    const placedIds = listIds(staying.moments.filter(({ stopId }) => stopId !== null));
    const surfacing = placedIds.filter((id) => trayIds.has(id));
    if (stirred.length + surfacing.length === 0) return parts;
    for (const id of surfacing) leavingIds.add(id);
    held = keepAll(
      held,
      stirred.map((stop) => ({ stop, others: stop.moments })),
    );
    unheld = whole;
  }
}

/** The part that leaves a trip when it is split. A Live Trip goes on with its later part. */
export const findLeavingPart = ({ status }) => (status === 'live' ? 'earlier' : 'later');

/**
 * Cuts a trip in two before a stop. One part stays the trip that it was, and the other is a new
 * private draft.
 * @param {Trip} trip
 * @param {string[]} stopRef The first stop of the later part.
 * @param {string} newTripId
 * @param {'earlier' | 'later'} [part] The part that leaves.
 * @returns {{ kept: Trip, added: Trip }}
 */
export function splitTrip(trip, stopRef, newTripId, part = findLeavingPart(trip)) {
  const layout = layOutTrip(trip);
  const at = layout.stops.indexOf(requireStop(trip, stopRef));
  if (at === 0) throw new Refusal('NOTHING_TO_SPLIT', 'That stop already starts the trip.');

  const laterIds = findLaterIds(trip, at);
  const leaves = (id) => laterIds.has(id) === (part === 'later');
  const [staying, leaving] = takeParts(cutModes(trip, at), layout, leaves);
  const movedItems = { ...trip.movedItems, ...mapValues(leaving.items, () => newTripId) };
  return {
    kept: { ...trip, ...staying, movedItems, undoLog: [] },
    added: {
      ...createTrip({ id: newTripId, ownerId: trip.ownerId }),
      ...leaving,
      details: omit(leaving.details, 'title'),
      movedItems: {},
    },
  };
}
