import { serveForTests } from '../../../test-support/server/server.js';
import { profileOf, publish, show, uploadedTrip } from '../../../test-support/server/sharing.js';
import { edit, itemsAt, ROME, sendEdits } from '../../../test-support/server/trips.js';

const server = serveForTests();

async function publicTrip(user) {
  const trip = await uploadedTrip(user, { items: itemsAt(ROME, 1) });
  await show(user, trip, 'public');
  await publish(user, trip).expect(200);
  return trip.id;
}

test('following twice counts once, and unfollowing undoes it', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const path = `/api/people/${ana.handle}/follow`;
  await ben.put(path).expect(204);
  await ben.put(path).expect(204);
  await ana.put(path).expect(409);
  expect(await profileOf(ana, ben)).toMatchObject({ followerCount: 1, isFollowed: true });
  expect(await profileOf(ben, ana)).toMatchObject({ followingCount: 1, isFollowed: false });

  await ben.delete(path).expect(204);
  expect(await profileOf(ana, ben)).toMatchObject({ followerCount: 0, isFollowed: false });
});

test('a search finds handles by their start, and takes no wildcards', async () => {
  const [me] = await Promise.all(
    ['ma_r', 'maya', 'mazr', 'emma'].map((handle) => server.newUser(handle)),
  );
  const found = async (q) =>
    (await me.get('/api/people').query({ q }).expect(200)).body.people.map((p) => p.handle).sort();
  expect(await found(' @MA')).toEqual(['ma_r', 'maya', 'mazr']);
  expect(await found('ma_')).toEqual(['ma_r']);
  for (const nothing of ['%', '', '!', 'ma\u0000x']) expect(await found(nothing)).toEqual([]);
});

test('a search finds any word of a name, in any case and without its accents, after the handles', async () => {
  const [me, zoe] = [await server.newUser('zoey'), await server.newUser('globetrotter')];
  await zoe.put('/api/me').send({ handle: zoe.handle, displayName: 'Zoë Saint-Éloi' }).expect(200);
  const found = async (q) =>
    (await me.get('/api/people').query({ q }).expect(200)).body.people.map((p) => p.handle);
  expect(await found('ZOE')).toEqual(['zoey', 'globetrotter']);
  for (const q of ['éLOI', 'zoe  saint', 'saint-el']) expect(await found(q)).toEqual([zoe.handle]);
  expect(await found('aint')).toEqual([]);
});

test('Explore lists a public Live Trip until it is finished, and again once published', async () => {
  const ana = await server.newUser();
  const trip = await uploadedTrip(ana, { items: itemsAt(ROME, 1), status: 'live' });
  const isListed = async () => (await server.visitor.get('/api/explore')).text.includes(trip.id);
  const seen = [await isListed()];
  for (const step of [
    () => show(ana, trip, 'public'),
    () => ana.post(`/api/trips/${trip.id}/finish`).expect(204),
    () => publish(ana, trip).expect(200),
    () => show(ana, trip, 'private'),
  ]) {
    await step();
    seen.push(await isListed());
  }
  expect(seen).toEqual([false, true, false, true, false]);
});

test.each(['nobody', 'no%20such%00handle'])(
  'the profile of %s is not available',
  async (handle) => {
    expect((await server.visitor.get(`/api/people/${handle}`)).status).toBe(404);
  },
);

test('Explore pages through every public trip once, while new ones arrive', async () => {
  const ana = await server.newUser();
  const ids = [];
  while (ids.length < 26) ids.push(await publicTrip(ana));
  await server.db('trips').update({ published_at: 1000 });

  const first = (await server.visitor.get('/api/explore').expect(200)).body;
  const newest = await publicTrip(ana);
  const second = (await server.visitor.get('/api/explore').query({ after: first.next })).body;

  expect([...first.trips, ...second.trips].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
  const [top] = (await server.visitor.get('/api/explore')).body.trips;
  expect(top).toMatchObject({ id: newest, owner: { handle: ana.handle } });
  await server.visitor.get('/api/explore?after=yesterday').expect(400);
});

test('a published trip is out of Explore and off the profile while it has no stop', async () => {
  const ana = await server.newUser();
  const id = await publicTrip(ana);
  const isListed = async () => (await server.visitor.get('/api/explore')).text.includes(id);
  const stopCount = async () => (await server.visitor.get(`/api/trips/${id}`)).body.route.stopCount;
  expect([await isListed(), await stopCount()]).toEqual([true, 1]);

  const itemIds = Object.keys((await ana.get(`/api/trips/${id}`)).body.trip.items);
  const removal = edit('removeItems', { itemIds, undoable: true });
  await sendEdits(ana, id, [removal]);
  expect([await isListed(), await stopCount()]).toEqual([false, 0]);
  expect((await profileOf(ana, server.visitor)).trips).toEqual([]);
  await sendEdits(ana, id, [edit('undo', { editId: removal.id })]);
  expect([await isListed(), await stopCount()]).toEqual([true, 1]);
});
