import fs from 'node:fs/promises';
import path from 'node:path';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  join,
  profileOf,
  publish,
  tripPath,
  uploadAll,
  uploadedTrip,
} from '../../../test-support/server/sharing.js';
import {
  edit,
  itemsAt,
  mediaFiles,
  newTrip,
  plainImage,
  ROME,
  sendEdits,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ isOnDisk: true });
const TABLES = [
  'users',
  'avatars',
  'sessions',
  'trips',
  'trip_members',
  'follows',
  'media',
  'magnets',
  'magnet_trips',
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

test('a buddy who added no photo leaves no trace in the trip either', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const trip = await newTrip(ana);
  await join(ana, trip, ben);
  const shift = edit('shiftClock', { addedBy: ben.id, camera: 'Leica', minutes: 60 });
  await sendEdits(ben, trip.id, [{ ...shift, undoable: true }]).expect(200);
  await ben.delete('/api/me').expect(204);
  expect(await tablesNaming(ben.id)).toEqual([]);
});

test('a deleted account is told apart from one that a restored backup never knew', async () => {
  const users = [await server.newUser(), await server.newUser(), await server.newUser()];
  const [deleted, unknown] = users;
  await deleted.delete('/api/me').expect(204);
  await server.db('users').where({ id: unknown.id }).delete();

  const departures = users.map(({ id }) => ({ userId: id, tokenDigest: '0'.repeat(64) }));
  const { body } = await server.visitor.post('/api/auth/departures').send({ departures });
  expect(body).toEqual({ deletedUserIds: [deleted.id] });
  expect(JSON.stringify(await server.db('deleted_users'))).not.toContain(deleted.id);
});

const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;

onSqlite('what is deleted cannot be read from the database’s files', async () => {
  const ana = await server.newUser();
  const items = itemsAt(ROME, 300).map((item) => ({ ...item, camera: 'Telltale' }));
  await newTrip(ana, { items });
  async function filesThatTell() {
    const names = (await fs.readdir(server.dataDir)).filter((name) => name.includes('.sqlite'));
    const files = await Promise.all(
      names.map((name) => fs.readFile(path.join(server.dataDir, name))),
    );
    return names.filter((_, at) => files[at].includes('Telltale'));
  }
  await server.db.raw('pragma wal_checkpoint');
  expect(await filesThatTell()).not.toEqual([]);
  await ana.delete('/api/me').expect(204);
  expect(await filesThatTell()).toEqual([]);
});
