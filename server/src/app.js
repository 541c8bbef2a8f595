import zlib from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { notAvailable } from './errors.js';
import { answerErrors } from './middleware/answerErrors.js';
import { identify } from './middleware/auth.js';
import { queueLargeBodies, readJson } from './middleware/bodies.js';
import { freeRoomToWrite } from './middleware/room.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { answerHealth } from './routes/health.js';
import { API_ROUTES } from './routes/index.js';
import { webAppRoutes } from './routes/webApp.js';

// Every answer is compressed on the fly. This level is 3% larger for a third of the work.
const QUICKLY = { level: 1, brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } } };

/** Logs the path alone: headers hold tokens, queries hold search text, bodies hold positions. */
const logRequests = (log) => (request, response, next) => {
  const { method, path } = request;
  const started = Date.now();
  response.on('finish', () => {
    log.info({ method, path, status: response.statusCode, ms: Date.now() - started }, 'request');
  });
  next();
};

function keepOutOfCaches(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function refuseUnknown() {
  throw notAvailable();
}

export function createApp(context) {
  const { config, db, log } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  // Any origin may call: a token travels in a header that the caller sets, never in a cookie.
  app.use(logRequests(log), securityHeaders(), cors({ maxAge: 600 }));

  app.get('/health', keepOutOfCaches, answerHealth(context));
  const routers = API_ROUTES.map((routes) => routes(context));
  app.use(
    '/api',
    compression(QUICKLY),
    keepOutOfCaches,
    freeRoomToWrite(config),
    identify(db),
    queueLargeBodies(),
    readJson,
    routers,
    refuseUnknown,
  );
  app.use(compression(), webAppRoutes(context), refuseUnknown);

  app.use(answerErrors(log));
  return app;
}
