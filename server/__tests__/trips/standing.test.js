import { randomUUID } from 'node:crypto';
import { serveForTests } from '../../../test-support/server/server.js';
import { addBuddy, edit, newTrip, sendEdits } from '../../../test-support/server/trips.js';

const server = serveForTests();
let ana, ben, trip, path;
beforeEach(async () => {
  [ana, ben] = [await server.newUser(), await server.newUser()];
  trip = await newTrip(ana);
  path = `/api/trips/${trip.id}`;
});

const ask = async (user, body, at = path) =>
  (await user.post(`${at}/standing`).send({ ownerId: ana.id, ...body })).body;

test('a member learns which edits the server lacks', async () => {
  const [sent, lost] = [edit('setTitle', { title: 'Italy' }), randomUUID()];
  await sendEdits(ana, trip.id, [sent]);
  expect(await ask(ana, { editIds: [sent.id, lost] })).toEqual({
    standing: 'member',
    missingEditIds: [lost],
  });
});

test('to a stranger, a hidden trip stands as a missing one does', async () => {
  expect(await ask(ben)).toEqual({ standing: 'unknown' });
  expect(await ask(ben, {}, `/api/trips/${randomUUID()}`)).toEqual({ standing: 'unknown' });
  await ben.get(`${path}?updatedAt=${trip.updatedAt + 1}`).expect(404);
});

test('a trip is gone for a buddy who was taken off it, and for all once it is deleted', async () => {
  await addBuddy(server, trip.id, ben);
  await ana.delete(`${path}/people/${ben.id}`).expect(204);
  expect(await ask(ben)).toEqual({ standing: 'gone' });
  await ana.delete(path).expect(204);
  expect([await ask(ana), await ask(ben)]).toEqual(Array(2).fill({ standing: 'gone' }));
});

test('whoever takes a lost trip’s id can neither draw its edits nor have it dropped', async () => {
  const tripId = randomUUID();
  const taken = `/api/trips/${tripId}`;
  await sendEdits(ben, tripId, [edit('createTrip', { tripId, status: 'draft' })]).expect(200);
  await addBuddy(server, tripId, ana);
  expect(await ask(ana, {}, taken)).toEqual({ standing: 'unknown' });
  await ben.delete(`${taken}/people/${ana.id}`).expect(204);
  expect(await ask(ana, {}, taken)).toEqual({ standing: 'unknown' });
  await ben.delete(taken).expect(204);
  expect(await ask(ana, {}, taken)).toEqual({ standing: 'unknown' });
});

test.each([
  ['a later time', () => ({ updatedAt: trip.updatedAt + 1 })],
  ['an unknown edit', () => ({ updatedAt: trip.updatedAt, lastEditId: randomUUID() })],
])('a device that has seen %s is told so, and none of its edits is applied', async (_, seen) => {
  const edits = [edit('setTitle', { title: 'Italy' })];
  const { body } = await ana
    .post(`${path}/edits`)
    .send({ ...seen(), edits })
    .expect(409);
  expect(body.error.code).toBe('server_behind');
  await ana.get(path).query(seen()).expect(409);
  const { body: stored } = await ana.get(`${path}?updatedAt=${trip.updatedAt}`).expect(200);
  expect(stored.version).toBe(trip.version);
});
