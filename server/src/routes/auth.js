import { Router } from 'express';
import map from 'lodash/map.js';
import { z } from 'zod';
import { MAX_DEPARTURES, newPasswordSchema, signInSchema, signUpSchema } from '#core/accounts';
import { listOf } from '#core/route';
import { signUpClosed } from '../errors.js';
import { requireUser, readToken } from '../middleware/auth.js';
import {
  limitFailuresByAddress,
  limitPasswordGuesses,
  limitSignUps,
} from '../middleware/rateLimits.js';
import { requireRoom } from '../middleware/room.js';
import { finishReset } from '../services/passwordChanges.js';
import {
  endAllSessions,
  endSession,
  endSessionsByDigest,
  startSession,
} from '../services/sessions.js';
import { listDeletedUsers, registerUser, signInWithPassword } from '../services/users.js';

const signOutSchema = z.object({ everywhere: z.boolean().default(false) }).prefault({});
const resetSchema = newPasswordSchema.extend({ token: z.string() });
const departuresSchema = z.object({
  departures: listOf(z.object({ userId: z.uuid(), tokenDigest: z.hash('sha256') }), MAX_DEPARTURES),
});

export function authRoutes(context) {
  const { config, db } = context;
  const router = Router();
  const sessionFor = async (user) => ({ token: await startSession(db, user.id), user });
  const limitFailures = limitFailuresByAddress(context);

  router.post(
    '/auth/sign-up',
    requireRoom(config),
    limitSignUps(context),
    async (request, response) => {
      if (!config.canSignUp) throw signUpClosed();
      const user = await registerUser(db, signUpSchema.parse(request.body));
      response.status(201).json(await sessionFor(user));
    },
  );

  router.post(
    '/auth/sign-in',
    limitFailures,
    limitPasswordGuesses(context),
    async (request, response) => {
      response.json(await signInWithPassword(db, signInSchema.parse(request.body)));
    },
  );

  router.post('/auth/sign-out', requireUser, async (request, response) => {
    const { everywhere } = signOutSchema.parse(request.body);
    await (everywhere ? endAllSessions(db, request.user.id) : endSession(db, readToken(request)));
    response.status(204).end();
  });

  // From a device that holds no token any more, but may still hold the accounts' trips.
  router.post('/auth/departures', async (request, response) => {
    const { departures } = departuresSchema.parse(request.body);
    await endSessionsByDigest(db, map(departures, 'tokenDigest'));
    response.json({ deletedUserIds: await listDeletedUsers(db, map(departures, 'userId')) });
  });

  router.post('/auth/reset-password', limitFailures, async (request, response) => {
    response.json(await sessionFor(await finishReset(db, resetSchema.parse(request.body))));
  });

  return router;
}
