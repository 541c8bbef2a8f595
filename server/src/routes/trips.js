import { Router } from 'express';
import { z } from 'zod';
import { listOf, TRIP_FORMAT } from '#core/route';
import { MAX_EDITS_PER_CALL } from '#core/sync';
import { requireUser } from '../middleware/auth.js';
import { requireRoomForEdits } from '../middleware/room.js';
import { requireSameFormat } from '../middleware/tripFormat.js';
import { requireOwner } from '../services/tripAccess.js';
import { applyEdits } from '../services/tripEdits.js';
import { listTrips, readTrip } from '../services/tripReads.js';
import { deleteTrip } from '../services/tripRemoval.js';
import { requireId } from './ids.js';

const readSchema = z.object({ known: z.uuid().optional() });
// Each edit is checked by itself later, so that a bad one does not hold up the others.
const editsSchema = readSchema.extend({
  edits: listOf(z.looseObject({ id: z.uuid() }), MAX_EDITS_PER_CALL),
});

export function tripRoutes(context) {
  const { db } = context;
  const router = Router().param('tripId', requireId);
  router.use('/trips', requireSameFormat);

  router.get('/trips', requireUser, async (request, response) => {
    response.json({ format: TRIP_FORMAT, trips: await listTrips(context, request.user.id) });
  });

  router.get('/trips/:tripId', async ({ params, query, user }, response) => {
    const { known } = readSchema.parse(query);
    response.type('json').end(await readTrip(context, params.tripId, user, known));
  });

  router.post('/trips/:tripId/edits', requireUser, async ({ params, body, user }, response) => {
    const call = editsSchema.parse(body);
    await requireRoomForEdits(context, user, call.edits);
    response.type('json').end(await applyEdits(context, params.tripId, user, call));
  });

  router.delete('/trips/:tripId', requireUser, async ({ params, user }, response) => {
    await requireOwner(db, params.tripId, user);
    await deleteTrip(context, params.tripId);
    response.status(204).end();
  });

  return router;
}
