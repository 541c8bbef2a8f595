import { Router } from 'express';
import { z } from 'zod';
import { listOf } from '#core/route';
import { requireUser } from '../middleware/auth.js';
import { findStanding, refuseIfBehind } from '../services/tripStanding.js';
import { requireId } from './ids.js';

const seenSchema = z.object({
  lastEditId: z.uuid().optional(),
  updatedAt: z.coerce.number().optional(),
});
const standingSchema = z.object({
  ownerId: z.uuid(),
  editIds: listOf(z.uuid(), Infinity, 0).default([]),
});

/** Must come before the trip's own routes, so that no edit is applied to a trip that is behind. */
export function restoringRoutes({ db }) {
  const router = Router().param('tripId', requireId);

  async function checkSeen({ params, query, body, user }, _response, next) {
    await refuseIfBehind(db, params.tripId, user, seenSchema.parse(body ?? query));
    next();
  }
  router.get('/trips/:tripId', checkSeen);
  router.post('/trips/:tripId/edits', checkSeen);

  router.post('/trips/:tripId/standing', requireUser, async ({ params, body, user }, response) => {
    response.json(await findStanding(db, params.tripId, user, standingSchema.parse(body)));
  });

  return router;
}
