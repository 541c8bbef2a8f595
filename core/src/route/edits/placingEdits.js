import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';
import { HOUR_MS } from '../../time/index.js';
import { layOutTrip } from '../layout.js';
import { stopsNear } from '../queries.js';
import * as field from './fields.js';
import { requireItem } from './itemEdits.js';
import { keep, keepRemains, requireNewStopId, requireStop } from './keeping.js';
import { toOwnItems } from './rights.js';
import { put, write } from './tables.js';

function momentsToPlace(trip, itemIds) {
  const named = new Set(itemIds);
  const moments = layOutTrip(trip).moments.filter((moment) => named.has(moment.item.id));
  if (moments.length === 0) requireItem(trip, itemIds[0]);
  return moments;
}

/** Takes moments out of their `stops` and holds them by hand, as `hold` says. */
function placeByHand(trip, stops, moments, assignment) {
  const itemIds = moments.map((moment) => moment.item.id);
  const holds = itemIds.map((id) => [id, { ...assignment, placement: 'manual' }]);
  return write(keepRemains(trip, stops, itemIds), 'holds', holds);
}

function moveInto(trip, moments, stop) {
  const others = layOutTrip(trip).stops.filter((each) => each !== stop);
  const outsiders = moments.filter(
    (moment) => moment.stopId !== stop.id || moment.position === null,
  );
  return placeByHand(keep(trip, stop), others, outsiders, { stopId: stop.id });
}

/** A sort key that puts a stop without a time right after `previous`, or first if that is null. */
function orderAfter(stops, previous) {
  const next = stops[stops.indexOf(previous) + 1];
  if (!previous) return (next?.orderAt ?? 0) - HOUR_MS;
  const left = previous.departAt ?? previous.orderAt;
  if (!next) return left + HOUR_MS;
  return ((left < next.orderAt ? left : previous.orderAt) + next.orderAt) / 2;
}

const moveItems = (trip, { itemIds, stop }) =>
  moveInto(trip, momentsToPlace(trip, itemIds), requireStop(trip, stop));

/**
 * Joins a stop within reach of the pin, or else makes one there, which takes the edit's id. One
 * that `ignoresTime` goes `after` another stop, whatever its photos' clock says.
 */
function pinItems(trip, { id, itemIds, pin, name, after, ignoresTime }) {
  const { stops } = layOutTrip(trip);
  const moments = momentsToPlace(trip, itemIds);
  const [near] = stopsNear(stops, pin, moments[0].takenAt);
  if (near) return moveInto(trip, moments, near);

  requireNewStopId(trip, id);
  const orderAt = orderAfter(stops, after ? requireStop(trip, after) : null);
  const pinned = put(trip, 'keptStops', id, { ...pin, orderAt, ...pickBy({ name, ignoresTime }) });
  return placeByHand(pinned, stops, moments, ignoresTime ? { stopId: id } : { stopId: id, pin });
}

export const PLACING_EDITS = {
  moveItems: {
    fields: { itemIds: field.itemIds, stop: field.stopRef },
    buddyMay: toOwnItems,
    apply: moveItems,
  },
  pinItems: {
    fields: {
      itemIds: field.itemIds,
      pin: z.object({ lat: field.lat, lon: field.lon, timeZone: field.timeZone }),
      name: field.stopNameSchema.optional(),
      after: field.stopRef.nullish(),
      ignoresTime: z.boolean().optional(),
    },
    buddyMay: toOwnItems,
    apply: pinItems,
  },
};
