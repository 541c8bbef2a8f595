import { Router } from 'express';
import { z } from 'zod';
import { signInSchema, signUpSchema } from '#core/accounts';
import { requireUser, readToken } from '../middleware/auth.js';
import {
  limitFailuresByAddress,
  limitPasswordGuesses,
  limitSignUps,
} from '../middleware/rateLimits.js';
import { endAllSessions, endSession, startSession } from '../services/sessions.js';
import { registerUser, userWithPassword } from '../services/users.js';

const signOutSchema = z.object({ everywhere: z.boolean().default(false) }).prefault({});

export function authRoutes(context) {
  const { db } = context;
  const router = Router();
  const sessionFor = async (user) => ({ token: await startSession(db, user.id), user });
  const limitFailures = limitFailuresByAddress(context);

  router.post('/auth/sign-up', limitSignUps(context), async (request, response) => {
    const user = await registerUser(db, signUpSchema.parse(request.body));
    response.status(201).json(await sessionFor(user));
  });

  router.post(
    '/auth/sign-in',
    limitFailures,
    limitPasswordGuesses(context),
    async (request, response) => {
      const user = await userWithPassword(db, signInSchema.parse(request.body));
      response.json(await sessionFor(user));
    },
  );

  router.post('/auth/sign-out', requireUser, async (request, response) => {
    const { everywhere } = signOutSchema.parse(request.body);
    await (everywhere ? endAllSessions(db, request.user.id) : endSession(db, readToken(request)));
    response.status(204).end();
  });

  return router;
}
