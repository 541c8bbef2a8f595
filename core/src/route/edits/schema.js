import * as z from 'zod';
import { MAX_BATCH_EDITS } from '../rules.js';
import { EDITS } from './catalog.js';
import { id } from './fields.js';
import { listOf } from './lists.js';

const describeEdit = ([type, { fields }]) =>
  z.object({ id, type: z.literal(type), undoable: z.boolean().optional(), ...fields });

const oneOf = (entries) => z.discriminatedUnion('type', entries.map(describeEdit));

const entries = Object.entries(EDITS);
const batched = oneOf(entries.filter(([, { isFinal }]) => !isFinal));

/** Every edit, as the app makes it and the server takes it. */
export const editSchema = oneOf([
  ...entries,
  ['createTrip', { fields: { tripId: id, status: z.enum(['draft', 'live']) } }],
  ['batch', { fields: { edits: listOf(batched, MAX_BATCH_EDITS) } }],
]);
