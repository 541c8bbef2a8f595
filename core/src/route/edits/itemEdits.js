import * as z from 'zod';
import { distanceKm } from '../../geo/index.js';
import { hashAsset } from '../assets.js';
import { layOutTrip } from '../layout.js';
import { MAX_SHIFT_MINUTES, MAX_TRIP_ITEMS, STOP_RADIUS_KM } from '../rules.js';
import { findStop } from '../stopRefs.js';
import { cameraKey } from '../trip.js';
import { admit } from './admission.js';
import * as field from './fields.js';
import { listOf } from './lists.js';
import { keepRemains, releaseGuesses } from './keeping.js';
import { Refusal } from './refusal.js';
import { always, toOwnCamera, toOwnItems } from './rights.js';
import { erase, put, write } from './tables.js';
import { closeUndo } from './undo.js';

export function requireItem(trip, itemId) {
  if (!trip.items[itemId]) throw new Refusal('ITEM_GONE', 'That photo is no longer in the trip.');
}

function addItems(trip, { items }, by) {
  // A spread would give each item a shape of its own in V8, which halves the route's speed.
  const added = items.map((item) => Object.assign({}, item, { addedBy: by }));
  // The sender's earlier edits were made for other stops than those that the new photos give.
  return closeUndo(admit(trip, added), null, by);
}

function removeItems(trip, { itemIds }) {
  const edited = layOutTrip(trip).stops.filter((stop) => trip.keptStops[stop.id]);
  const removed = erase(keepRemains(trip, edited, itemIds), 'items', itemIds);
  const marks = itemIds
    .filter((id) => trip.items[id])
    .map((id) => [hashAsset(trip.items[id]), true]);
  return write(removed, 'removedAssets', marks);
}

function setFavorite(trip, { itemId, isFavorite }) {
  requireItem(trip, itemId);
  return put(trip, 'favorites', itemId, isFavorite);
}

function unstackItems(trip, { itemIds }) {
  const rows = itemIds.filter((id) => trip.items[id]).map((id) => [id, true]);
  if (rows.length === 0) requireItem(trip, itemIds[0]);
  return write(trip, 'unstacked', rows);
}

/** Photos placed by time follow the clock to another place, but not across a split within one. */
function shiftClock(trip, edit) {
  const key = cameraKey(edit);
  const itemIds = Object.keys(trip.holds).filter((id) => cameraKey(trip.items[id]) === key);
  const shifted = put(trip, 'clockShifts', key, edit.minutes || undefined);
  const assigned = layOutTrip(shifted);
  const free = layOutTrip(releaseGuesses(shifted, itemIds));
  const leaving = itemIds.filter((id) => {
    const [from, to] = [assigned, free].map((layout) => findStop(layout, [id]));
    return !to || distanceKm(from, to) > STOP_RADIUS_KM;
  });
  return releaseGuesses(shifted, leaving);
}

export const ITEM_EDITS = {
  addItems: {
    fields: { items: listOf(field.item, MAX_TRIP_ITEMS) },
    buddyMay: always,
    apply: addItems,
    isFinal: true,
  },
  removeItems: { fields: { itemIds: field.itemIds }, buddyMay: toOwnItems, apply: removeItems },
  setFavorite: {
    fields: { itemId: field.id, isFavorite: z.boolean() },
    buddyMay: toOwnItems,
    apply: setFavorite,
  },
  unstackItems: { fields: { itemIds: field.itemIds }, buddyMay: toOwnItems, apply: unstackItems },
  shiftClock: {
    fields: {
      addedBy: field.id,
      camera: field.camera,
      minutes: z.int().min(-MAX_SHIFT_MINUTES).max(MAX_SHIFT_MINUTES),
    },
    buddyMay: toOwnCamera,
    apply: shiftClock,
  },
};
