import { Router } from 'express';
import { profileSchema } from '#core/accounts';
import { requireUser } from '../middleware/auth.js';
import { saveProfile } from '../services/users.js';

export function meRoutes({ db }) {
  const router = Router();

  router.get('/me', requireUser, (request, response) => {
    response.json({ user: request.user });
  });

  router.put('/me', requireUser, async (request, response) => {
    const profile = profileSchema.parse(request.body);
    response.json({ user: await saveProfile(db, request.user.id, profile) });
  });

  return router;
}
