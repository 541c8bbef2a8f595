import { Router } from 'express';
import { z } from 'zod';
import { notAvailable } from '../errors.js';
import { findAvatar } from '../services/avatars.js';

export function avatarRoutes({ db }) {
  const router = Router();

  router.get('/avatars/:avatarId', async (request, response) => {
    const jpeg = await findAvatar(db, z.uuid().parse(request.params.avatarId));
    if (!jpeg) throw notAvailable();
    response.set('Cache-Control', 'private, max-age=86400').type('jpeg').send(jpeg);
  });

  return router;
}
