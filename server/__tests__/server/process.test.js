import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { emptyDatabase } from '../support/database.js';
import { callerOf } from '../support/server.js';

const ENTRY = fileURLToPath(new URL('../../src/index.js', import.meta.url));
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

function launch(PORT = '0') {
  const env = { PORT, HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: database.url ?? '' };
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
