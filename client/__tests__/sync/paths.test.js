import {
  failing,
  FLORENCE,
  launch,
  network,
  newAccount,
  ROME,
  sentLike,
  until,
  withBackend,
} from './harness';

withBackend({ findsPaths: true });
let ana, app, tripId;

const readPath = () => app.shown(tripId).route.legs[0].path;
const listLookups = () => sentLike(new RegExp(`${tripId}/paths$`));

beforeEach(async () => {
  ana = await newAccount();
  app = await launch(ana);
});

async function addTrip() {
  tripId = await app.tripWith([app.itemOf(ROME), app.itemOf(FLORENCE)]);
  await app.syncTrip(tripId);
}

test('a leg gets its path unasked, another for a new mode, and keeps it offline', async () => {
  await addTrip();
  await until(() => expect(readPath()).toEqual(expect.any(String)));
  const byCar = readPath();

  const [from, to] = app.shown(tripId).route.stops.map(({ ref }) => ref);
  app.editTrip(tripId, { type: 'setMode', from, to, mode: 'train' });
  expect(readPath()).toBeNull();
  await app.syncTrip(tripId);
  await until(() => expect(readPath()).toEqual(expect.any(String)));
  const byTrain = readPath();
  expect(byTrain).not.toBe(byCar);
  await app.syncTrip(tripId);
  expect(listLookups()).toHaveLength(2);

  app.quit();
  network.fault = failing;
  app = await launch(ana);
  await app.syncTrip(tripId);
  expect(readPath()).toBe(byTrain);
});

test('a lookup that fails is not repeated at once, and the leg stays a great circle', async () => {
  network.fault = (request) => (request.endsWith('/paths') ? failing() : undefined);
  await addTrip();
  await until(() => expect(listLookups()).toHaveLength(1));
  await app.syncTrip(tripId);
  await app.syncTrip(tripId);
  expect([listLookups().length, readPath(), app.notice()]).toEqual([1, null, undefined]);
});
