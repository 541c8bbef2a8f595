import fs from 'node:fs';
import countBy from 'lodash/countBy';
import { MAX_SLOTS_PER_CALL } from '#core/sync';
import { disk } from '../../__mocks__/expo-file-system/disk';
import {
  editElsewhere,
  failing,
  JPEG,
  launch,
  library,
  network,
  newAccount,
  onServer,
  ROME,
  sentLike,
  unreachable,
  until,
  withBackend,
} from './harness';

const backend = withBackend();
let ana, app, tripId, items;

beforeAll(async () => {
  ana = await newAccount();
});
beforeEach(async () => {
  app = await launch(ana);
  items = Array.from({ length: 5 }, () => app.itemOf(ROME));
  tripId = await app.tripWith(items);
  await app.syncTrip(tripId);
});

const times = (count, state) => Array(count).fill(state);
const untilStates = (states) => until(() => expect(app.uploadStates(tripId)).toEqual(states));
const untilCounts = (counts) =>
  until(() => expect(countBy(app.uploadStates(tripId))).toEqual(counts));
const assetsRead = () => library.pictureJpeg.mock.calls.map(([localAssetId]) => localAssetId);
const progress = () => app.useWorkspace.getState().uploads[tripId];
const freed = () => library.forgetAssets.mock.calls.flat(2);

async function uploadAll() {
  await app.startUploads(tripId);
  await untilStates(times(items.length, 'uploaded'));
}
async function restart() {
  app.quit();
  app = await launch(ana);
}

test('nothing is uploaded during Building, which a restart ends too', async () => {
  await app.refreshTrips();
  await app.syncTrip(tripId);
  expect([sentLike(/media/), assetsRead()]).toEqual([[], []]);
  expect(app.hasUnsentWork()).toBe(true);

  await restart();
  await untilStates(times(5, 'uploaded'));
  expect((await onServer(ana, tripId)).uploadedCount).toBe(5);
  expect(app.hasUnsentWork()).toBe(false);
});

test('photos added later wait for the end of their own Building', async () => {
  await uploadAll();
  await app.addConfirmedItems(tripId, [app.itemOf(ROME)]);
  await app.syncTrip(tripId);
  expect(app.uploadStates(tripId)).toEqual([...times(5, 'uploaded'), 'local']);
  expect(sentLike(/PUT/)).toHaveLength(5);
});

test('an item that only claims to be from this device is never read or sent', async () => {
  const claimed = { ...app.itemOf(ROME), localAssetId: 'private-photo' };
  await editElsewhere(ana, tripId, { type: 'addItems', items: [claimed] });
  await app.syncTrip(tripId);
  await uploadAll();
  expect(app.shown(tripId).route.items[claimed.id]).toBeDefined();
  expect(assetsRead()).not.toContain('private-photo');
});

test('the gate itself refuses an item that has not been released', async () => {
  const { createConfirmedPicks } = require('../../src/services/sync/confirmedPicks');
  const { createUploadGate } = require('../../src/services/sync/uploadGate');
  const picks = createConfirmedPicks(ana.user.id);
  const [send, held] = [createUploadGate(picks), app.itemOf(ROME)];
  picks.confirm(tripId, [held]);
  for (const { id } of [held, items[0]])
    await expect(send(tripId, id)).rejects.toThrow('not confirmed');
  expect(sentLike(/media/)).toEqual([]);
});

test.each([
  [5, 'small', JPEG],
  [3, 'large', new Uint8Array(Buffer.concat([JPEG], 200_000))],
])(
  '%i %s pictures go at a time, and the rest go on after a restart',
  async (count, _size, jpeg) => {
    await app.addConfirmedItems(tripId, [app.itemOf(ROME)]);
    await app.syncTrip(tripId);
    library.pictureJpeg.mockResolvedValue(jpeg);
    network.fault = (request, _send, { signal }) =>
      request.startsWith('PUT')
        ? new Promise((_, reject) => signal.addEventListener('abort', reject))
        : null;
    await app.startUploads(tripId);
    await until(() => expect(sentLike(/PUT/)).toHaveLength(count));
    await until(() => expect(assetsRead()).toHaveLength(6));
    expect([sentLike(/PUT/).length, app.uploadStates(tripId)]).toEqual([
      count,
      times(6, 'uploading'),
    ]);
    network.fault = null;
    await restart();
    await untilStates(times(6, 'uploaded'));
  },
);

