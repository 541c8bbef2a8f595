import { Router } from 'express';
import { requireUser } from '../middleware/auth.js';
import { countWaiting } from '../services/landmarks/lookups.js';
import { startLookups } from '../services/landmarks/queue.js';
import { requireMember } from '../services/tripAccess.js';
import { requireId } from './ids.js';

const MESSAGES = {
  not_loaded: 'The landmark model loads when the first photo needs it.',
  downloading: 'The landmark model is downloading.',
  ready: 'Landmark recognition is working.',
  unavailable: 'Landmark recognition is unavailable. Photos are placed by time, and tried later.',
};

export function landmarkRoutes(context) {
  const { db } = context;
  const router = Router().param('tripId', requireId);
  const queue = startLookups(context);

  router.get('/trips/:tripId/landmarks', requireUser, async ({ params, user }, response) => {
    await requireMember(db, params.tripId, user);
    const counts = await countWaiting(context, params.tripId);
    response.json({ ...queue.state, message: MESSAGES[queue.state.status], ...counts });
  });

  return router;
}
