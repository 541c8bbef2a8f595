import express, { Router } from 'express';
import { z } from 'zod';
import { listOf } from '#core/route';
import { MAX_SLOTS_PER_CALL, PICTURE_SIDES } from '#core/sync';
import { HttpError, notAvailable } from '../errors.js';
import { requireUser } from '../middleware/auth.js';
import { pictureFor } from '../services/media.js';
import { getUploadHooks } from '../services/uploadHooks.js';
import {
  hasArrived,
  listWanted,
  markUploaded,
  openSlots,
  requireOwnRows,
  storePicture,
} from '../services/uploads.js';
import { requireId } from './ids.js';

const MEDIA = '/trips/:tripId/media';
const ITEM = `${MEDIA}/:itemId`;
const MAX_BYTES = 20 * 2 ** 20;

const itemsSchema = z.object({ itemIds: listOf(z.uuid(), MAX_SLOTS_PER_CALL) });
const wantedSchema = z.object({ check: z.uuid().optional() });
const pictureSchema = z.object({ size: z.enum(Object.keys(PICTURE_SIDES)).default('full') });
const readBytes = express.raw({ type: () => true, limit: MAX_BYTES, inflate: false });

const outOfTurn = (message) => new HttpError(409, 'out_of_turn', message);

/** Refuses before any of the body is read. */
function requireSlot(request, response, next) {
  if (response.locals.rows[0].state === 'local') throw outOfTurn('Ask for an upload slot first.');
  if (Number(request.get('content-length')) > MAX_BYTES) {
    throw new HttpError(413, 'too_large', 'A picture can be up to 20 MB.');
  }
  next();
}

export function mediaRoutes(context) {
  const { db } = context;
  const router = Router().param('tripId', requireId).param('itemId', requireId);
  const afterUpload = getUploadHooks(context);

  /** Finds the rows of the item in the path, or of those in the body. */
  async function findOwnRows({ params: { tripId, itemId }, body, user }, response, next) {
    const itemIds = itemId ? [itemId] : itemsSchema.parse(body).itemIds;
    response.locals.rows = await requireOwnRows(context, tripId, itemIds, user);
    if (itemId && response.locals.rows.length === 0) throw notAvailable();
    next();
  }
  const asUploader = [requireUser, findOwnRows];

  async function finish(tripId, rows) {
    const { uploadedIds, newIds } = await markUploaded(db, tripId, rows);
    if (newIds.length > 0) afterUpload({ tripId });
    return uploadedIds;
  }

  router.post(`${MEDIA}/slots`, asUploader, async ({ params }, response) => {
    response.json({ wantedIds: await openSlots(context, params.tripId, response.locals.rows) });
  });

  router.post(`${ITEM}/slot`, asUploader, async ({ params }, response) => {
    await openSlots(context, params.tripId, response.locals.rows);
    response.json({ isUploaded: response.locals.rows[0].state === 'uploaded' });
  });

  router.put(ITEM, asUploader, requireSlot, readBytes, async ({ params, body }, response) => {
    // Devices keep what they have fetched, so a picture never changes once it is uploaded.
    const [row] = response.locals.rows;
    if (row.state !== 'uploaded') await storePicture(context, params, body, row.added_by);
    response.status(204).end();
  });

  router.post(`${MEDIA}/uploaded`, asUploader, async ({ params }, response) => {
    response.json({ uploadedIds: await finish(params.tripId, response.locals.rows) });
  });

  router.post(`${ITEM}/uploaded`, asUploader, async ({ params }, response) => {
    if (!hasArrived(response.locals.rows[0])) throw outOfTurn('Send the picture first.');
    await finish(params.tripId, response.locals.rows);
    response.status(204).end();
  });

  router.get('/uploads/wanted', requireUser, async ({ query, user }, response) => {
    response.json({ wanted: await listWanted(context, user, wantedSchema.parse(query).check) });
  });

  router.get(ITEM, async ({ params, query, user }, response) => {
    const { size } = pictureSchema.parse(query);
    response.type('jpeg').send(await pictureFor(context, params, user, size));
  });

  return router;
}
