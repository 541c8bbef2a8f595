import { randomUUID } from 'node:crypto';
import pg from 'pg';

const SHARED_URL = process.env.TEST_DATABASE_URL;

async function runOnShared(sql) {
  const client = new pg.Client(SHARED_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty schema in the PostgreSQL of TEST_DATABASE_URL. Without that, `url` is undefined. */
export async function emptyDatabase() {
  if (!SHARED_URL) return { url: undefined, drop() {} };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnShared(`create schema ${schema}`);
  const url = new URL(SHARED_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => runOnShared(`drop schema ${schema} cascade`) };
}
