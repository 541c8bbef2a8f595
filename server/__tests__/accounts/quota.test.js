import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import sumBy from 'lodash/sumBy.js';
import sharp from 'sharp';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  edit,
  itemsAt,
  mediaFiles,
  mediaPath,
  newTrip,
  putPicture,
  ROME,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

const QUOTA = 1_000_000;
const server = serveForTests({ env: { QUOTA_GB: '0.001' } });
const readUse = async (user) => (await user.get('/api/me/storage').expect(200)).body.usedBytes;

// Its two copies take about 0.4 of the quota.
const noise = { type: 'gaussian', mean: 128, sigma: 60 };
const photo = await sharp({ create: { width: 720, height: 720, channels: 3, noise } })
  .jpeg()
  .toBuffer();

async function weighFiles(tripId) {
  const files = await mediaFiles(server, tripId);
  const stat = (file) => fs.stat(path.join(server.dataDir, 'media', tripId, file));
  return sumBy(await Promise.all(files.map(stat)), 'size');
}

/** Sends the pictures without marking them uploaded, and resolves to the answers' statuses. */
async function sendAll(user, { id, items }) {
  const statuses = [];
  for (const item of items) {
    const slot = await user.post(`${mediaPath(id, item.id)}/slot`);
    statuses.push((slot.ok ? await putPicture(user, id, item.id, photo) : slot).status);
  }
  return statuses;
}

test('pictures stop at the quota, for that account alone, and go on once there is room', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const [first, second] = [await newTrip(ana), await newTrip(ana)];
  expect(await sendAll(ana, first)).toEqual([204, 204, 507, 507]);
  expect(await readUse(ana)).toBe((await weighFiles(first.id)) + 8 * 1000 + 2 * 10_000);
  expect((await ana.get('/api/me/storage')).body.quotaBytes).toBe(QUOTA);
  expect(await sendAll(ben, await newTrip(ben))).toContain(204);

  expect(await sendAll(ana, second)).not.toContain(204);
  await ana.delete(`/api/trips/${first.id}`).expect(204);
  expect(await sendAll(ana, second)).toEqual([204, 204, 507, 507]);
});

test('a slot is refused once the next picture may not fit, and so is an open slot’s picture', async () => {
  const ana = await server.newUser();
  const { id, items } = await newTrip(ana);
  const itemIds = items.map((item) => item.id);
  const askForSlots = (ids) => ana.post(`/api/trips/${id}/media/slots`).send({ itemIds: ids });
  await askForSlots(itemIds).expect(200);
  for (const itemId of itemIds.slice(0, 2)) await putPicture(ana, id, itemId, photo).expect(204);
  expect(await readUse(ana)).toBeLessThan(QUOTA);

  await putPicture(ana, id, itemIds[2], photo).expect(507);
  expect((await askForSlots(itemIds).expect(507)).body.error.code).toBe('quota_full');
  await ana.post(`${mediaPath(id, itemIds[2])}/slot`).expect(507);
  await askForSlots(itemIds.slice(0, 2)).expect(200, { wantedIds: [] });
});

test('use follows split, joined and deleted trips, and is charged to who added a photo', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const { id, items } = await newTrip(ana);
  await addBuddy(server, id, ben);
  const [bens] = itemsAt(ROME, 1);
  await sendEdits(ben, id, [edit('addItems', { items: [bens] })]).expect(200);
  for (const item of [items[0], items[2]]) await upload(ana, id, item.id, photo);
  await upload(ben, id, bens.id, photo);
  const each = (await weighFiles(id)) / 3;
  const readBoth = async () => [await readUse(ana), await readUse(ben)];
  expect(await readBoth()).toEqual([2 * each + 14_000, each + 1000]);

  const newTripId = randomUUID();
  await ana
    .post(`/api/trips/${id}/split`)
    .send({ newTripId, stop: [items[2].id] })
    .expect(204);
  expect(await readBoth()).toEqual([2 * each + 24_000, each + 1000]);
  await ana.post(`/api/trips/${newTripId}/join`).send({ otherTripId: id }).expect(204);
  expect(await readBoth()).toEqual([2 * each + 14_000, each + 1000]);
  await sendEdits(ana, newTripId, [edit('removeItems', { itemIds: [items[0].id] })]).expect(200);
  expect(await readBoth()).toEqual([each + 13_000, each + 1000]);
  await ana.delete(`/api/trips/${newTripId}`).expect(204);
  expect(await readBoth()).toEqual([0, 0]);
});

test('items without pictures are no way round the quota, and other edits go on', async () => {
  const ana = await server.newUser();
  const { id, items } = await newTrip(ana, { items: itemsAt(ROME, 1080) });
  const adding = edit('addItems', { items: itemsAt(ROME, 20) });
  const { body } = await sendEdits(ana, id, [adding]).expect(507);
  expect(body.error.code).toBe('quota_full');

  await sendEdits(ana, id, [edit('setTitle', { title: 'Rome' })]).expect(200);
  const itemIds = items.slice(0, 600).map((item) => item.id);
  await sendEdits(ana, id, [edit('removeItems', { itemIds })]).expect(200);
  await sendEdits(ana, id, [adding]).expect(200);
});
