import { Router } from 'express';
import { z } from 'zod';
import { passwordChangeSchema, profileSchema } from '#core/accounts';
import { readToken, requireUser } from '../middleware/auth.js';
import { limitGuessesByUser } from '../middleware/rateLimits.js';
import { changePassword } from '../services/passwordChanges.js';
import { measureUse } from '../services/quota.js';
import { deleteUser, saveProfile } from '../services/users.js';

const picture = z
  .base64()
  .max(4_000_000)
  .transform((text) => Buffer.from(text, 'base64'));
const avatarSchema = z.object({ jpeg: picture });
const setUpSchema = profileSchema.extend({ avatar: picture.nullish() });
const changesSchema = setUpSchema.partial();

export function meRoutes(context) {
  const { config, db } = context;
  const router = Router();

  router.get('/me', requireUser, (request, response) => {
    response.json({ user: request.user });
  });

  router.put('/me', requireUser, async (request, response) => {
    const profile = profileSchema.parse(request.body);
    response.json({ user: await saveProfile(db, request.user.id, profile) });
  });

  router.patch('/me', requireUser, async ({ body, user }, response) => {
    const changes = (user.handle ? changesSchema : setUpSchema).parse(body);
    response.json({ user: await saveProfile(db, user.id, changes) });
  });

  router.put('/me/avatar', requireUser, async ({ body, user }, response) => {
    const avatar = avatarSchema.parse(body).jpeg;
    response.json({ user: await saveProfile(db, user.id, { avatar }) });
  });

  router.put(
    '/me/password',
    requireUser,
    limitGuessesByUser(context),
    async (request, response) => {
      const passwords = passwordChangeSchema.parse(request.body);
      await changePassword(db, request.user.id, readToken(request), passwords);
      response.status(204).end();
    },
  );

  router.get('/me/storage', requireUser, async ({ user }, response) => {
    response.json({ usedBytes: await measureUse(context, user.id), quotaBytes: config.quotaBytes });
  });

  router.delete('/me', requireUser, async (request, response) => {
    await deleteUser(context, request.user.id);
    response.status(204).end();
  });

  return router;
}
