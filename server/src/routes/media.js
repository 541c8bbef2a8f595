import express, { Router } from 'express';
import { z } from 'zod';
import { PICTURE_SIDES } from '#core/sync';
import { HttpError } from '../errors.js';
import { requireUser } from '../middleware/auth.js';
import {
  markUploaded,
  openSlot,
  pictureFor,
  requireOwnItem,
  storePicture,
} from '../services/media.js';
import { getUploadHooks } from '../services/uploadHooks.js';
import { requireId } from './ids.js';

const ITEM = '/trips/:tripId/media/:itemId';
const MAX_BYTES = 20 * 2 ** 20;

const pictureSchema = z.object({ size: z.enum(Object.keys(PICTURE_SIDES)).default('full') });
const readBytes = express.raw({ type: () => true, limit: MAX_BYTES, inflate: false });

const outOfTurn = (message) => new HttpError(409, 'out_of_turn', message);

/** Refuses before any of the body is read. */
function requireSlot(request, response, next) {
  if (response.locals.state === 'local') throw outOfTurn('Ask for an upload slot first.');
  if (Number(request.get('content-length')) > MAX_BYTES) {
    throw new HttpError(413, 'too_large', 'A picture can be up to 20 MB.');
  }
  next();
}

export function mediaRoutes(context) {
  const { db } = context;
  const router = Router().param('tripId', requireId).param('itemId', requireId);
  const afterUpload = getUploadHooks(context);

  async function findOwnItem({ params, user }, response, next) {
    response.locals.state = await requireOwnItem(db, params, user);
    next();
  }
  const asUploader = [requireUser, findOwnItem];

  router.post(`${ITEM}/slot`, asUploader, async ({ params }, response) => {
    await openSlot(db, params);
    response.json({ isUploaded: response.locals.state === 'uploaded' });
  });

  router.put(ITEM, asUploader, requireSlot, readBytes, async ({ params, body }, response) => {
    // Devices keep what they have fetched, so a picture never changes once it is uploaded.
    if (response.locals.state !== 'uploaded') await storePicture(context, params, body);
    response.status(204).end();
  });

  router.post(`${ITEM}/uploaded`, asUploader, async ({ params }, response) => {
    if (!['stored', 'uploaded'].includes(response.locals.state)) {
      throw outOfTurn('Send the picture first.');
    }
    const isNew = await markUploaded(db, params);
    response.status(204).end();
    if (isNew) afterUpload({ ...params });
  });

  router.get(ITEM, async ({ params, query, user }, response) => {
    const { size } = pictureSchema.parse(query);
    response.type('jpeg').send(await pictureFor(context, params, user, size));
  });

  return router;
}
