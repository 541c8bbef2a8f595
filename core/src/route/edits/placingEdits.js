import pickBy from 'lodash/pickBy.js';
import { HOUR_MS } from '../../time/index.js';
import { layoutOf } from '../layout.js';
import { stopsNear } from '../queries.js';
import { requireItem } from './itemEdits.js';
import { dropEmptyStops, keep, keepRemains, requireNewStopId, requireStop } from './keeping.js';
import { put, write } from './tables.js';

function shotsToPlace(trip, itemIds) {
  const named = new Set(itemIds);
  const shots = layoutOf(trip).shots.filter((shot) => named.has(shot.item.id));
  if (shots.length === 0) requireItem(trip, itemIds[0]);
  return shots;
}

/** Takes shots out of their `stops` and holds them by hand, as `hold` says. */
function placeByHand(trip, stops, shots, hold) {
  const itemIds = shots.map((shot) => shot.item.id);
  const holds = itemIds.map((id) => [id, { ...hold, placement: 'manual' }]);
  return dropEmptyStops(write(keepRemains(trip, stops, itemIds), 'holds', holds));
}

function moveInto(trip, shots, stop) {
  const others = layoutOf(trip).stops.filter((each) => each !== stop);
  const outsiders = shots.filter((shot) => shot.stopId !== stop.id || shot.spot === null);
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

export const moveItems = (trip, { itemIds, stop }) =>
  moveInto(trip, shotsToPlace(trip, itemIds), requireStop(trip, stop));

/**
 * Joins a stop within reach of the pin, or else makes one there, which takes the edit's id. One
 * that `ignoresTime` goes `after` another stop, whatever its photos' clock says.
 */
export function pinItems(trip, { id, itemIds, pin, name, after, ignoresTime }) {
  const { stops } = layoutOf(trip);
  const shots = shotsToPlace(trip, itemIds);
  const [near] = stopsNear(stops, pin, shots[0].takenAt);
  if (near) return moveInto(trip, shots, near);

  requireNewStopId(trip, id);
  const orderAt = orderAfter(stops, after ? requireStop(trip, after) : null);
  const pinned = put(trip, 'keptStops', id, { ...pin, orderAt, ...pickBy({ name, ignoresTime }) });
  return placeByHand(pinned, stops, shots, ignoresTime ? { stopId: id } : { stopId: id, pin });
}
