import { Router } from 'express';
import { z } from 'zod';
import { handleSchema } from '#core/accounts';
import { notAvailable } from '../errors.js';
import { requireProfile } from '../middleware/auth.js';
import { publicTrips } from '../services/explore.js';
import { follow, unfollow } from '../services/follows.js';
import { findPeople, personWithHandle, readFridge, readProfile } from '../services/profiles.js';

const searchSchema = z.object({ q: z.string().max(100) });
const cursorSchema = z
  .string()
  .regex(/^\d{1,15}_[0-9a-f-]{36}$/, 'Give the `next` of the page before.')
  .transform((cursor) => [parseInt(cursor, 10), cursor.slice(-36)]);
const exploreSchema = z.object({ after: cursorSchema.optional() });

export function peopleRoutes(context) {
  const { db } = context;
  const router = Router();

  function personAt({ params }) {
    const { data: handle } = handleSchema.safeParse(params.handle);
    if (!handle) throw notAvailable();
    return personWithHandle(db, handle);
  }

  router.get('/explore', async (request, response) => {
    response.json(await publicTrips(context, exploreSchema.parse(request.query).after));
  });

  router.get('/people', requireProfile, async (request, response) => {
    const { q } = searchSchema.parse(request.query);
    response.json({ people: await findPeople(db, q) });
  });

  router.get('/people/:handle', async (request, response) => {
    response.json(await readProfile(context, await personAt(request), request.user));
  });

  router.get('/people/:handle/magnets', async (request, response) => {
    response.json({ magnets: await readFridge(context, await personAt(request), request.user) });
  });

  const changeFollow = (change) => async (request, response) => {
    await change(db, request.user.id, await personAt(request));
    response.status(204).end();
  };
  router.put('/people/:handle/follow', requireProfile, changeFollow(follow));
  router.delete('/people/:handle/follow', requireProfile, changeFollow(unfollow));

  return router;
}
