import polyline from '@mapbox/polyline';
import { pathKey } from '#core/paths';
import { buildRoute } from '#core/route';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  edit,
  FLORENCE,
  itemsAt,
  newTrip,
  ROME,
  sendEdits,
  setSharing,
} from '../../../test-support/server/trips.js';
import findPath from '../../src/services/paths/findPath.js';

const BOLOGNA = { lat: 44.49381, lon: 11.33875 };

const server = serveForTests();

const lookUp = (user, { id }) => user.post(`/api/trips/${id}/paths`);
const read = async (user, { id }) => (await user.get(`/api/trips/${id}`).expect(200)).body;
const readRoute = async (user, trip) => buildRoute((await read(user, trip)).trip);

async function setMode(user, trip, mode) {
  const [from, to] = (await readRoute(user, trip)).stops.map((stop) => stop.ref);
  const { body } = await sendEdits(user, trip.id, [edit('setMode', { from, to, mode })]);
  expect(body.refusals).toEqual([]);
}

test('a leg is a great circle until its path is looked up, and follows its mode', async () => {
  const owner = await server.newUser();
  const trip = await newTrip(owner);
  const readLeg = async () => (await readRoute(owner, trip)).legs[0];
  const straight = await readLeg();
  expect(straight.path).toBeNull();

  await lookUp(owner, trip).expect(200, { missing: 0 });
  const byCar = await readLeg();
  expect(polyline.decode(byCar.path).length).toBeGreaterThan(20);
  expect(byCar.distanceKm).toBe(straight.distanceKm);

  await setMode(owner, trip, 'train');
  expect((await readLeg()).path).toBeNull();
  await lookUp(owner, trip).expect(200, { missing: 0 });
  expect([null, byCar.path]).not.toContain((await readLeg()).path);

  await setMode(owner, trip, 'bus');
  expect((await readLeg()).path).toBe(byCar.path);
});

test('asking again changes nothing, also where there is no path', async () => {
  const owner = await server.newUser();
  const trip = await newTrip(owner, {
    items: [...itemsAt(FLORENCE, 1), ...itemsAt(BOLOGNA, 1, 4)],
  });
  await setMode(owner, trip, 'boat');
  await lookUp(owner, trip).expect(200, { missing: 0 });
  const before = await read(owner, trip);
  expect(Object.values(before.trip.paths)).toEqual(['']);
  await lookUp(owner, trip).expect(200, { missing: 0 });
  expect((await read(owner, trip)).version).toBe(before.version);
});

test('only members may ask', async () => {
  const [owner, buddy, stranger] = await Promise.all([1, 2, 3].map(() => server.newUser()));
  const trip = await newTrip(owner);
  await addBuddy(server, trip.id, buddy);
  await setSharing(server, trip.id, { status: 'published', visibility: 'public' });
  await lookUp(server.visitor, trip).expect(401);
  await lookUp(stranger, trip).expect(404);
  await lookUp(buddy, trip).expect(200);
});

test('what non-members get of a path follows from the stops that they are shown', async () => {
  const owner = await server.newUser();
  const trip = await newTrip(owner);
  await setSharing(server, trip.id, { status: 'published', visibility: 'public' });
  await lookUp(owner, trip).expect(200, { missing: 0 });

  const { stops, legs } = (await read(server.visitor, trip)).route;
  expect(legs[0].path).toBe(findPath(pathKey('car', ...stops)));
  const line = polyline.decode(legs[0].path);
  expect([line[0], line.at(-1)]).toEqual(stops.map(({ lat, lon }) => [lat, lon]));
});

test('the paths to a stop go with it', async () => {
  const owner = await server.newUser();
  const items = [ROME, FLORENCE, BOLOGNA].flatMap((spot, day) => itemsAt(spot, 1, day + 1));
  const trip = await newTrip(owner, { items });
  await lookUp(owner, trip).expect(200);
  await sendEdits(owner, trip.id, [edit('removeItems', { itemIds: [items[0].id] })]).expect(200);
  const { paths } = (await read(owner, trip)).trip;
  expect(Object.keys(paths)).toEqual([pathKey('car', FLORENCE, BOLOGNA)]);
});
