import fs from 'node:fs/promises';
import { connect, emptyLog } from '../../src/database.js';
import { serveForTests } from '../../../test-support/server/server.js';
import { edit, newTrip, sendEdits } from '../../../test-support/server/trips.js';

const server = serveForTests({ isOnDisk: true, config: { databaseUrl: null, threadSizes: [] } });
let ana, id, other, lock;

// Holds SQLite's write lock, as a thread does that joins two large trips.
beforeEach(async () => {
  ana = await server.newUser();
  ({ id } = await newTrip(ana));
  other = await connect(server.context.config);
  lock = await other.transaction();
});
afterEach(() => other.destroy());

const untilAsked = (start) =>
  new Promise((resolve) => server.db.on('query', ({ sql }) => sql.startsWith(start) && resolve()));

test('reads are answered while a write waits for the lock', async () => {
  const asked = untilAsked('BEGIN');
  const renamed = sendEdits(ana, id, [edit('setTitle', { title: 'Later' })]).then(
    ({ body }) => body,
  );
  await asked;
  expect((await ana.get(`/api/trips/${id}`).expect(200)).body.trip.details).toEqual({});
  await lock.commit();
  expect((await renamed).trip.details).toEqual({ title: 'Later' });
});

test('the log is emptied once the lock is free', async () => {
  const asked = untilAsked('pragma wal_checkpoint');
  const emptied = emptyLog(server.db);
  await asked;
  await ana.get('/api/me').expect(200);
  await lock.commit();
  await emptied;
  expect((await fs.stat(`${server.context.config.databaseFile}-wal`)).size).toBe(0);
});
