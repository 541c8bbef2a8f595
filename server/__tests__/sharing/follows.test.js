import { randomUUID } from 'node:crypto';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  decide,
  profileOf,
  requireApproval,
  tripPath,
} from '../../../test-support/server/sharing.js';
import { newTrip, setSharing } from '../../../test-support/server/trips.js';

const server = serveForTests();

let ana, ben, trip;
beforeEach(async () => {
  [ana, ben] = [await server.newUser(), await server.newUser()];
  trip = await newTrip(ana);
  await setSharing(server, trip.id, { status: 'published', visibility: 'followers' });
});

const follow = (user = ben) => user.put(`/api/people/${ana.handle}/follow`);
const unfollow = () => ben.delete(`/api/people/${ana.handle}/follow`).expect(204);
const benSees = async () => (await ben.get(tripPath(trip))).status === 200;
const readList = async (user, list, query) =>
  (await user.get(`/api/me/follows/${list}`).query(query).expect(200)).body;

/** The one of Ana's lists that Ben is on, if any. */
async function findBen() {
  for (const list of ['followers', 'requests', 'removed', 'following']) {
    if ((await readList(ana, list)).people.some(({ id }) => id === ben.id)) return list;
  }
  return null;
}

test('following is immediate, and each side has its list', async () => {
  await follow().expect(204);
  expect([await findBen(), await benSees()]).toEqual(['followers', true]);
  expect(await readList(ben, 'following')).toEqual({
    people: [{ id: ana.id, handle: ana.handle, displayName: ana.displayName, avatarUrl: null }],
    next: null,
  });
});

test('with approval on, a new follower waits, and those who follow already stay', async () => {
  const cy = await server.newUser();
  await follow(cy).expect(204);
  await requireApproval(ana);
  await follow().expect(204);
  await follow(cy).expect(204);
  expect([await findBen(), await benSees()]).toEqual(['requests', false]);
  expect(await profileOf(ana)).toMatchObject({ followerCount: 1, requestCount: 1 });
  const seen = await profileOf(ana, ben);
  expect(seen).toMatchObject({ approvesFollowers: true, isFollowed: false, isRequested: true });
  expect(seen).not.toHaveProperty('requestCount');

  await decide(ben, ana, 'approve');
  await requireApproval(ana, false);
  expect(await benSees()).toBe(false);
  await decide(ana, ben, 'approve');
  await decide(ana, ben, 'approve');
  expect([await findBen(), await benSees()]).toEqual(['followers', true]);
});

test('a request can be declined, sent again and withdrawn, and a late approval does nothing', async () => {
  await requireApproval(ana);
  await follow().expect(204);
  await decide(ana, ben, 'decline');
  expect(await findBen()).toBeNull();
  await follow().expect(204);
  await unfollow();
  await decide(ana, ben, 'approve');
  expect([await findBen(), await benSees()]).toEqual([null, false]);
});

test('a removed follower cannot follow again until let back', async () => {
  await follow().expect(204);
  await decide(ana, ben, 'remove');
  await unfollow();
  await decide(ben, ana, 'letBack');
  await decide(ana, ben, 'approve');
  expect((await follow().expect(403)).body.error.message).toMatch(`cannot follow @${ana.handle}`);
  expect([await findBen(), await benSees()]).toEqual(['removed', false]);
  expect((await profileOf(ana)).followerCount).toBe(0);

  await decide(ana, ben, 'letBack');
  expect([await findBen(), await benSees()]).toEqual([null, false]);
  await follow().expect(204);
  expect(await benSees()).toBe(true);
});

test('a long list comes in pages', async () => {
  const ids = Array.from({ length: 101 }, () => randomUUID());
  await server.db('users').insert(ids.map((id, at) => ({ id, handle: `fan${at}`, created_at: 0 })));
  const rows = ids.map((id) => ({ follower_id: id, followee_id: ana.id, created_at: 0 }));
  await server.db('follows').insert(rows);
  const first = await readList(ana, 'followers');
  const second = await readList(ana, 'followers', { after: first.next });
  expect([...first.people, ...second.people].map(({ id }) => id).sort()).toEqual(ids.sort());
  expect(second.next).toBeNull();
});

test('an unknown list, decision or person is refused', async () => {
  const send = (id, decision) => ana.put(`/api/me/followers/${id}`).send({ decision });
  await ana.get('/api/me/follows/friends').expect(400);
  await send(ben.id, 'ban').expect(400);
  for (const id of [ana.id, randomUUID()]) await send(id, 'remove').expect(404);
});