test('a picture is not sent again when only an answer was lost', async () => {
  const lost = new Set();
  network.fault = (request, send) =>
    /PUT|uploaded/.test(request) && !lost.has(request) && lost.add(request)
      ? send().then(failing)
      : null;
  await uploadAll();
  expect([lost.size, sentLike(/PUT/).length]).toEqual([6, 5]);
});

test('a server that fails is named and tried until it works, however long that takes', async () => {
  network.fault = (request) => (/media/.test(request) ? new Response('', { status: 503 }) : null);
  await app.startUploads(tripId);
  await until(() => expect(sentLike(/slots/).length).toBeGreaterThan(8));
  expect(progress()).toMatchObject({
    done: 0,
    failedItemIds: [],
    delay: expect.stringMatching('503'),
  });
  network.fault = null;
  await untilStates(times(5, 'uploaded'));
  expect(progress().delay).toBeNull();
});

test('a photo on which the server always fails holds up no other', async () => {
  items.push(...Array.from({ length: 10 }, () => app.itemOf(ROME)));
  await app.addConfirmedItems(tripId, items.slice(5));
  network.fault = (request) => (request.endsWith(items[0].id) ? failing() : null);
  await app.startUploads(tripId);
  await until(() => expect(progress()).toMatchObject({ done: 14, failedItemIds: [] }));
});

test('pictures that do not arrive from the cloud hold up no others, and each ends by itself', async () => {
  const stuck = 14;
  items.push(...Array.from({ length: MAX_SLOTS_PER_CALL }, () => app.itemOf(ROME)));
  await app.addConfirmedItems(tripId, items.slice(5));
  await app.syncTrip(tripId);
  const arrivals = [];
  const fromCloud = () => new Promise((resolve) => arrivals.push(resolve));
  for (let count = 0; count < stuck; count += 1)
    library.pictureJpeg.mockImplementationOnce(fromCloud);
  await app.startUploads(tripId);
  await untilCounts({ uploading: stuck, uploaded: items.length - stuck });
  expect(assetsRead()).toHaveLength(items.length);

  const [gone, last, ...others] = arrivals;
  others.forEach((arrive) => arrive(JPEG));
  gone(null);
  await until(() => expect(progress().done).toBe(items.length - 2));
  network.fault = (request) =>
    request.startsWith('PUT') ? ((network.fault = null), failing()) : null;
  last(JPEG);
  await untilCounts({ failed: 1, uploaded: items.length - 1 });
  expect(sentLike(/PUT/)).toHaveLength(items.length);
});

test('a photo that the server refuses fails at once, and Retry finishes it', async () => {
  const refused = new RegExp(`PUT.*${items[0].id}`);
  network.fault = (request) => (refused.test(request) ? new Response('', { status: 415 }) : null);
  await app.startUploads(tripId);
  await untilStates(['failed', ...times(4, 'uploaded')]);
  expect([sentLike(refused).length, progress().failure]).toEqual([1, expect.stringMatching('415')]);

  network.fault = null;
  app.retryUploads(tripId);
  await untilStates(times(5, 'uploaded'));
});

test.each([
  ['the editor opens', () => app.startUploads(tripId)],
  [
    'somebody has missed it',
    () => app.remotePictureJpeg(tripId, items[1].id, 'full').then(restart),
  ],
])('a picture that the server has lost is sent again once %s', async (_, notice) => {
  await uploadAll();
  const folder = backend.findPictures(tripId, items[1].id);
  fs.rmSync(folder, { recursive: true });
  await notice();
  await until(() => expect(fs.readdirSync(folder).sort()).toEqual(['full.jpg', 'thumb.jpg']));
  await untilStates(times(5, 'uploaded'));
  expect(sentLike(/PUT/)).toHaveLength(6);
});

test('offline, uploads wait and do not fail', async () => {
  network.fault = unreachable;
  await app.startUploads(tripId);
  await until(() => expect(app.useNetwork.getState().isOnline).toBe(false));
  await untilStates(times(5, 'local'));
  app.reconnect();
  await untilStates(times(5, 'uploaded'));
});

