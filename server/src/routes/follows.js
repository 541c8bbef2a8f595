import { Router } from 'express';
import { z } from 'zod';
import { handleSchema } from '#core/accounts';
import { requireProfile } from '../middleware/auth.js';
import {
  decideOnFollower,
  DECISIONS,
  FOLLOW_LISTS,
  listFollows,
  setApproval,
} from '../services/follows.js';
import { requireId } from './ids.js';

const listSchema = z.object({
  list: z.enum(Object.keys(FOLLOW_LISTS)),
  after: handleSchema.optional(),
});
const decisionSchema = z.object({ decision: z.enum(Object.keys(DECISIONS)) });
const approvalSchema = z.object({ approvesFollowers: z.boolean() });

export function followRoutes({ db }) {
  const router = Router().param('userId', requireId);

  router.get('/me/follows/:list', requireProfile, async ({ params, query, user }, response) => {
    const { list, after } = listSchema.parse({ ...query, ...params });
    response.json(await listFollows(db, user.id, list, after));
  });

  router.put('/me/followers/:userId', requireProfile, async ({ params, body, user }, response) => {
    await decideOnFollower(db, user.id, params.userId, decisionSchema.parse(body).decision);
    response.status(204).end();
  });

  router.put('/me/approval', requireProfile, async ({ body, user }, response) => {
    await setApproval(db, user.id, approvalSchema.parse(body).approvesFollowers);
    response.status(204).end();
  });

  return router;
}
