import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { readConfig } from '../../server/src/config.js';
import { openContext } from '../../server/src/context.js';
import { listen } from '../../server/src/listen.js';
import { startSession } from '../../server/src/services/sessions.js';
import { saveProfile, userWithIdentity } from '../../server/src/services/users.js';
import { emptyDatabase } from './database.js';

/** supertest's `get`, `post`, `put`, `patch` and `delete`, sent with a token where there is one. */
export function callerOf(url, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call = (method) => (route) => supertest(url)[method](route).set(headers);
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((m) => [m, call(m)]));
}

/** The real server on an empty database: in memory, or in the PostgreSQL of TEST_DATABASE_URL. */
export async function startTestServer({ env, config, log, isOnDisk } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'trip-route-'));
  const database = await emptyDatabase();
  const settings = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: database.url };
  // Left to itself, the server would download the landmark model.
  settings.LANDMARK_MODEL_DIR = path.join(dataDir, 'landmark-model');
  const context = await openContext(
    {
      ...readConfig({ ...settings, ...env }),
      // Threads cannot share a database that is in memory.
      ...(!isOnDisk && { databaseFile: ':memory:', threadSizes: [] }),
      ...config,
    },
    log,
  );
  const { url, stop } = await listen(context);
  const { db } = context;

  return {
    url,
    context,
    db,
    dataDir,
    visitor: callerOf(url),
    /** A signed-in user with a profile, made without the slow password hash. */
    async newUser(handle = `u${randomUUID().slice(0, 8)}`) {
      const { id } = await userWithIdentity(db, `test ${handle}`);
      const user = await saveProfile(db, id, { handle, displayName: `Traveller ${handle}` });
      const token = await startSession(db, id);
      return { ...user, token, ...callerOf(url, token) };
    },
    async stop() {
      await stop();
      await database.drop();
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** One server for a test file. The object that it returns is filled in before the first test. */
export function serveForTests(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
