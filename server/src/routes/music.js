import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { notAvailable } from '../errors.js';

const FOLDER = fileURLToPath(new URL('../../data/music', import.meta.url));

export function musicRoutes() {
  const tracks = JSON.parse(fs.readFileSync(path.join(FOLDER, 'catalog.json'), 'utf8'));
  const router = Router();

  router.get('/music', (_request, response) => {
    response.json({ tracks });
  });

  router.get('/music/:id.m4a', (request, response) => {
    const track = tracks.find(({ id }) => id === request.params.id);
    if (!track) throw notAvailable();
    response.set('Cache-Control', 'no-cache');
    response.sendFile(`${track.id}.m4a`, { root: FOLDER });
  });

  return router;
}
