import { Router } from 'express';
import { profileSchema } from '#core/accounts';
import { requireUser } from '../middleware/auth.js';
import { deleteUser, saveProfile } from '../services/users.js';

export function meRoutes(context) {
  const { db } = context;
  const router = Router();

  router.get('/me', requireUser, (request, response) => {
    response.json({ user: request.user });
  });

  router.put('/me', requireUser, async (request, response) => {
    const profile = profileSchema.parse(request.body);
    response.json({ user: await saveProfile(db, request.user.id, profile) });
  });

  router.delete('/me', requireUser, async (request, response) => {
    await deleteUser(context, request.user.id);
    response.status(204).end();
  });

  return router;
}
