import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { emptyDatabase } from '../../../test-support/server/database.js';
import { callerOf } from '../../../test-support/server/server.js';
import {
  fridgeOf,
  publish,
  show,
  tripPath,
  uploadedTrip,
} from '../../../test-support/server/sharing.js';
import { edit, itemAt, mediaPath, sendEdits } from '../../../test-support/server/trips.js';

const ENTRY = fileURLToPath(new URL('../../src/index.js', import.meta.url));
const COMMAND = fileURLToPath(new URL('../../../bin/trip-route.js', import.meta.url));
const account = { email: 'ana@example.com', password: 'correct horse' };
const children = [];
let database;
let dataDir;

beforeEach(async () => {
  database = await emptyDatabase();
  dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'trip-route-'));
});
afterEach(async () => {
  await Promise.all(
    children.splice(0).map((child) => child.kill('SIGKILL') && once(child, 'exit')),
  );
  await database.drop();
  await fs.rm(dataDir, { recursive: true });
});

const listSettings = () => ({ DATA_DIR: dataDir, DATABASE_URL: database.url ?? '' });

function launch(PORT = '0') {
  const env = { PORT, HOST: '127.0.0.1', ...listSettings() };
  children.push(spawn(process.execPath, [ENTRY], { env }));
  return children.at(-1);
}

async function urlOf(child) {
  const [line] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')]);
  expect(String(line)).toMatch(/^Trip Route is running at http/);
  return String(line).match(/http\S+/)[0];
}

test('servers that start together on an empty database share it', async () => {
  const [one, ...others] = await Promise.all([launch(), launch(), launch()].map(urlOf));
  const { body } = await callerOf(one).post('/api/auth/sign-up').send(account).expect(201);
  for (const url of others) {
    expect((await callerOf(url, body.token).get('/api/me')).body.user).toEqual(body.user);
  }
});

// SQLite is for one server alone.
const onPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

onPostgres('two servers on one database and one media folder act as one', async () => {
  const urls = await Promise.all([launch(), launch()].map(urlOf));
  const { body } = await callerOf(urls[0]).post('/api/auth/sign-up').send(account).expect(201);
  const [one, two] = urls.map((url) => ({ handle: 'ana', ...callerOf(url, body.token) }));
  await two.put('/api/me').send({ handle: 'ana', displayName: 'Ana' }).expect(200);
  const trip = await uploadedTrip(one);

  const edits = Array.from({ length: 6 }, () => edit('addItems', { items: [itemAt()] }));
  const race = (ana) => [
    publish(ana, trip),
    ...edits.map((each) => sendEdits(ana, trip.id, [each])),
  ];
  await Promise.all([one, two].flatMap(race).map((request) => request.expect(200)));
  expect(Object.keys((await two.get(tripPath(trip))).body.trip.items)).toHaveLength(16);
  expect(await fridgeOf(two)).toHaveLength(3);

  const picture = () => callerOf(urls[1]).get(mediaPath(trip.id, trip.items[0].id));
  await show(one, trip, 'public');
  await picture().expect(200);
  await show(one, trip, 'private');
  await picture().expect(404);
});

test('a server that is told to stop first answers the request under way', async () => {
  const child = launch();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = http.request(`${await urlOf(child)}/api/auth/sign-up`, {
    method: 'POST',
    headers,
  });
  await once(request, 'continue');
  child.kill('SIGTERM');
  request.end(JSON.stringify(account));

  const [[response], [status]] = await Promise.all([
    once(request, 'response'),
    once(child, 'exit'),
  ]);
  expect([response.statusCode, status]).toEqual([201, 0]);
});

test('a port that is taken is named', async () => {
  const { port } = new URL(await urlOf(launch()));
  expect(await text(launch(port).stderr)).toBe(
    `Trip Route could not start. Port ${port} is in use. Set PORT to another.\n`,
  );
});

test('reset-password prints a link that the running server takes', async () => {
  const url = await urlOf(launch());
  await callerOf(url).post('/api/auth/sign-up').send(account).expect(201);
  function run(email, more) {
    const env = { ...listSettings(), API_URL: 'https://trips.example.com/', ...more };
    return spawnSync(process.execPath, [COMMAND, 'reset-password', email], {
      env,
      encoding: 'utf8',
    });
  }

  const { stdout } = run('Ana@Example.com');
  const [, token] = stdout.match(/^https:\/\/trips.example.com\/reset-password\?token=(\S+)\n$/);
  const reset = { token, password: 'battery staple' };
  await callerOf(url).post('/api/auth/reset-password').send(reset).expect(200);

  expect(run('ben@example.com')).toMatchObject({
    status: 1,
    stderr: 'No account has the address ben@example.com.\n',
  });
  const elsewhere = { DATA_DIR: path.join(dataDir, 'other'), DATABASE_URL: '' };
  expect(run(account.email, elsewhere).stderr).toMatch(/^There is no database in/);
});
