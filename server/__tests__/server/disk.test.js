import fs from 'node:fs/promises';
import path from 'node:path';
import { jest } from '@jest/globals';
import { openContext } from '../../src/context.js';
import { listen } from '../../src/listen.js';
import { holdSpareRoom } from '../../src/services/disk.js';
import { serveForTests } from '../../../test-support/server/server.js';
import {
  edit,
  itemsAt,
  mediaFiles,
  mediaPath,
  newTrip,
  plainImage,
  putPicture,
  ROME,
  sendEdits,
  upload,
} from '../../../test-support/server/trips.js';

const server = serveForTests({ env: { LOG_LEVEL: 'silent' } });
const account = { email: 'ana@example.com', password: 'correct horse' };
afterEach(() => jest.restoreAllMocks());

/** A disk of 100 MB, of which 10 are the reserve. */
const leaveFree = (megabytes) =>
  jest.spyOn(fs, 'statfs').mockResolvedValue({ bsize: 2 ** 20, blocks: 100, bavail: megabytes });
const readHealth = async () => {
  const { status, body } = await server.visitor.get('/health');
  return [status, body.status];
};

test('the reserve is kept for signing in and deleting, and the health check says so', async () => {
  await server.visitor.post('/api/auth/sign-up').send(account).expect(201);
  const ana = await server.newUser();
  const { id, items } = await newTrip(ana);
  await ana.post(`${mediaPath(id, items[0].id)}/slot`).expect(200);
  const send = (type, fields) => sendEdits(ana, id, [edit(type, fields)]);

  leaveFree(9);
  expect(await readHealth()).toEqual([503, 'disk_full']);
  await putPicture(ana, id, items[0].id, await plainImage().jpeg().toBuffer()).expect(507);
  await server.visitor.post('/api/auth/sign-up').send(account).expect(507);
  await send('setTitle', { title: 'Rome' }).expect(200);

  leaveFree(4);
  await send('addItems', { items: itemsAt(ROME, 1) }).expect(507);
  await send('removeItems', { itemIds: [items[1].id] }).expect(200);
  await server.visitor.post('/api/auth/sign-in').send(account).expect(200);
  await ana.delete(`/api/trips/${id}`).expect(204);
  await ana.delete('/api/me').expect(204);

  leaveFree(11);
  expect(await readHealth()).toEqual([200, 'ok']);
});

test.each([
  ['a request', () => server.visitor.post('/api/auth/sign-out')],
  ['a start', async () => (await openContext(server.context.config)).close()],
])('a disk that something else has filled gets the spare room back at %s', async (_, act) => {
  const file = path.join(server.dataDir, 'spare-room');
  await holdSpareRoom(server.context.config);
  await act();
  expect((await fs.stat(file)).size).toBeGreaterThan(0);
  leaveFree(0);
  await act();
  await holdSpareRoom(server.context.config);
  await expect(fs.stat(file)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('the health check fails where the database or the folder takes no write', async () => {
  await server.db.schema.renameTable('attempts', 'away');
  expect(await readHealth()).toEqual([503, 'database_failing']);
  await server.db.schema.renameTable('away', 'attempts');
  jest.spyOn(fs, 'access').mockRejectedValueOnce(new Error('EROFS'));
  expect(await readHealth()).toEqual([503, 'folder_failing']);
  expect(await readHealth()).toEqual([200, 'ok']);
});

test('a start clears the half-written files of a crash, and none that is being written', async () => {
  const ana = await server.newUser();
  const { id, items } = await newTrip(ana);
  await upload(ana, id, items[0].id);
  const whole = await mediaFiles(server, id);
  async function writePartial(name, ageMs) {
    const file = path.join(server.dataDir, 'media', id, items[0].id, name);
    await fs.writeFile(file, 'half');
    await fs.utimes(file, new Date(), new Date(Date.now() - ageMs));
  }
  await writePartial('old.partial', 1000);
  await writePartial('new.partial', -60_000);

  const second = await listen(await openContext(server.context.config));
  while ((await mediaFiles(server, id)).length > whole.length + 1);
  await second.stop();
  expect(await mediaFiles(server, id)).toEqual([...whole, `${items[0].id}/new.partial`].sort());
});
