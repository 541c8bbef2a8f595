import { fileURLToPath } from 'node:url';
import knex from 'knex';

const MIGRATIONS = { directory: fileURLToPath(new URL('migrations', import.meta.url)) };
const MIGRATION_LOCK = 912338;

async function postgres(connectionString) {
  const { default: pg } = await import('pg');
  // Counts and times in milliseconds are bigints, which would otherwise arrive as text.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return { client: 'pg', connection: { connectionString }, pool: { min: 0, max: 10 } };
}

const sqlite = (filename) => ({
  client: 'better-sqlite3',
  connection: { filename },
  useNullAsDefault: true,
  pool: {
    min: 1,
    max: 1,
    afterCreate(connection, done) {
      connection.pragma('journal_mode = WAL');
      // A device forgets an edit once it is acknowledged, so a commit must outlast a power cut.
      connection.pragma('synchronous = FULL');
      connection.pragma('foreign_keys = ON');
      // secure_delete = FAST would leave a long trip's text on the pages that it frees.
      connection.pragma('secure_delete = ON');
      done(null, connection);
    },
  },
});

/** Makes a second server wait for the migrations. With Knex's own lock it would fail instead. */
const migrate = (db, isPostgres) =>
  db.transaction(async (trx) => {
    if (isPostgres) await trx.raw('select pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
    else await trx.raw(`pragma application_id = ${MIGRATION_LOCK}`);
    await trx.migrate.latest(MIGRATIONS);
  });

/** PostgreSQL where there is a `databaseUrl`, else SQLite, brought up to the latest schema. */
export async function openDatabase({ databaseUrl, databaseFile }) {
  const settings = databaseUrl ? await postgres(databaseUrl) : sqlite(databaseFile);
  // Errors are logged, so they must not quote a query's values.
  const db = knex({ ...settings, compileSqlOnError: false });
  try {
    await migrate(db, Boolean(databaseUrl));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** SQLite's log holds pages as they were before a deletion, until it is emptied. */
export async function emptyLog(db) {
  if (db.client.dialect === 'sqlite3') await db.raw('pragma wal_checkpoint(truncate)');
}

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);

export const isDiskFull = ({ code }) => ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(code);
