import { Router } from 'express';
import { z } from 'zod';
import { notAvailable } from '../errors.js';
import { requireUser } from '../middleware/auth.js';
import { findAvatar, saveAvatar } from '../services/avatars.js';

const avatarSchema = z.object({ jpeg: z.base64().max(4_000_000) });

export function avatarRoutes({ db }) {
  const router = Router();

  router.put('/me/avatar', requireUser, async (request, response) => {
    const bytes = Buffer.from(avatarSchema.parse(request.body).jpeg, 'base64');
    response.json({ user: await saveAvatar(db, request.user.id, bytes) });
  });

  router.get('/avatars/:avatarId', async (request, response) => {
    const jpeg = await findAvatar(db, z.uuid().parse(request.params.avatarId));
    if (!jpeg) throw notAvailable();
    response.set('Cache-Control', 'private, max-age=86400').type('jpeg').send(jpeg);
  });

  return router;
}
