import { Router } from 'express';
import { z } from 'zod';
import { listOf } from '#core/route';
import { requireUser } from '../middleware/auth.js';
import { joinTripWith, splitTripAt } from '../services/tripReshaping.js';
import { requireId } from './ids.js';

const id = z.uuid().lowercase();
const splitSchema = z.object({
  newTripId: id,
  stop: listOf(id, 10),
  part: z.enum(['earlier', 'later']).optional(),
});
const joinSchema = z.object({ otherTripId: id });

export function reshapingRoutes(context) {
  const router = Router().param('tripId', requireId);

  router.post('/trips/:tripId/split', requireUser, async ({ params, body, user }, response) => {
    await splitTripAt(context, params.tripId, user, splitSchema.parse(body));
    response.status(204).end();
  });

  router.post('/trips/:tripId/join', requireUser, async ({ params, body, user }, response) => {
    await joinTripWith(context, params.tripId, user, joinSchema.parse(body).otherTripId);
    response.status(204).end();
  });

  return router;
}
