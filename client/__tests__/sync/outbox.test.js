import { disk } from '../../__mocks__/expo-file-system/disk';
import {
  call,
  editElsewhere,
  failing,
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

withBackend();
let ana, app, tripId, items;

beforeAll(async () => {
  ana = await newAccount();
});
beforeEach(async () => {
  if (tripId) await call(ana, 'DELETE', `/trips/${tripId}`);
  // The server measures an uploaded picture in its own time, which would change the trip mid-test.
  library.pictureJpeg.mockResolvedValue(null);
  app = await launch(ana);
  items = [app.itemOf(ROME), app.itemOf(FLORENCE)];
});

async function syncedTrip(added = items) {
  tripId = await app.tripWith(added);
  await app.syncTrip(tripId);
}
async function restart() {
  app.quit();
  app = await launch(ana);
  await app.syncTrip(tripId);
}
const rename = (from, at, name) =>
  from.editTrip(tripId, { type: 'renameStop', stop: [items[at].id], name });
const stopNames = (from = app) => from.shown(tripId).route.stops.map((stop) => stop.name);
const filesIn = (folder) => [...disk.files.keys()].filter((file) => file.includes(`/${folder}/`));

async function expectAgreement(from = app) {
  await from.syncTrip(tripId);
  expect(from.shown(tripId).hasUnsent).toBe(false);
  expect(from.shown(tripId).trip).toEqual((await onServer(ana, tripId)).trip);
}

test('a trip made offline is named, outlasts a restart, and is sent on reconnecting', async () => {
  network.fault = unreachable;
  await syncedTrip();
  await rename(app, 0, 'Colosseum');
  await restart();
  expect(stopNames()).toEqual(['Colosseum', 'Florence']);
  expect(app.titles()).toEqual(['Rome and Florence']);
  expect(app.hasUnsentWork()).toBe(true);

  app.reconnect();
  await until(() => expect(app.shown(tripId).hasUnsent).toBe(false));
  await expectAgreement();
  expect(stopNames()).toEqual(['Colosseum', 'Florence']);
  expect(filesIn('outbox')).toEqual([]);
});

test('the app opens offline with what the server last said', async () => {
  await syncedTrip();
  await rename(app, 1, 'Duomo');
  await app.syncTrip(tripId);
  network.fault = unreachable;
  await restart();
  expect(app.shown(tripId)).toMatchObject({ state: 'ready', isOwner: true, hasUnsent: false });
  expect(stopNames()).toEqual(['Rome', 'Duomo']);
});

test('a trip that was never opened here is listed offline, and opens once back online', async () => {
  await syncedTrip();
  app.quit();
  disk.reset();
  network.fault = unreachable;
  await restart();
  expect(app.titles()).toEqual(['Rome and Florence']);
  expect(app.shown(tripId)).toMatchObject({ state: 'unavailable', isAway: true });
  app.currentWorkspace().watch(tripId);
  await app.syncTrip(tripId);
  app.reconnect();
  await until(() => expect(app.shown(tripId).state).toBe('ready'));
});

test('an edit whose answer is lost is not applied again over a later one', async () => {
  await syncedTrip();
  network.fault = (_, send) => send().then(unreachable);
  await rename(app, 0, 'Here');
  await app.syncTrip(tripId);
  await editElsewhere(ana, tripId, { type: 'renameStop', stop: [items[0].id], name: 'Later' });
  app.reconnect();
  await expectAgreement();
  expect(stopNames()[0]).toBe('Later');
});

test('a server that fails is tried again without the user', async () => {
  await syncedTrip();
  network.fault = () => ((network.fault = null), failing());
  await rename(app, 0, 'Colosseum');
  await until(() => expect(app.shown(tripId).hasUnsent).toBe(false));
  await expectAgreement();
});

test('a server that keeps failing is named, and the edit is kept', async () => {
  await syncedTrip();
  network.fault = failing;
  await rename(app, 0, 'Colosseum');
  await until(() => expect(app.notice()).toMatch(/kept on this device.*status 500/));
  app.reconnect();
  await expectAgreement();
  expect(stopNames()[0]).toBe('Colosseum');
});

test('an edit that no longer fits is explained and taken back, and the next goes through', async () => {
  await syncedTrip();
  await editElsewhere(ana, tripId, { type: 'removeItems', itemIds: [items[0].id] });
  await Promise.all([rename(app, 0, 'Colosseum'), rename(app, 1, 'Duomo')]);
  await expectAgreement();
  expect(stopNames()).toEqual(['Duomo']);
  expect(app.notice()).toBe('A change was not saved. That stop is no longer part of the trip.');
});

test('a bad edit throws at once and queues nothing', async () => {
  await syncedTrip();
  expect(() => rename(app, 0, ' ')).toThrow('Enter a name.');
  expect(() => app.editTrip(tripId, { type: 'splitStop', itemId: items[0].id })).toThrow('starts');
  expect(app.shown(tripId).hasUnsent).toBe(false);
});

test('a long queue keeps its order, also when the clock is set back', async () => {
  await syncedTrip();
  network.fault = unreachable;
  const clock = jest.spyOn(Date, 'now');
  for (let count = 1; count <= 60; count += 1) {
    clock.mockReturnValue(Date.UTC(2020, 0, 100 - count));
    await rename(app, 0, `Name ${count}`);
  }
  clock.mockRestore();
  await restart();
  app.reconnect();
  await expectAgreement();
  expect(stopNames()[0]).toBe('Name 60');
});

test('edits that the server postpones are sent again, and none is lost', async () => {
  items = Array.from({ length: 2500 }, () => app.itemOf(ROME));
  await syncedTrip();
  network.fault = unreachable;
  for (const { id } of items.slice(0, 45)) {
    await app.editTrip(tripId, { type: 'setFavorite', itemId: id, isFavorite: true });
  }
  await app.syncTrip(tripId);
  app.reconnect();
  await expectAgreement();
  expect(Object.keys(app.shown(tripId).trip.favorites)).toHaveLength(45);
});

test('a call that is too large for the connection is made smaller until it passes', async () => {
  network.fault = (_request, _send, { body }) => (body?.length > 300_000 ? failing() : null);
  items = Array.from({ length: 1200 }, () => app.itemOf(ROME));
  await syncedTrip();
  await until(() => expect(app.shown(tripId).hasUnsent).toBe(false));
  await expectAgreement();
});

test.each([
  ['older', 'Update the app', (_, send, init) => ((init.headers['Trip-Format'] = '1'), send())],
  ['newer', 'server is older', (_, send, init) => ((init.headers['Trip-Format'] = '99'), send())],
  [
    'newer than a server that names no format',
    'server is older',
    (request) => (request === 'GET /trips' ? Response.json({ trips: [] }) : null),
  ],
])('an app that is %s says who must update, and keeps its edits', async (_, words, fault) => {
  await syncedTrip();
  network.fault = fault;
  await restart();
  expect(app.notice()).toMatch(words);
  await rename(app, 0, 'Colosseum');
  await app.syncTrip(tripId);
  expect((await onServer(ana, tripId)).trip.keptStops).toEqual({});
  app.reconnect();
  await expectAgreement();
  expect(stopNames()[0]).toBe('Colosseum');
});

test('two tabs that edit offline lose nothing of each other’s', async () => {
  await syncedTrip();
  const other = await launch(ana);
  await other.syncTrip(tripId);
  network.fault = unreachable;
  await Promise.all([rename(app, 0, 'Colosseum'), rename(other, 1, 'Duomo')]);
  other.quit();
  app.reconnect();
  await expectAgreement();
  expect(stopNames()).toEqual(['Colosseum', 'Duomo']);
});

test('a small edit of a large trip is a small write, and a poll changes nothing', async () => {
  items = Array.from({ length: 2100 }, () => app.itemOf(ROME));
  await syncedTrip();
  expect(sentLike(/edits/).length).toBeGreaterThan(1);
  const before = new Map(disk.files);
  await app.editTrip(tripId, { type: 'removeItems', itemIds: [items[0].id], undoable: true });
  const { route } = app.shown(tripId);
  await expectAgreement();
  await app.syncTrip(tripId);
  const written = [...disk.files].filter(([file, bytes]) => before.get(file) !== bytes);
  expect(Buffer.concat(written.map(([, bytes]) => bytes)).length).toBeLessThan(50_000);
  expect(app.shown(tripId).route).toBe(route);
});

test('wherever the app dies while it saves an answer, the edit is there once', async () => {
  await syncedTrip();
  for (let changesLeft = 0; changesLeft < 8; changesLeft += 1) {
    network.fault = (_, send) => send().finally(() => Object.assign(disk, { changesLeft }));
    const title = `Title ${changesLeft}`;
    await app.editTrip(tripId, { type: 'setTitle', title, undoable: true });
    await app.syncTrip(tripId);
    disk.changesLeft = Infinity;
    network.fault = unreachable;
    await restart();
    expect(app.shown(tripId).route.title).toBe(title);
    expect(app.shown(tripId).trip.undoLog).toHaveLength(changesLeft + 1);
    app.reconnect();
    await expectAgreement();
  }
});

test('on a full disk the user is told, and the edit is saved once there is room', async () => {
  await syncedTrip();
  network.fault = unreachable;
  disk.capacity = 0;
  await rename(app, 0, 'Colosseum');
  expect(app.notice()).toMatch('no storage left');
  disk.capacity = Infinity;
  await rename(app, 1, 'Duomo');
  await restart();
  expect(stopNames()).toEqual(['Colosseum', 'Duomo']);
});

test('after a 401, edits wait for their own account', async () => {
  await syncedTrip();
  await call(ana, 'POST', '/auth/sign-out');
  await rename(app, 0, 'Colosseum');
  await until(() => expect(app.useSession.getState().user).toBeNull());

  network.requests = [];
  await app.beginSession(await newAccount());
  await app.refreshTrips();
  expect([app.titles(), app.shown(tripId), sentLike(/edits/)]).toEqual([[], undefined, []]);

  Object.assign(ana, await call({}, 'POST', '/auth/sign-in', ana.credentials));
  await app.beginSession(ana);
  await expectAgreement();
  expect(stopNames()[0]).toBe('Colosseum');
});

test('a trip deleted offline stays hidden, and goes from the server later', async () => {
  await syncedTrip();
  network.fault = (request) => (request.startsWith('DELETE') ? failing() : null);
  await app.deleteTrip(tripId);
  await restart();
  expect([app.titles(), app.shown(tripId).state]).toEqual([[], 'unavailable']);
  app.reconnect();
  await app.syncTrip(tripId);
  expect((await onServer(ana, tripId)).error.code).toBe('not_available');
  expect(filesIn(tripId)).toEqual([]);
  expect(String(app.notice())).not.toMatch('no longer available');
});

test('a trip deleted elsewhere leaves this device, with a word about unsent changes', async () => {
  await syncedTrip();
  await call(ana, 'DELETE', `/trips/${tripId}`);
  await rename(app, 0, 'Colosseum');
  await app.refreshTrips();
  await until(() => expect(filesIn(tripId)).toEqual([]));
  expect(app.titles()).toEqual([]);
  expect(app.notice()).toMatch('no longer available, so your last changes were not saved');
});

test('a 404 that is not the backend’s own drops nothing', async () => {
  await syncedTrip();
  network.fault = async () => new Response('<h1>Hotel Wi-Fi</h1>', { status: 404 });
  await rename(app, 0, 'Colosseum');
  await app.syncTrip(tripId);
  expect(app.shown(tripId)).toMatchObject({ state: 'ready', hasUnsent: true });
});

test('a second live trip becomes a draft, and says so', async () => {
  const live = await app.tripWith([app.itemOf(ROME)], { status: 'live' });
  await app.syncTrip(live);
  tripId = await app.tripWith(items, { status: 'live' });
  await expectAgreement();
  expect(app.shown(tripId).route).toMatchObject({ status: 'draft', stopCount: 2 });
  expect(app.notice()).toBe('You already have a live trip, so this one is kept as a draft.');
  expect(app.titles()).toEqual(['Rome', 'Rome and Florence']);
  await call(ana, 'DELETE', `/trips/${live}`);
});

test('a live trip that replaces a deleted one stays live, however slow the deletion', async () => {
  const old = await app.tripWith([app.itemOf(ROME)], { status: 'live' });
  await app.syncTrip(old);
  network.fault = (request) => (request.startsWith('DELETE') ? failing() : null);
  await app.deleteTrip(old);
  tripId = await app.tripWith(items, { status: 'live' });
  await app.syncTrip(tripId);
  app.reconnect();
  await expectAgreement();
  expect(app.shown(tripId).route.status).toBe('live');
  await call(ana, 'DELETE', `/trips/${tripId}`);
});

test("a tab whose session ends leaves another tab's newer one saved", async () => {
  const ben = await newAccount();
  await launch(ben);
  await app.endSession();
  const restarted = await launch();
  expect(restarted.useSession.getState().user.id).toBe(ben.user.id);
});
