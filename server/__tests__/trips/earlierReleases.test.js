// The fixture is a data folder as release 0.1.0 left it. It must open in every later release, so it
// is never written again.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildRoute } from '#core/route';
import { callerOf, startTestServer } from '../../../test-support/server/server.js';
import { edit, mediaPath, sendEdits } from '../../../test-support/server/trips.js';

let dataDir, server;

beforeAll(async () => {
  dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'trip-route-'));
  await fs.cp(new URL('../fixtures/0.1.0', import.meta.url), dataDir, { recursive: true });
  const databaseFile = path.join(dataDir, 'trip-route.sqlite');
  server = await startTestServer({ config: { dataDir, databaseFile, databaseUrl: undefined } });
});

afterAll(async () => {
  await server.stop();
  await fs.rm(dataDir, { recursive: true });
});

async function signIn(handle) {
  const credentials = { email: `${handle}@example.com`, password: 'a long way round' };
  const { body } = await server.visitor.post('/api/auth/sign-in').send(credentials).expect(200);
  return callerOf(server.url, body.token);
}

test('a data folder from 0.1.0 opens, with its accounts, trip, pictures and magnets', async () => {
  const [ana, ben] = [await signIn('ana'), await signIn('ben')];
  const [{ id, cover }] = (await ben.get('/api/trips').expect(200)).body.trips;
  const { trip, uploadedCount } = (await ana.get(`/api/trips/${id}`).expect(200)).body;
  expect(buildRoute(trip)).toMatchObject({
    ...{ title: 'Rome and Florence', status: 'published', dayCount: 2 },
    ...{ stops: [{ name: 'Colosseo' }, { name: 'Florence' }], legs: [{ mode: 'train' }] },
  });
  expect(uploadedCount).toBe(11);
  await server.visitor.get(mediaPath(id, cover.id)).expect(200).expect('Content-Type', /jpeg/);
  await server.visitor.get(mediaPath(id, buildRoute(trip).trayItemIds[0])).expect(404);

  const { magnets } = (await server.visitor.get('/api/people/ana/magnets').expect(200)).body;
  expect(magnets.map((magnet) => magnet.name).sort()).toEqual(['Florence', 'Italy', 'Rome']);

  const { body } = await sendEdits(ana, id, [edit('setTitle', { title: 'Italy' })]).expect(200);
  expect(body.trip.details.title).toBe('Italy');
});
