import { randomUUID } from 'node:crypto';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  addBuddy,
  edit,
  itemAt,
  itemsAt,
  mediaPath,
  newTrip,
  ROME,
  sendEdits,
  setSharing,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests();
const PUBLIC = { status: 'published', visibility: 'public' };
let ana;
beforeEach(async () => {
  ana = await server.newUser();
});

test('the list holds own and joined trips, and none that the user is only invited to', async () => {
  const ben = await server.newUser();
  const [own, joined, invited] = [await newTrip(ana), await newTrip(ben), await newTrip(ben)];
  await addBuddy(server, joined.id, ana);
  await addBuddy(server, invited.id, ana, 'pending');
  const { trips } = (await ana.get('/api/trips').expect(200)).body;
  expect(trips.map((trip) => trip.id).sort()).toEqual([own.id, joined.id].sort());
  expect(trips.find((trip) => trip.id === own.id)).toMatchObject({
    ...{ title: 'Rome and Florence', stopCount: 2, dayCount: 2, startDate: '2025-05-03' },
    ...{ version: own.version, cover: { id: own.items[0].id } },
  });
});

test('hidden, missing and malformed trips answer alike', async () => {
  const { id } = await newTrip(await server.newUser());
  for (const each of [id, randomUUID(), 'no%00such']) {
    const { body } = await ana.get(`/api/trips/${each}`).expect(404);
    expect(body).toEqual({ error: { code: 'not_available', message: 'This is not available.' } });
  }
});

test('an outsider gets the rounded route, and no picture from the tray', async () => {
  const [placed, inTray] = [itemsAt(ROME, 1)[0], itemAt()];
  const { id, version } = await newTrip(ana, { items: [placed, inTray] });
  for (const item of [placed, inTray]) await upload(ana, id, item.id);
  await setSharing(server, id, PUBLIC);

  const { body, text } = await server.visitor.get(`/api/trips/${id}?known=${version}`).expect(200);
  expect(Object.keys(body)).toEqual(['access', 'version', 'uploadedCount', 'route']);
  expect(body.route.stops).toMatchObject([{ name: 'Rome', lat: 41.89, lon: 12.51 }]);
  const again = await server.visitor.get(`/api/trips/${id}?known=${body.version}`).expect(200);
  expect(again.body).toEqual({ access: 'outsider', version: body.version, uploadedCount: 1 });
  expect(text).not.toMatch(inTray.id);
  await server.visitor.get(mediaPath(id, placed.id)).expect(200);
  await server.visitor.get(mediaPath(id, inTray.id)).expect(404);
  await ana.get(mediaPath(id, inTray.id)).expect(200);

  await sendEdits(ana, id, [edit('moveItems', { itemIds: [inTray.id], stop: [placed.id] })]);
  await server.visitor.get(mediaPath(id, inTray.id)).expect(200);
});

test('a photo that falls back into the tray is hidden from outsiders again', async () => {
  const [located] = itemsAt(ROME, 1);
  const [byTime] = itemsAt({}, 1);
  const { id } = await newTrip(ana, { items: [located, byTime] });
  await upload(ana, id, byTime.id);
  await setSharing(server, id, PUBLIC);
  await server.visitor.get(mediaPath(id, byTime.id)).expect(200);
  await sendEdits(ana, id, [edit('removeItems', { itemIds: [located.id] })]);
  await server.visitor.get(mediaPath(id, byTime.id)).expect(404);
});

test('a change of visibility holds at once for the trip and its pictures', async () => {
  const { id, items } = await newTrip(ana);
  await upload(ana, id, items[0].id);
  const [follower, followed] = [await server.newUser(), await server.newUser()];
  await server.db('follows').insert([
    { follower_id: follower.id, followee_id: ana.id, created_at: 0 },
    { follower_id: ana.id, followee_id: followed.id, created_at: 0 },
  ]);
  const statuses = (path) =>
    Promise.all(
      [follower, followed, server.visitor].map(async (who) => (await who.get(path)).status),
    );

  const expected = {
    public: [200, 200, 200],
    followers: [200, 404, 404],
    private: [404, 404, 404],
  };
  for (const [visibility, answers] of Object.entries(expected)) {
    await setSharing(server, id, { ...PUBLIC, visibility });
    expect(await statuses(`/api/trips/${id}`)).toEqual(answers);
    expect(await statuses(mediaPath(id, items[0].id))).toEqual(answers);
  }
});
