import { Router } from 'express';
import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '#core/places';
import { requireProfile } from '../middleware/auth.js';
import { loadGazetteer } from '../services/places.js';

const searchSchema = z.object({
  q: z
    .string('Give the name of a place as `q`.')
    .max(MAX_QUERY_LENGTH, `A place's name has at most ${MAX_QUERY_LENGTH} characters.`),
});

export function placeRoutes() {
  const router = Router();

  router.get('/places', requireProfile, async (request, response) => {
    const { q } = searchSchema.parse(request.query);
    const { search } = await loadGazetteer();
    response.json({ places: search(q) });
  });

  return router;
}
