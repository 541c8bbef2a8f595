// Each fixture is a data folder as a release left it. It must open in every later release, so it
// is never written again.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import knex from 'knex';
import mapValues from 'lodash/mapValues.js';
import size from 'lodash/size.js';
import sumBy from 'lodash/sumBy.js';
import { buildRoute } from '#core/route';
import { emptyDatabase } from '../../../test-support/server/database.js';
import { callerOf, startTestServer } from '../../../test-support/server/server.js';
import { edit, mediaFiles, mediaPath, sendEdits } from '../../../test-support/server/trips.js';

const MIGRATIONS = { directory: fileURLToPath(new URL('../../src/migrations', import.meta.url)) };

let dataDir, database, server;

/** Makes in PostgreSQL the tables and rows that the fixture has in SQLite. */
async function copyToPostgres(file, url) {
  const [from, to] = [new Database(file), knex({ client: 'pg', connection: url })];
  const list = (sql) => from.prepare(sql).pluck().all();
  for (const name of list('select name from knex_migrations order by id')) {
    await to.migrate.up({ ...MIGRATIONS, name });
  }
  const tables = list(
    `select name from sqlite_master where type = 'table'
     and name not like 'knex%' and name not like 'sqlite%' order by rowid`,
  );
  for (const table of tables)
    await to.batchInsert(table, from.prepare(`select * from ${table}`).all());
  from.close();
  await to.destroy();
}

async function serveFixture(release) {
  dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'trip-route-'));
  await fs.cp(new URL(`../fixtures/${release}`, import.meta.url), dataDir, { recursive: true });
  const databaseFile = path.join(dataDir, 'trip-route.sqlite');
  database = await emptyDatabase();
  if (database.url) await copyToPostgres(databaseFile, database.url);
  server = await startTestServer({ config: { dataDir, databaseFile, databaseUrl: database.url } });
}

async function stopServing() {
  await server.stop();
  await database.drop();
  await fs.rm(dataDir, { recursive: true });
}

async function signIn(handle) {
  const credentials = { email: `${handle}@example.com`, password: 'a long way round' };
  const { body } = await server.visitor.post('/api/auth/sign-in').send(credentials).expect(200);
  return callerOf(server.url, body.token);
}

describe.each(['0.1.0', '0.2.0'])('a data folder from %s', (release) => {
  beforeAll(() => serveFixture(release));
  afterAll(stopServing);

  test("gives a visitor its trip and magnets by today's rules, and its people by name", async () => {
    const { trips, magnetCount } = (await server.visitor.get('/api/people/ana').expect(200)).body;
    const { route } = (await server.visitor.get(`/api/trips/${trips[0].id}`).expect(200)).body;
    const { trip } = (await (await signIn('ana')).get(`/api/trips/${route.id}`)).body;
    const standIns = buildRoute(trip).stops.map(({ standIn: { lat, lon } }) => ({ lat, lon }));
    expect(route.stops).toMatchObject(standIns);
    expect([trips[0].distanceKm, magnetCount]).toEqual([route.distanceKm, 3]);
    const shown = await server.db('magnet_trips').distinct('lat', 'lon').orderBy('lat');
    expect(shown).toEqual(standIns);

    const users = await server.db('users').orderBy('handle');
    expect(users.map((row) => row.folded_name)).toEqual(
      users.map((row) => row.display_name.toLowerCase()),
    );
  });

  test('opens, with its accounts, trip, pictures and magnets', async () => {
    const [ana, ben] = [await signIn('ana'), await signIn('ben')];
    const [{ id, cover }] = (await ben.get('/api/trips').expect(200)).body.trips;
    const { trip, uploadedCount } = (await ana.get(`/api/trips/${id}`).expect(200)).body;
    expect(buildRoute(trip)).toMatchObject({
      ...{ title: 'Rome and Florence', status: 'published', dayCount: 2 },
      ...{
        stops: [{ name: 'Colosseo' }, { name: 'Florence Cathedral' }],
        legs: [{ mode: 'train' }],
      },
    });
    expect(uploadedCount).toBe(11);
    await server.visitor.get(mediaPath(id, cover.id)).expect(200).expect('Content-Type', /jpeg/);
    await server.visitor.get(mediaPath(id, buildRoute(trip).trayItemIds[0])).expect(404);

    const { magnets } = (await server.visitor.get('/api/people/ana/magnets').expect(200)).body;
    expect(magnets.map((magnet) => magnet.name).sort()).toEqual(['Florence', 'Italy', 'Rome']);

    const { body } = await sendEdits(ana, id, [edit('setTitle', { title: 'Italy' })]).expect(200);
    expect(body.trip.details.title).toBe('Italy');
  });

  test('has its pictures counted towards their accounts’ quotas', async () => {
    const files = (await mediaFiles({ dataDir })).map((file) => path.join(dataDir, 'media', file));
    const onDisk = sumBy(await Promise.all(files.map((file) => fs.stat(file))), 'size');
    const readUse = async (handle) => (await (await signIn(handle)).get('/api/me/storage')).body;
    const uses = [await readUse('ana'), await readUse('ben')];
    // Eleven items and one trip are charged beside the files.
    expect(sumBy(uses, 'usedBytes')).toBe(onDisk + 11 * 1000 + 10_000);
  });
});

describe('a trip of format 2', () => {
  beforeAll(() => serveFixture('0.2.0'));
  afterAll(stopServing);

  test('keeps what was split off, removed, turned down and looked at', async () => {
    const ana = await signIn('ana');
    const [{ id }] = (await ana.get('/api/trips')).body.trips;
    const { trip } = (await ana.get(`/api/trips/${id}`)).body;
    const counts = { movedItems: 1, removedAssets: 1, declined: 1, favorites: 1, looks: 11 };
    expect(mapValues(trip, size)).toMatchObject(counts);
  });
});
