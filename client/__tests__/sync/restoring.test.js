import { disk } from '../../__mocks__/expo-file-system/disk';
import {
  call,
  changeDevice,
  editElsewhere,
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

const backend = withBackend();
let ana, ben, app;
let count = 0;

beforeEach(async () => {
  count += 1;
  [ana, ben] = await Promise.all([newAccount(`ana${count}`), newAccount(`ben${count}`)]);
  app = await launch(ana);
});

const untilSent = () => until(() => expect(app.hasUnsentWork()).toBe(false));
const readTrip = async (tripId) => (await onServer(ana, tripId)).trip;
const describeRoute = ({ title, stops, legs }) => [
  title,
  stops.map(({ name, itemIds }) => [name, itemIds]),
  legs.map(({ mode }) => mode),
];

async function add(tripId, ...spots) {
  const items = spots.map((spot) => app.itemOf(spot));
  await app.addConfirmedItems(tripId, items);
  await app.startUploads(tripId);
  await untilSent();
  return items.map((item) => item.id);
}

async function newTrip() {
  const tripId = app.startTrip();
  return [tripId, ...(await add(tripId, ROME, ROME, FLORENCE))];
}

async function join(tripId) {
  await call(ana, 'POST', `/trips/${tripId}/people`, { handle: `ben${count}` });
  await call(ben, 'PUT', `/invites/${tripId}`, { answer: 'accepted' });
}

async function relaunch(session = ana) {
  app.quit();
  app = await launch(session);
  await untilSent();
}

test('a trip that the backup lacks comes back exactly, with its pictures', async () => {
  const restore = await backend.backUp();
  const [tripId, rome, spare, florence] = await newTrip();
  await app.editTrip(tripId, { type: 'removeItems', itemIds: [spare] });
  await app.editTrip(tripId, { type: 'mergeStops', stops: [[rome], [florence]] });
  await app.editTrip(tripId, { type: 'renameStop', stop: [rome], name: 'Italy', undoable: true });
  await untilSent();
  const before = await readTrip(tripId);

  await restore();
  await relaunch();
  expect(await onServer(ana, tripId)).toMatchObject({ uploadedCount: 2 });
  expect(await readTrip(tripId)).toEqual(before);
  expect(app.notice()).toMatch('sent again');
});

test('an older trip gets what it lost, under newer edits from here and elsewhere', async () => {
  const [tripId, rome] = await newTrip();
  await call(ana, 'PUT', `/trips/${tripId}/visibility`, { visibility: 'public' });
  const restore = await backend.backUp();
  await call(ana, 'PUT', `/trips/${tripId}/visibility`, { visibility: 'private' });
  const [later] = await add(tripId, { ...ROME, localTime: '2025-05-09T10:00:00' });
  network.fault = unreachable;
  await app.editTrip(tripId, { type: 'renameStop', stop: [later], name: 'Back again' });
  await app.syncTrip(tripId);

  await restore();
  await editElsewhere(ana, tripId, { type: 'renameStop', stop: [rome], name: 'Since' });
  network.requests = [];
  app.reconnect();
  await untilSent();
  const { route } = app.shown(tripId);
  expect(route.stops.map((stop) => stop.name)).toEqual(['Since', 'Florence', 'Back again']);
  expect(await onServer(ana, tripId)).toMatchObject({
    uploadedCount: 4,
    trip: { visibility: 'private' },
  });
  expect(sentLike(/PUT.*media/)).toHaveLength(1);
});

test('another device brings back the route, but no picture that it did not confirm', async () => {
  const restore = await backend.backUp();
  const [tripId, rome, , florence] = await newTrip();
  await app.editTrip(tripId, { type: 'setTitle', title: 'Spring' });
  await app.editTrip(tripId, { type: 'renameStop', stop: [florence], name: 'Duomo' });
  await app.editTrip(tripId, { type: 'setMode', from: [rome], to: [florence], mode: 'train' });
  await untilSent();
  const before = describeRoute(app.shown(tripId).route);
  const backToPhone = await changeDevice();
  await relaunch();
  await app.syncTrip(tripId);

  await restore();
  library.pictureJpeg.mockClear();
  await relaunch();
  await app.startUploads(tripId);
  expect(describeRoute(app.shown(tripId).route)).toEqual(before);
  expect([(await onServer(ana, tripId)).uploadedCount, library.pictureJpeg.mock.calls]).toEqual([
    0,
    [],
  ]);

  await backToPhone();
  await relaunch();
  expect(describeRoute(app.shown(tripId).route)).toEqual(before);
  expect((await onServer(ana, tripId)).uploadedCount).toBe(3);
});

test('a buddy keeps a lost trip without taking it over, and adds to it once invited', async () => {
  const restore = await backend.backUp();
  const [tripId] = await newTrip();
  await join(tripId);
  const backToAna = await changeDevice();
  await relaunch(ben);
  const [bens] = await add(tripId, FLORENCE);

  await restore();
  await relaunch(ben);
  expect([app.shown(tripId).state, app.notice()]).toEqual([
    'ready',
    expect.stringMatching('its owner'),
  ]);
  expect((await call(ben, 'GET', '/trips')).trips).toEqual([]);

  const backToBen = await changeDevice();
  await backToAna();
  await relaunch();
  expect((await readTrip(tripId)).items).not.toHaveProperty(bens);
  await join(tripId);
  await backToBen();
  await relaunch(ben);
  await until(async () => expect((await onServer(ana, tripId)).uploadedCount).toBe(4));
  expect(await readTrip(tripId)).toMatchObject({
    ownerId: ana.user.id,
    items: { [bens]: { addedBy: ben.user.id } },
  });
});

test('a trip that was deleted after the backup is deleted again', async () => {
  const [tripId] = await newTrip();
  const restore = await backend.backUp();
  await app.deleteTrip(tripId);
  await untilSent();

  await restore();
  expect(await readTrip(tripId)).toBeDefined();
  await relaunch();
  expect([app.titles(), await readTrip(tripId)]).toEqual([[], undefined]);
});

test('a buddy who was taken off a trip loses their copy', async () => {
  const [tripId] = await newTrip();
  await join(tripId);
  await changeDevice();
  await relaunch(ben);
  await add(tripId, ROME);
  await call(ana, 'DELETE', `/trips/${tripId}/people/${ben.user.id}`);
  await app.refreshTrips();
  expect([...disk.files.keys()].filter((file) => file.includes(tripId))).toEqual([]);
  expect(app.notice()).toMatch('no longer available');
});
