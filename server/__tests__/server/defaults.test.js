import http from 'node:http';
import { jest } from '@jest/globals';
import { userWithIdentity } from '../../src/services/users.js';
import { startTestServer } from '../../../test-support/server/server.js';

let server;
afterEach(() => {
  jest.restoreAllMocks();
  return server.stop();
});

test('without HOST the server listens on loopback alone, and is still called localhost', async () => {
  const listen = jest.spyOn(http.Server.prototype, 'listen');
  server = await startTestServer({ env: { HOST: '' } });
  const { address, port } = listen.mock.results[0].value.address();
  expect([address, server.url]).toEqual(['127.0.0.1', `http://localhost:${port}`]);
});

test('closed sign-up admits nobody new, by password or through a provider', async () => {
  server = await startTestServer({ env: { SIGN_UP: 'closed' } });
  const ana = await server.newUser('ana');
  const account = { email: 'ben@example.com', password: 'correct horse' };
  const { body } = await server.visitor.post('/api/auth/sign-up').send(account).expect(403);
  expect(body.error.code).toBe('sign_up_closed');
  await server.visitor.get('/api/auth/provider').expect(200, { provider: null, canSignUp: false });

  await expect(userWithIdentity(server.db, 'test ben', false)).rejects.toMatchObject(body.error);
  expect((await userWithIdentity(server.db, 'test ana', false)).id).toBe(ana.id);
});
