// Accept all can change hundreds of stops. These edits do many at once, on one layout of the trip.
import union from 'lodash/union.js';
import * as z from 'zod';
import { layOutTrip } from '../layout.js';
import { MAX_TRIP_ITEMS } from '../rules.js';
import { findStop } from '../stopRefs.js';
import * as field from './fields.js';
import { keepAll, requireStop } from './keeping.js';
import { listOf } from './lists.js';
import { always, never, toOwnItems } from './rights.js';
import { legFields, mergeRuns, setModes, stopRun } from './stopEdits.js';
import { write } from './tables.js';

const many = (each) => listOf(each, MAX_TRIP_ITEMS);

/** A photo that somebody has placed meanwhile stays where it is. */
function placeFromTray(trip, { placings }) {
  const layout = layOutTrip(trip);
  const stops = placings.map(({ stop }) => requireStop(trip, stop));
  const holds = placings.flatMap(({ itemIds }, at) =>
    itemIds
      .filter((id) => trip.items[id] && !findStop(layout, [id]))
      .map((id) => [id, { stopId: stops[at].id, placement: 'manual' }]),
  );
  const keepings = [...new Set(stops)].map((stop) => ({ stop }));
  return write(keepAll(trip, keepings), 'holds', holds);
}

export const SUGGESTION_EDITS = {
  mergeRuns: {
    fields: { runs: many(stopRun) },
    buddyMay: never,
    apply: (trip, { runs }) => mergeRuns(trip, runs),
  },
  setModes: {
    fields: { legs: many(z.object(legFields)) },
    buddyMay: always,
    apply: (trip, { legs }) => setModes(trip, legs),
  },
  placeFromTray: {
    fields: { placings: many(z.object({ itemIds: field.itemIds, stop: field.stopRef })) },
    buddyMay: (trip, { placings }, by) => placings.every((each) => toOwnItems(trip, each, by)),
    apply: placeFromTray,
  },
  declineSuggestion: {
    fields: { kind: z.enum(['clock', 'merge', 'mode', 'tray', 'split']), itemIds: field.itemIds },
    // A buddy may turn down what a buddy may accept.
    buddyMay: (trip, edit, by) =>
      edit.kind === 'mode' || (['clock', 'tray'].includes(edit.kind) && toOwnItems(trip, edit, by)),
    apply(trip, { kind, itemIds }) {
      const present = itemIds.filter((id) => trip.items[id]);
      const rows = present.map((id) => [id, union(trip.declined[id], [kind])]);
      return write(trip, 'declined', rows);
    },
  },
};
