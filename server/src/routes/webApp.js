import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { Router } from 'express';
import { z } from 'zod';
import { writePreviewTags } from '../services/linkPreview.js';

const HASHED_NAME = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;
const FILE_NAME = /\.\w+$/;

function setHeaders(response, file) {
  const isForever = HASHED_NAME.test(file);
  response.set('Cache-Control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Answers a public trip's link with the app's page and the trip's tags. Any other is passed on. */
const previewTrip = (context) => async (request, response, next) => {
  const { data: tripId } = z.uuid().safeParse(request.params.tripId);
  const origin = `${request.protocol}://${request.host}`;
  const tags = tripId && (await writePreviewTags(context, tripId, origin));
  const file = path.join(context.config.webDir, 'index.html');
  if (!tags || !existsSync(file)) return next();
  const page = await readFile(file, 'utf8');
  // Replaced by a function, or a "$&" in a title would be taken for a pattern.
  const tagged = page.replace('</head>', (end) => tags + end);
  return response.set('Cache-Control', 'no-store').type('html').send(tagged);
};

/** Serves the web app. A path that is not a file gets the app's page, which picks the screen. */
export function webAppRoutes(context) {
  const { config } = context;
  const router = Router();
  router.use(express.static(config.webDir, { setHeaders, redirect: false }));
  router.get('/trips/:tripId', previewTrip(context));
  router.get('/{*screen}', (request, response, next) => {
    if (FILE_NAME.test(request.path)) return next();
    const headers = { 'Cache-Control': 'no-cache' };
    return response.sendFile('index.html', { root: config.webDir, headers }, (error) => {
      if (error && !response.headersSent) next();
    });
  });
  return router;
}