test('a photo deleted from the library fails at once, and removing it ends the wait', async () => {
  library.pictureJpeg.mockImplementation(async (id) =>
    id === items[0].localAssetId ? null : JPEG,
  );
  await app.startUploads(tripId);
  await untilStates(['failed', ...times(4, 'uploaded')]);
  expect(assetsRead()).toHaveLength(5);
  await app.editTrip(tripId, { type: 'removeItems', itemIds: [items[0].id] });
  expect(app.uploadStates(tripId)).toEqual(times(4, 'uploaded'));
});

test('a removed photo is not uploaded unless Undo brings it back', async () => {
  await app.editTrip(tripId, { type: 'removeItems', itemIds: [items[0].id], undoable: true });
  await app.startUploads(tripId);
  await untilStates(times(4, 'uploaded'));
  expect(assetsRead()).not.toContain(items[0].localAssetId);
  await app.editTrip(tripId, { type: 'undo', editId: app.shown(tripId).trip.undoLog[0].editId });
  await untilStates(times(5, 'uploaded'));
});

test('a photo that is picked twice is uploaded once', async () => {
  const again = app.itemOf({ ...ROME, localAssetId: items[0].localAssetId });
  await app.addConfirmedItems(tripId, [again]);
  await uploadAll();
  expect([assetsRead().length, freed()]).toEqual([5, []]);
});

test('a photo that another device never uploaded goes from here once it is picked again', async () => {
  const stranded = app.itemOf(ROME, 'lost-phone');
  await editElsewhere(ana, tripId, { type: 'addItems', items: [stranded] });
  await app.syncTrip(tripId);
  items.push(app.itemOf({ ...ROME, localAssetId: stranded.localAssetId }));
  await app.addConfirmedItems(tripId, items.slice(-1));
  await uploadAll();
  expect((await onServer(ana, tripId)).uploadedCount).toBe(6);
  expect(app.shown(tripId).trip.items).toHaveProperty(stranded.id);
});

test('a kept asset is freed once no trip and no Undo holds it', async () => {
  const [shared, single] = items.map((item) => item.localAssetId);
  const otherId = await app.tripWith([app.itemOf({ ...ROME, localAssetId: shared })]);
  const itemIds = [items[0].id, items[1].id];
  await app.editTrip(tripId, { type: 'removeItems', itemIds, undoable: true });
  await app.syncTrip(tripId);
  expect(freed()).toEqual([]);
  await app.editTrip(tripId, { type: 'closeUndo' });
  await app.syncTrip(tripId);
  expect(freed()).toEqual([single]);
  await app.deleteTrip(otherId);
  await app.syncTrip(otherId);
  expect(freed()).toEqual([single, shared]);
});

test('an uploaded picture is kept for use offline, for this account alone', async () => {
  const { id } = items[0];
  expect(await app.remotePictureUri(tripId, id, 'thumb')).toBeNull();
  await uploadAll();
  const uri = await app.remotePictureUri(tripId, id, 'thumb');
  expect(uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);

  network.fault = unreachable;
  await restart();
  expect(await app.remotePictureUri(tripId, id, 'thumb')).toBe(uri);
  await expect(app.remotePictureJpeg(tripId, id, 'full')).rejects.toMatchObject({ status: 0 });

  app.reconnect();
  await app.endSession();
  expect(await app.remotePictureUri(tripId, id, 'thumb')).toBeNull();
});

test('photos that a trip refuses are let go, unless another trip holds them', async () => {
  const refused = [items[0], app.itemOf({ ...ROME, localAssetId: 'only here' })];
  await expect(app.addConfirmedItems(ana.user.id, refused)).rejects.toThrow('not available');
  expect(freed()).toEqual(['only here']);
});

test('a forgotten account leaves nothing on the device', async () => {
  library.keptAssetIds.mockResolvedValue(['left by a build that was cut off']);
  await uploadAll();
  await app.remotePictureJpeg(tripId, items[0].id, 'full');
  await app.endSession();
  await app.forgetAccount(ana.user.id);
  expect([...disk.files.keys()].filter((file) => file.includes(ana.user.id))).toEqual([]);
  expect(await require('@react-native-async-storage/async-storage').getAllKeys()).toEqual([]);
  expect(freed()).toHaveLength(6);
});
