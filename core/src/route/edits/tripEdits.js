import * as field from './fields.js';
import { requireItem } from './itemEdits.js';
import { never } from './rights.js';
import { put } from './tables.js';

export const TRIP_EDITS = {
  setTitle: {
    fields: { title: field.titleSchema },
    buddyMay: never,
    apply: (trip, { title }) => put(trip, 'details', 'title', title),
  },
  setCover: {
    fields: { itemId: field.id },
    buddyMay: never,
    apply(trip, { itemId }) {
      requireItem(trip, itemId);
      return put(trip, 'details', 'coverItemId', itemId);
    },
  },
};
