import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createItem } from '#core/route';
import { changeTrip } from '../../server/src/services/tripChanges.js';

export const ROME = { lat: 41.886351, lon: 12.493173 };
export const FLORENCE = { lat: 43.773945, lon: 11.26086 };

/** An item as `addItems` carries it. Without `localTime` and a position it lands in the tray. */
export function itemAt(reading = {}) {
  const id = randomUUID();
  const device = { id, deviceId: 'phone', now: Date.now(), zoneAt: () => 'Europe/Rome' };
  return createItem({ localAssetId: `asset-${randomUUID()}`, ...reading }, device);
}

/** `count` items at one spot, a minute apart from 10:00 on a day of May 2025. */
export const itemsAt = (spot, count, day = 3) =>
  Array.from({ length: count }, (_, minute) =>
    itemAt({ ...spot, utcTime: new Date(Date.UTC(2025, 4, day, 10, minute)).toISOString() }),
  );

export const edit = (type, fields) => ({ id: randomUUID(), type, ...fields });

export const sendEdits = (user, tripId, edits, known) =>
  user.post(`/api/trips/${tripId}/edits`).send({ edits, known });

/** A stored trip, by default with two photos in Rome and two in Florence, none of them uploaded. */
export async function newTrip(user, { items, status = 'draft' } = {}) {
  const id = randomUUID();
  const added = items ?? [...itemsAt(ROME, 2), ...itemsAt(FLORENCE, 2, 4)];
  const edits = [edit('createTrip', { tripId: id, status }), edit('addItems', { items: added })];
  const { body } = await sendEdits(user, id, edits).expect(200);
  return { ...body, id, items: added };
}

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#4682b4' } });

export const mediaPath = (tripId, itemId) => `/api/trips/${tripId}/media/${itemId}`;

export const putPicture = (user, tripId, itemId, bytes) =>
  user.put(mediaPath(tripId, itemId)).type('jpeg').send(bytes);

export async function upload(user, tripId, itemId, bytes) {
  await user.post(`${mediaPath(tripId, itemId)}/slot`).expect(200);
  await putPicture(user, tripId, itemId, bytes ?? (await plainImage().jpeg().toBuffer())).expect(
    204,
  );
  await user.post(`${mediaPath(tripId, itemId)}/uploaded`).expect(204);
}

export const addBuddy = ({ db }, tripId, user, state = 'accepted') =>
  db('trip_members').insert({
    trip_id: tripId,
    user_id: user.id,
    role: 'buddy',
    invite_state: state,
  });

/** Sets `status` or `visibility` behind the routes' back. */
export const setSharing = ({ context }, tripId, fields) =>
  changeTrip(context, tripId, (trip) => ({ ...trip, ...fields }));

/** The files in the media folder, as paths within it. */
export async function mediaFiles({ dataDir }, tripId = '') {
  const entries = await fs
    .readdir(path.join(dataDir, 'media', tripId), { recursive: true })
    .catch(() => []);
  return entries.filter((entry) => path.extname(entry)).sort();
}
