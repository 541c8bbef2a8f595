import { listen } from '../../src/listen.js';
import { callerOf, serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests({ env: { SIGN_UPS_PER_HOUR: '2', TRUST_PROXY: '1' } });
const account = { email: 'ana@example.com', password: 'correct horse' };
const from = (address, route, body, caller = server.visitor) =>
  caller.post(`/api/auth/${route}`).set('X-Forwarded-For', address).send(body);

test('ten wrong passwords, on any server, shut out that address alone and for a while', async () => {
  await from('192.0.2.1', 'sign-up', account).expect(201);
  const second = await listen({ ...server.context, close() {} });
  const callers = [server.visitor, callerOf(second.url)];
  const guess = (_, at) =>
    from('192.0.2.2', 'sign-in', { email: ' ANA@example.com', password: 'no' }, callers[at % 2]);
  const answers = await Promise.all(Array.from({ length: 12 }, guess));
  await second.stop();
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);

  const refused = await from('192.0.2.2', 'sign-in', account).expect(429);
  expect(refused.body.error.message).toMatch(/^Too many attempts. Try again in \d+ min.$/);
  await from('192.0.2.1', 'sign-in', account).expect(200);
  await server.db('attempts').decrement('reset_at', 15 * 60_000);
  await from('192.0.2.2', 'sign-in', account).expect(200);
});

test('one address makes only so many accounts an hour', async () => {
  const statuses = [];
  for (const name of ['a', 'b', 'c']) {
    const answer = await from('192.0.2.3', 'sign-up', { ...account, email: `${name}@example.com` });
    statuses.push(answer.status);
  }
  expect(statuses).toEqual([201, 201, 429]);
});

test('a signed-in device has ten guesses at the current password', async () => {
  const user = await server.newUser();
  const guess = () =>
    user.put('/api/me/password').send({ currentPassword: 'no', password: account.password });
  const answers = await Promise.all(Array.from({ length: 11 }, guess));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(403), 429]);
});
