import fs from 'node:fs/promises';
import { jest } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '#core/time';
import { tidyUp } from '../../src/services/housekeeping.js';
import { removeTravellerFromTrips } from '../../src/services/tripRemoval.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  edit,
  itemsAt,
  mediaFiles,
  mediaPath,
  newTrip,
  ROME,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ env: { LOG_LEVEL: 'silent' } });
let ana, ben, id, photo, removal;

beforeEach(async () => {
  [ana, ben] = [await server.newUser(), await server.newUser()];
  ({ id } = await newTrip(ana));
  await addBuddy(server, id, ben);
  [photo] = itemsAt(ROME, 1);
  await sendEdits(ben, id, [edit('addItems', { items: [photo] })]).expect(200);
  await upload(ben, id, photo.id);
  removal = edit('removeItems', { itemIds: [photo.id], undoable: true });
});
afterEach(() => jest.restoreAllMocks());

const fileCount = async () => (await mediaFiles(server, id)).length;
const rowText = async () => JSON.stringify(await server.db('trips').where({ id }).first());

test('a removed photo is hidden at once, and the owner’s Undo brings a buddy’s picture back', async () => {
  await sendEdits(ana, id, [removal]).expect(200);
  await ben.get(mediaPath(id, photo.id)).expect(404);
  const { body } = await sendEdits(ana, id, [edit('undo', { editId: removal.id })]);
  expect(body.uploadedCount).toBe(1);
  await ana.get(mediaPath(id, photo.id)).expect(200);
});

test('its files and its facts go when Undo closes', async () => {
  await sendEdits(ana, id, [removal]);
  expect(await fileCount()).toBe(2);
  await sendEdits(ana, id, [edit('closeUndo')]);
  expect(await fileCount()).toBe(0);
  expect(await rowText()).not.toMatch(photo.localAssetId);
});

test('a removal that cannot be undone deletes the files at once', async () => {
  await sendEdits(ben, id, [{ ...removal, undoable: false }]);
  expect(await fileCount()).toBe(0);
});

test('a photo that is added and removed in one call can be uploaded after Undo', async () => {
  const [item] = itemsAt(ROME, 1);
  const removing = edit('removeItems', { itemIds: [item.id], undoable: true });
  await sendEdits(ana, id, [edit('addItems', { items: [item] }), removing]);
  await sendEdits(ana, id, [edit('undo', { editId: removing.id })]);
  await upload(ana, id, item.id);
  await ben.get(mediaPath(id, item.id)).expect(200);
});

test('a removed photo’s picture cannot be had by adding an item with its id', async () => {
  await sendEdits(ana, id, [removal]);
  const { body } = await sendEdits(ben, id, [edit('addItems', { items: [photo] })]);
  expect(body.refusals).toHaveLength(1);
  await ben.get(mediaPath(id, photo.id)).expect(404);
});

test('an undo log that nobody closes is closed after a day', async () => {
  const { body } = await sendEdits(ana, id, [removal]);
  await tidyUp(server.context, Date.now() + DAY_MS - HOUR_MS);
  expect(await fileCount()).toBe(2);
  await tidyUp(server.context, Date.now() + DAY_MS + HOUR_MS);
  expect(await fileCount()).toBe(0);
  const { body: later } = await ana.get(`/api/trips/${id}`);
  expect(later).toMatchObject({ trip: { undoLog: [] }, updatedAt: body.updatedAt });
});

test('a photo that a buddy removed goes for good when they leave', async () => {
  await sendEdits(ben, id, [removal]);
  await ben.delete(`/api/trips/${id}/people/${ben.id}`).expect(204);
  expect(await fileCount()).toBe(0);
  expect(await rowText()).not.toMatch(photo.localAssetId);
});

test('a new photo cannot take the id of one that the same call removed', async () => {
  const edits = [{ ...removal, undoable: false }, edit('addItems', { items: [photo] })];
  expect((await sendEdits(ana, id, edits)).body.refusals).toHaveLength(1);
  expect(await fileCount()).toBe(0);
});

test('only the owner deletes a trip, and it goes for everyone with its files', async () => {
  await ben.delete(`/api/trips/${id}`).expect(403);
  await ana.delete(`/api/trips/${id}`).expect(204);
  await ben.get(`/api/trips/${id}`).expect(404);
  await sendEdits(ben, id, [edit('closeUndo')]).expect(404);
  expect(await fileCount()).toBe(0);
  expect(await server.db('media').where({ trip_id: id })).toEqual([]);
});

test('files that could not be deleted then are deleted later', async () => {
  jest.spyOn(fs, 'rm').mockRejectedValueOnce(new Error('The disk is busy.'));
  await ana.delete(`/api/trips/${id}`).expect(204);
  expect(await fileCount()).toBe(2);
  await tidyUp(server.context);
  expect(await fileCount()).toBe(0);
});

test.each([
  ['in the trip', () => []],
  ['in the owner’s undo log', () => [removal]],
])('an account takes its trips along, and its photo %s of another', async (_, editsBefore) => {
  const own = await newTrip(ben);
  await upload(ben, own.id, own.items[0].id);
  await sendEdits(ana, id, [edit('closeUndo'), ...editsBefore()]);

  await removeTravellerFromTrips(server.context, ben.id);
  expect(await mediaFiles(server, own.id)).toEqual([]);
  expect(await fileCount()).toBe(0);
  expect(await rowText()).not.toMatch(ben.id);
  expect((await ana.get('/api/trips')).body.trips).toMatchObject([{ id, itemCount: 4 }]);
});
