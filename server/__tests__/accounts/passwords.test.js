import { createHash } from 'node:crypto';
import { changePassword, startReset } from '../../src/services/passwordChanges.js';
import { hashPassword } from '../../src/services/passwords.js';
import { endAllSessions } from '../../src/services/sessions.js';
import { signInWithPassword } from '../../src/services/users.js';
import { callerOf, serveForTests } from '../../../test-support/server/server.js';

const server = serveForTests();
const PASSWORD = 'correct horse';
const post = (route, body) => server.visitor.post(`/api/auth/${route}`).send(body);
const signUp = (email, password = PASSWORD) => post('sign-up', { email, password });
const signIn = (email, password = PASSWORD) => post('sign-in', { email, password });
const callerFrom = ({ body }) => callerOf(server.url, body.token);

test("an address's case and stray spaces do not matter", async () => {
  const made = await signUp(' Ana@Example.com ').expect(201);
  expect(made.body.user).toMatchObject({ email: 'ana@example.com', handle: null });

  const again = await signIn('ANA@example.COM\n').expect(200);
  const me = await callerFrom(again).get('/api/me').expect(200);
  expect(me.body.user).toEqual(made.body.user);
  expect((await signUp('ana@EXAMPLE.com').expect(409)).body.error.code).toBe('email_taken');
});

test('an address and a password match however a keyboard composes their accents', async () => {
  await signUp('ren\u00e9@example.com', 'caf\u00e9 au lait').expect(201);
  expect((await signIn('rene\u0301@example.com', 'cafe\u0301 au lait')).status).toBe(200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  await signUp('ben@example.com').expect(201);
  const wrong = await signIn('ben@example.com', 'not this one').expect(401);
  const unknown = await signIn('nobody@example.com').expect(401);
  expect(wrong.body).toEqual(unknown.body);
});

test.each([
  [{ email: 'no address', password: PASSWORD }, 'email: Enter a valid email address.'],
  [{ email: 'a\u0000@example.com', password: PASSWORD }, 'email: Enter a valid email address.'],
  [{ email: 'cy@example.com', password: 'short' }, 'password: Use at least 8 characters.'],
  [{ email: 'cy@example.com' }, 'password: Enter your password.'],
])('signing up with %j names the cause', async (body, message) => {
  const answer = await post('sign-up', body).expect(400);
  expect(answer.body).toEqual({ error: { code: 'invalid_request', message } });
});

test('neither a password nor a token is stored', async () => {
  const { body } = await signUp('di@example.com').expect(201);
  const stored = JSON.stringify([await server.db('users'), await server.db('sessions')]);
  expect(stored).toContain(body.user.id);
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(body.token);
});

test('signing out revokes one token, or all of them', async () => {
  const phone = callerFrom(await signUp('eli@example.com'));
  const tablet = callerFrom(await signIn('eli@example.com'));
  const laptop = callerFrom(await signIn('eli@example.com'));
  const statuses = () =>
    Promise.all([phone, tablet, laptop].map(async (one) => (await one.get('/api/me')).status));

  await phone.post('/api/auth/sign-out').expect(204);
  expect(await statuses()).toEqual([401, 200, 200]);
  await tablet.post('/api/auth/sign-out').send({ everywhere: true }).expect(204);
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a session lasts while it is used, and ends after half a year without use', async () => {
  const user = await server.newUser();
  const session = () => server.db('sessions').where({ user_id: user.id });
  const age = (days) => session().decrement('used_at', days * 86_400_000);

  for (const days of [170, 170]) {
    await age(days);
    await user.get('/api/me').expect(200);
  }
  await age(181);
  expect((await user.get('/api/me')).status).toBe(401);
});

test('a device that signed out offline ends its session later, without the token', async () => {
  const [phone, other] = [await server.newUser(), await server.newUser()];
  const tokenDigest = createHash('sha256').update(phone.token).digest('hex');
  await post('departures', { departures: [{ userId: phone.id, tokenDigest }] }).expect(200);
  await phone.get('/api/me').expect(401);
  await other.get('/api/me').expect(200);
});

test('changing the password takes the current one, and ends other sessions and links', async () => {
  const phone = callerFrom(await signUp('fay@example.com'));
  const tablet = callerFrom(await signIn('fay@example.com'));
  const token = await startReset(server.db, 'fay@example.com');
  const change = (currentPassword, password) =>
    phone.put('/api/me/password').send({ currentPassword, password });

  expect((await change('a guess', 'battery staple').expect(403)).body.error.code).toBe(
    'wrong_password',
  );
  await change(PASSWORD, 'short').expect(400);
  await tablet.get('/api/me').expect(200);
  await change(PASSWORD, 'battery staple').expect(204);

  await phone.get('/api/me').expect(200);
  await tablet.get('/api/me').expect(401);
  await signIn('fay@example.com').expect(401);
  await signIn('fay@example.com', 'battery staple').expect(200);
  await post('reset-password', { token, password: PASSWORD }).expect(410);
});

test('only the newest link resets a password, once and within a day', async () => {
  const stolen = callerFrom(await signUp('gus@example.com'));
  const start = () => startReset(server.db, 'gus@example.com');
  const reset = (token, password = 'battery staple') => post('reset-password', { token, password });
  const stale = await start();
  await server.db('password_resets').decrement('expires_at', 86_400_000);
  await reset(stale).expect(410);
  const [replaced, token] = [await start(), await start()];
  expect(JSON.stringify(await server.db('password_resets'))).not.toContain(token);
  await reset(replaced).expect(410);
  await reset(token, 'short').expect(400);

  const answers = await Promise.all([reset(token), reset(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
  await callerFrom(answers.find(({ ok }) => ok))
    .get('/api/me')
    .expect(200);
  await stolen.get('/api/me').expect(401);
  await signIn('gus@example.com', 'battery staple').expect(200);
});

test('what is under way with the old password does not outlast its reset', async () => {
  const { db } = server;
  const email = 'hal@example.com';
  const { token, user } = (await signUp(email).expect(201)).body;
  const hash = await hashPassword('battery staple');

  const underWay = Promise.allSettled([
    signInWithPassword(db, { email, password: PASSWORD }),
    changePassword(db, user.id, token, { currentPassword: PASSWORD, password: 'taken over' }),
  ]);
  // Their first reads are done by the end of this one, and their hashing takes far longer.
  await db('users').where({ email });
  await db('users').where({ email }).update({ password_hash: hash });
  await endAllSessions(db, user.id);
  await underWay;

  expect(await db('sessions').where({ user_id: user.id })).toEqual([]);
  await signIn(email, 'battery staple').expect(200);
});
