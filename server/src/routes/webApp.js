import express, { Router } from 'express';

const HASHED_NAME = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;
const FILE_NAME = /\.\w+$/;

function setHeaders(response, file) {
  const isForever = HASHED_NAME.test(file);
  response.set('Cache-Control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web app. A path that is not a file gets the app's page, which picks the screen. */
export function webAppRoutes({ config }) {
  const router = Router();
  router.use(express.static(config.webDir, { setHeaders, redirect: false }));
  router.get('/{*screen}', (request, response, next) => {
    if (FILE_NAME.test(request.path)) return next();
    const headers = { 'Cache-Control': 'no-cache' };
    return response.sendFile('index.html', { root: config.webDir, headers }, (error) => {
      if (error && !response.headersSent) next();
    });
  });
  return router;
}
