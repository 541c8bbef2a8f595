import { randomUUID } from 'node:crypto';
import { buildRoute } from '#core/route';
import {
  call,
  changeDevice,
  FLORENCE,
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

const NAPLES = { lat: 40.85, lon: 14.27, localTime: '2025-06-01T10:00:00' };

const backend = withBackend();
let ana, ben, app;
let count = 0;

async function start(session) {
  app = Object.assign(await launch(session), require('../../src/stores/reshaping'));
}

beforeEach(async () => {
  count += 1;
  [ana, ben] = await Promise.all([newAccount(`ana${count}`), newAccount(`ben${count}`)]);
  await start(ana);
});

const untilSent = () => until(() => expect(app.hasUnsentWork()).toBe(false));
const untilUploaded = (tripId, uploadedCount) =>
  until(async () => expect(await onServer(ana, tripId)).toMatchObject({ uploadedCount }));
const holdUploads = () =>
  (network.fault = (request) => (/^PUT/.test(request) ? unreachable() : null));

async function add(tripId, ...spots) {
  await app.addConfirmedItems(
    tripId,
    spots.map((spot) => app.itemOf(spot)),
  );
  await app.startUploads(tripId);
  return tripId;
}

const newTrip = (...spots) => add(app.startTrip(), ...spots);

async function splitAtSecondStop(tripId) {
  const newTripId = randomUUID();
  await app.splitTrip(tripId, app.shown(tripId).route.stops[1], newTripId);
  return newTripId;
}

test('photos that are not uploaded at a split go on to the new trip, after a restart too', async () => {
  holdUploads();
  const tripId = await newTrip(ROME, FLORENCE, FLORENCE);
  const newTripId = await splitAtSecondStop(tripId);
  expect(app.titles().sort()).toEqual(['Florence', 'Rome']);
  app.quit();
  network.fault = null;
  await start();
  await untilUploaded(newTripId, 2);
  await untilUploaded(tripId, 1);
  expect(library.forgetAssets.mock.calls.flat(2)).toEqual([]);
});

test("a buddy's photo that was added offline goes to the trip that theirs was joined to", async () => {
  const [tripId, otherId] = [await newTrip(ROME), await newTrip(FLORENCE)];
  await untilSent();
  for (const id of [tripId, otherId]) {
    await call(ana, 'POST', `/trips/${id}/people`, { handle: `ben${count}` });
    await call(ben, 'PUT', `/invites/${id}`, { answer: 'accepted' });
  }
  await changeDevice();
  await start(ben);
  await app.syncTrip(otherId);
  network.fault = unreachable;
  app.useNetwork.setState({ isOnline: false });
  await add(otherId, NAPLES);

  await call(ana, 'POST', `/trips/${tripId}/join`, { otherTripId: otherId });
  app.reconnect();
  await untilUploaded(tripId, 3);
  expect(app.notice()).toMatch(/is now part of/);
  expect(app.titles()).toHaveLength(1);
});

/** The stops and the number of pictures of each trip that the server has. */
async function listOnServer() {
  const { trips } = await call(ana, 'GET', '/trips');
  const answers = await Promise.all(trips.map(({ id }) => onServer(ana, id)));
  return answers
    .map(({ trip, uploadedCount }) => [
      ...buildRoute(trip).stops.map((stop) => stop.name),
      uploadedCount,
    ])
    .sort();
}

async function expectAfter(restore, trips) {
  await untilSent();
  expect(await listOnServer()).toEqual(trips);
  app.quit();
  await restore();
  await start();
  await until(async () => expect(await listOnServer()).toEqual(trips));
  await untilSent();
  await until(() => expect(app.titles()).toHaveLength(trips.length));
}

test('a backup from before a split is split again, with the pictures that it has', async () => {
  const tripId = await newTrip(ROME, FLORENCE);
  await untilSent();
  const restore = await backend.backUp();
  await add(await splitAtSecondStop(tripId), NAPLES);
  await untilSent();
  network.requests = [];
  await expectAfter(restore, [
    ['Florence', 'Naples', 2],
    ['Rome', 1],
  ]);
  expect(sentLike(/^PUT/)).toHaveLength(1);
});

test('a trip that was made and split after the backup comes back as two', async () => {
  const restore = await backend.backUp();
  await splitAtSecondStop(await newTrip(ROME, FLORENCE));
  await expectAfter(restore, [
    ['Florence', 1],
    ['Rome', 1],
  ]);
});

test('a backup from before a join is joined again, with pictures that no device has', async () => {
  const [tripId, otherId] = [await newTrip(ROME), await newTrip(FLORENCE)];
  await untilSent();
  await changeDevice();
  await start(ana);
  const restore = await backend.backUp();
  await add(otherId, NAPLES);
  await app.joinTrips(tripId, otherId);
  await expectAfter(restore, [['Rome', 'Florence', 'Naples', 3]]);
});

test('a split that was joined again leaves one trip after a restore', async () => {
  const tripId = await newTrip(ROME, FLORENCE);
  await untilSent();
  const restore = await backend.backUp();
  await app.joinTrips(tripId, await splitAtSecondStop(tripId));
  await expectAfter(restore, [['Rome', 'Florence', 2]]);
});

test('a trip that was finished and split is split alike where the backup has it live', async () => {
  const tripId = await add(app.startTrip({ status: 'live' }), ROME, FLORENCE);
  await untilSent();
  expect(app.shown(tripId).trip.status).toBe('live');
  const restore = await backend.backUp();
  await call(ana, 'POST', `/trips/${tripId}/finish`);
  await splitAtSecondStop(tripId);
  await expectAfter(restore, [
    ['Florence', 1],
    ['Rome', 1],
  ]);
});

test('a split is made again though another device has already brought back the new trip', async () => {
  const tripId = await newTrip(ROME, FLORENCE);
  await untilSent();
  const restore = await backend.backUp();
  const newTripId = await splitAtSecondStop(tripId);
  await untilSent();
  const goBack = await changeDevice();
  await start(ana);
  await add(newTripId, NAPLES);
  await untilSent();
  await restore();
  await app.syncTrip(newTripId);
  await untilUploaded(newTripId, 1);

  await goBack();
  await start(ana);
  await until(async () =>
    expect(await listOnServer()).toEqual([
      ['Florence', 'Naples', 2],
      ['Rome', 1],
    ]),
  );
});

test('a split of a trip that was deleted on another device says so', async () => {
  const tripId = await newTrip(ROME, FLORENCE);
  await untilSent();
  const [, stop] = app.shown(tripId).route.stops;
  await call(ana, 'DELETE', `/trips/${tripId}`);
  await expect(app.splitTrip(tripId, stop, randomUUID())).rejects.toThrow('not available');
});
