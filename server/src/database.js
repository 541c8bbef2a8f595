import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import knex from 'knex';
import SqliteClient from 'knex/lib/dialects/better-sqlite3/index.js';

const MIGRATIONS = { directory: fileURLToPath(new URL('migrations', import.meta.url)) };
const MIGRATION_LOCK = 912338;
const CONNECTIONS = 10;
// As long as Knex waits for a connection.
const LOCK_WAIT_MS = 60_000;
const LOCK_PAUSE_MS = 2;

async function postgres(connectionString) {
  const { default: pg } = await import('pg');
  // Counts and times in milliseconds are bigints, which would otherwise arrive as text.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return { client: 'pg', connection: { connectionString }, pool: { min: 0, max: CONNECTIONS } };
}

/** SQLite for a file that several threads write. Knex has a setting for neither difference. */
class SharedSqliteClient extends SqliteClient {
  /** One that took the lock only at its first write would fail if another had written since it read. */
  transaction(...args) {
    const trx = super.transaction(...args);
    trx.begin = (connection) => trx.query(connection, 'BEGIN IMMEDIATE;');
    return trx;
  }

  /** Waits for the write lock on a timer. SQLite's own wait would stop the whole thread. */
  async _query(connection, query) {
    const end = Date.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await super._query(connection, query);
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > end) throw error;
        await setTimeout(LOCK_PAUSE_MS);
      }
    }
  }
}

const sqlite = (filename) => ({
  client: SharedSqliteClient,
  connection: { filename },
  useNullAsDefault: true,
  pool: {
    min: 1,
    // Reads go on while writes wait. A database in memory belongs to its one connection.
    max: filename === ':memory:' ? 1 : CONNECTIONS,
    afterCreate(connection, done) {
      connection.pragma('journal_mode = WAL');
      // A device forgets an edit once it is acknowledged, so a commit must outlast a power cut.
      connection.pragma('synchronous = FULL');
      connection.pragma('foreign_keys = ON');
      // secure_delete = FAST would leave a long trip's text on the pages that it frees.
      connection.pragma('secure_delete = ON');
      connection.pragma('busy_timeout = 0');
      done(null, connection);
    },
  },
});

/** Makes a second server wait for the migrations. With Knex's own lock it would fail instead. */
const migrate = (db, isPostgres) =>
  db.transaction(async (trx) => {
    if (isPostgres) await trx.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
    await trx.migrate.latest(MIGRATIONS);
  });

/** PostgreSQL where there is a `databaseUrl`, else SQLite. */
export async function connect({ databaseUrl, databaseFile }) {
  const settings = databaseUrl ? await postgres(databaseUrl) : sqlite(databaseFile);
  // Errors are logged, so they must not quote a query's values.
  return knex({ ...settings, compileSqlOnError: false });
}

/** The database, brought up to the latest schema. */
export async function openDatabase(config) {
  const db = await connect(config);
  try {
    await migrate(db, Boolean(config.databaseUrl));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** SQLite's log holds pages as they were before a deletion, until it is emptied. */
export async function emptyLog(db) {
  if (db.client.dialect !== 'sqlite3') return;
  const end = Date.now() + LOCK_WAIT_MS;
  // A checkpoint that meets a lock does not fail, but says so in its answer.
  while ((await db.raw('pragma wal_checkpoint(truncate)'))[0].busy && Date.now() < end) {
    await setTimeout(LOCK_PAUSE_MS);
  }
}

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);

export const isDiskFull = ({ code }) => ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(code);
