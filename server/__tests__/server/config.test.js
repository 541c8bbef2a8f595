import path from 'node:path';
import { readConfig } from '../../src/config.js';

test('nothing has to be set, and an empty setting is no setting', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: '', OIDC_ISSUER: '' })).toMatchObject({
    port: 3000,
    dataDir: path.resolve('.data'),
    databaseUrl: undefined,
    provider: null,
  });
  expect(readConfig({ PORT: '0' }).port).toBe(0);
});

test.each([
  [{ PORT: 'eighty' }, 'The setting PORT must be a number.'],
  [{ SIGN_UP: 'no' }, 'The setting SIGN_UP must be open or closed.'],
  [{ QUOTA_GB: '5 GB' }, 'The setting QUOTA_GB must be a number.'],
  [{ DATABASE_URL: 'mysql://db' }, 'The setting DATABASE_URL must be a postgres:// address.'],
  [{ OIDC_CLIENT_ID: 'app' }, 'The setting OIDC_ISSUER and OIDC_CLIENT_ID must be set together.'],
])('%j is refused by name', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
