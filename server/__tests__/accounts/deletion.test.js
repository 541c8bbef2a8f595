import { serveForTests } from '../support/server.js';
import { join, profileOf, publish, tripPath, uploadAll, uploadedTrip } from '../support/sharing.js';
import {
  edit,
  itemsAt,
  mediaFiles,
  newTrip,
  plainImage,
  ROME,
  sendEdits,
} from '../support/trips.js';

const server = serveForTests();
const TABLES = [
  'users',
  'avatars',
  'sessions',
  'trips',
  'trip_members',
  'follows',
  'media',
  'magnets',
];

const tablesNaming = async (id) => {
  const contents = await Promise.all(TABLES.map((table) => server.db(table)));
  return TABLES.filter((_, at) => JSON.stringify(contents[at]).includes(id));
};

test("deleting an account takes all its data and files, and none of a buddy's own", async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const bens = await newTrip(ben);
  await uploadAll(ben, bens);
  const bensFiles = await mediaFiles(server);

  const anas = await uploadedTrip(ana);
  await join(ana, anas, ben);
  await publish(ana, anas).expect(200);
  await join(ben, bens, ana);
  const items = itemsAt(ROME, 1);
  await sendEdits(ana, bens.id, [edit('addItems', { items })]).expect(200);
  await uploadAll(ana, bens, items);
  await ana.put(`/api/people/${ben.handle}/follow`).expect(204);
  const jpeg = (await plainImage().jpeg().toBuffer()).toString('base64');
  await ana.put('/api/me/avatar').send({ jpeg }).expect(200);
  expect(await tablesNaming(ana.id)).toEqual(TABLES);

  await ana.delete('/api/me').expect(204);
  expect(await tablesNaming(ana.id)).toEqual([]);
  expect(await mediaFiles(server)).toEqual(bensFiles);
  await ana.get('/api/me').expect(401);
  await ben.get(tripPath(anas)).expect(404);
  expect(await profileOf(ben)).toMatchObject({
    followerCount: 0,
    trips: [{ id: bens.id, itemCount: 4 }],
  });
});
