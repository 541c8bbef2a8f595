import { serveForTests } from '../../../test-support/server/server.js';
import {
  answer,
  invite,
  join,
  profileOf,
  publish,
  show,
  tripPath,
  uploadAll,
} from '../../../test-support/server/sharing.js';
import {
  edit,
  itemsAt,
  mediaFiles,
  newTrip,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
const invitesOf = async (user) => (await user.get('/api/invites').expect(200)).body.invites;
const statesIn = async (trip, viewer) =>
  (await viewer.get(tripPath(trip, '/people'))).body.people.map((person) => person.inviteState);

let ana, ben, trip;
beforeEach(async () => {
  [ana, ben] = [await server.newUser(), await server.newUser()];
  trip = await newTrip(ana);
});

test('an invitee sees only the title and who asks, until they accept', async () => {
  await invite(ana, trip, ` @${ben.handle.toUpperCase()}`).expect(204);
  const from = { id: ana.id, handle: ana.handle, displayName: ana.displayName, avatarUrl: null };
  expect(await invitesOf(ben)).toEqual([{ tripId: trip.id, title: 'Rome and Florence', from }]);
  expect((await profileOf(ben)).trips).toEqual([]);

  await answer(ben, trip, 'accepted').expect(204);
  await answer(ben, trip, 'accepted').expect(204);
  expect(await invitesOf(ben)).toEqual([]);
  expect((await profileOf(ben)).trips).toMatchObject([{ id: trip.id }]);
});

test('a declined invite cannot be accepted, but can be sent again', async () => {
  await invite(ana, trip, ben.handle);
  await answer(ben, trip, 'declined').expect(204);
  await answer(ben, trip, 'accepted').expect(404);
  expect(await statesIn(trip, ana)).toEqual(['accepted', 'declined']);

  await invite(ana, trip, ben.handle).expect(204);
  expect(await invitesOf(ben)).toHaveLength(1);
});

test('outsiders do not learn who was invited', async () => {
  await invite(ana, trip, ben.handle);
  await show(ana, trip, 'public');
  await uploadAll(ana, trip);
  await publish(ana, trip).expect(200);
  expect(await statesIn(trip, server.visitor)).toEqual(['accepted']);
});

test('an invite that cannot be sent says why', async () => {
  await join(ana, trip, ben);
  const reason = async (handle) => (await invite(ana, trip, handle).expect(409)).body.error.message;
  expect(await reason('nobody')).toBe('Nobody has the handle @nobody.');
  expect(await reason(ben.handle)).toBe(`@${ben.handle} is already on this trip.`);
  expect(await reason(ana.handle)).toMatch('already on this trip');

  for (let count = 1; count < 50; count++) {
    await invite(ana, trip, (await server.newUser()).handle).expect(204);
  }
  expect(await reason((await server.newUser()).handle)).toBe('A trip can have up to 50 buddies.');
});

test('a buddy can leave, and the owner cannot', async () => {
  await join(ana, trip, ben);
  await ben.delete(tripPath(trip, `/people/${ben.id}`)).expect(204);
  await ben.get(tripPath(trip)).expect(404);
  await ana.delete(tripPath(trip, `/people/${ana.id}`)).expect(409);
  expect(await statesIn(trip, ana)).toEqual(['accepted']);
});

test.each(['left', 'was removed'])('a buddy who %s can take their photos out', async (how) => {
  const listLeft = async () => (await ben.get('/api/me/left-trips').expect(200)).body.trips;
  const takeOut = () => ben.delete(`/api/me/left-trips/${trip.id}`);
  const items = itemsAt(ROME, 2);
  await join(ana, trip, ben);
  await sendEdits(ben, trip.id, [edit('addItems', { items })]).expect(200);
  await uploadAll(ben, trip, items);
  expect(await listLeft()).toEqual([]);
  await takeOut().expect(404);

  await (how === 'left' ? ben : ana).delete(tripPath(trip, `/people/${ben.id}`)).expect(204);
  // The owner's Undo must not bring one of them back.
  await sendEdits(ana, trip.id, [
    edit('setTitle', { title: 'Without Ben' }),
    edit('removeItems', { itemIds: [items[0].id], undoable: true }),
  ]);
  expect(await listLeft()).toMatchObject([
    { tripId: trip.id, title: 'Rome and Florence', owner: { handle: ana.handle }, itemCount: 2 },
  ]);

  await takeOut().expect(204);
  const after = (await ana.get(tripPath(trip))).body.trip;
  expect(Object.keys(after.items).sort()).toEqual(trip.items.map(({ id }) => id).sort());
  expect([after.undoLog, await mediaFiles(server, trip.id), await listLeft()]).toEqual([
    [],
    [],
    [],
  ]);
});

test("a buddy's profile shows the trip to the owner's followers, not to their own", async () => {
  const [ofAna, ofBen] = [await server.newUser(), await server.newUser()];
  await ofAna.put(`/api/people/${ana.handle}/follow`).expect(204);
  await ofBen.put(`/api/people/${ben.handle}/follow`).expect(204);
  await join(ana, trip, ben);
  await show(ana, trip, 'followers');
  await uploadAll(ana, trip);
  await publish(ana, trip).expect(200);
  expect((await profileOf(ben, ofAna)).trips).toHaveLength(1);
  expect((await profileOf(ben, ofBen)).trips).toHaveLength(0);
});
