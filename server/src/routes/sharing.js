import { Router } from 'express';
import { z } from 'zod';
import { inviteSchema } from '#core/accounts';
import { VISIBILITIES } from '#core/sharing';
import { requireProfile } from '../middleware/auth.js';
import {
  answerInvite,
  invite,
  listInvites,
  peopleOfTrip,
  removeBuddy,
} from '../services/buddies.js';
import { listLeftTrips, takeOutPhotos } from '../services/leftTrips.js';
import { finishTrip, publishTrip, setVisibility } from '../services/publishing.js';
import { requireAccess, requireMember, requireOwner } from '../services/tripAccess.js';
import { requireId } from './ids.js';

const TRIP = '/trips/:tripId';
const visibilitySchema = z.object({ visibility: z.enum(VISIBILITIES) });
const answerSchema = z.object({ answer: z.enum(['accepted', 'declined']) });

export function sharingRoutes(context) {
  const { db } = context;
  const router = Router().param('tripId', requireId).param('userId', requireId);

  async function checkOwner({ params, user }, _response, next) {
    await requireOwner(db, params.tripId, user);
    next();
  }
  const asOwner = [requireProfile, checkOwner];

  router.post(`${TRIP}/publish`, asOwner, async ({ params }, response) => {
    response.json(await publishTrip(context, params.tripId));
  });

  router.post(`${TRIP}/finish`, asOwner, async ({ params }, response) => {
    await finishTrip(context, params.tripId);
    response.status(204).end();
  });

  router.put(`${TRIP}/visibility`, asOwner, async ({ params, body }, response) => {
    await setVisibility(context, params.tripId, visibilitySchema.parse(body).visibility);
    response.status(204).end();
  });

  router.get(`${TRIP}/people`, async ({ params, user }, response) => {
    const { access } = await requireAccess(db, params.tripId, user);
    response.json({ people: await peopleOfTrip(db, params.tripId, access) });
  });

  router.post(`${TRIP}/people`, asOwner, async ({ params, body }, response) => {
    await invite(db, params.tripId, inviteSchema.parse(body).handle);
    response.status(204).end();
  });

  router.delete(`${TRIP}/people/:userId`, requireProfile, async ({ params, user }, response) => {
    const isLeaving = params.userId === user.id;
    await (isLeaving ? requireMember : requireOwner)(db, params.tripId, user);
    await removeBuddy(context, params.tripId, params.userId);
    response.status(204).end();
  });

  router.get('/me/left-trips', requireProfile, async ({ user }, response) => {
    response.json({ trips: await listLeftTrips(db, user.id) });
  });

  router.delete('/me/left-trips/:tripId', requireProfile, async ({ params, user }, response) => {
    await takeOutPhotos(context, params.tripId, user.id);
    response.status(204).end();
  });

  router.get('/invites', requireProfile, async ({ user }, response) => {
    response.json({ invites: await listInvites(db, user.id) });
  });

  router.put('/invites/:tripId', requireProfile, async ({ params, body, user }, response) => {
    await answerInvite(context, params.tripId, user.id, answerSchema.parse(body).answer);
    response.status(204).end();
  });

  return router;
}
