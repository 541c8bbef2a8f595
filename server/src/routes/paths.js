import { Router } from 'express';
import { requireUser } from '../middleware/auth.js';
import { createPathLookups } from '../services/paths/lookups.js';
import { requireMember } from '../services/tripAccess.js';
import { requireId } from './ids.js';

export function pathRoutes(context) {
  const lookUpPaths = createPathLookups(context);
  const router = Router().param('tripId', requireId);

  router.post('/trips/:tripId/paths', requireUser, async ({ params, user }, response) => {
    await requireMember(context.db, params.tripId, user);
    response.json({ missing: await lookUpPaths(params.tripId) });
  });

  return router;
}
